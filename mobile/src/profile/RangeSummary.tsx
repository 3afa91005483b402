import { PROFILE_ROW_ID } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RangeSetupSheet } from '../common/RangeSetupSheet'
import { RangeStrip } from '../common/RangeStrip'
import { useNoteFormatter } from '../common/use-note-formatter'
import { useLibrary, useVocalRange } from '../data/hooks'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { useSheet } from '../ui/use-sheet'
import { useIsNarrow, useIsStacked } from '../ui/use-window-fit'

export function RangeSummary(): ReactElement {
  const { t } = useTranslation()
  const range = useVocalRange()
  const source = useLibrary((library) => library.getRow('profile', PROFILE_ROW_ID)?.rangeSource)
  const formatNote = useNoteFormatter()
  const setupSheet = useSheet()
  const isStacked = useIsStacked()
  const rangeVariant = useIsNarrow() ? 'mono' : 'monoTitle'
  const details = [
    source && t(`profile.source.${source}`),
    range?.falsettoHigh && t('profile.falsettoTo', { note: formatNote(range.falsettoHigh) })
  ].filter(Boolean)

  return (
    <Card>
      <View style={[styles.header, !isStacked && styles.sideBySide]}>
        <View style={!isStacked && styles.text}>
          <Text variant={range ? rangeVariant : 'heading'}>
            {range ? `${formatNote(range.low)} – ${formatNote(range.high)}` : t('profile.noRange')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {range ? details.join(' · ') : t('log.rangeMissing')}
          </Text>
        </View>
        <Chip
          label={t(range ? 'profile.setAgain' : 'log.setRange')}
          color={range ? 'text' : 'accent'}
          onPress={setupSheet.openSheet}
        />
      </View>
      <RangeStrip
        highlightedRange={range}
        bands={range ? [{ label: t('strip.you'), range, color: 'voice' }] : []}
      />
      {setupSheet.isOpen && <RangeSetupSheet onClose={setupSheet.closeSheet} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 }
})
