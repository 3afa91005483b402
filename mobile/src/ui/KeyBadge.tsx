import { formatKeyShift, type SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { describeOctaveBriefly } from '../i18n/key-text'
import { Text } from './Text'
import { CONFINED_TEXT_MAX_SCALE, colors, radii, spacing } from './tokens'

/** A key in amber, with its octave under it. An unknown key is a question mark. */
export function KeyBadge({ songKey }: { songKey: SongKey | null }): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={[styles.badge, !songKey && styles.unknown]}>
      <Text
        variant="mono"
        color={songKey ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
      >
        {songKey ? formatKeyShift(songKey.keyShift) : '?'}
      </Text>
      {songKey && songKey.octaveShift !== 0 && (
        <Text variant="micro" color="accent" maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}>
          {describeOctaveBriefly(t, songKey.octaveShift)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 50,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.segment,
    backgroundColor: colors.accentSoft
  },
  unknown: { backgroundColor: colors.card }
})
