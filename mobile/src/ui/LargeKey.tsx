import { formatKeyShift, type SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { describeOctaveBriefly } from '../i18n/key-text'
import { Text } from './Text'
import { CONFINED_TEXT_MAX_SCALE } from './tokens'

/** A key in display type, with its octave and an optional caption under it. */
export function LargeKey({
  songKey,
  caption
}: {
  songKey: SongKey
  caption?: string
}): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.key}>
      <Text maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE} variant="monoDisplay" color="accent">
        {formatKeyShift(songKey.keyShift)}
      </Text>
      {songKey.octaveShift !== 0 && (
        <Text maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE} variant="label" color="accent">
          {describeOctaveBriefly(t, songKey.octaveShift)}
        </Text>
      )}
      {caption !== undefined && (
        <Text maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE} variant="micro" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  key: { alignItems: 'center' }
})
