import { formatKeyShift, type SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { describeOctaveBriefly } from '../i18n/key-text'
import { Text } from './Text'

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
      <Text variant="monoDisplay" color="accent">
        {formatKeyShift(songKey.keyShift)}
      </Text>
      {songKey.octaveShift !== 0 && (
        <Text variant="label" color="accent">
          {describeOctaveBriefly(t, songKey.octaveShift)}
        </Text>
      )}
      {caption !== undefined && (
        <Text variant="micro" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  key: { alignItems: 'center' }
})
