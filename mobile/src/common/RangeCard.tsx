import type { VocalRange } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { RangeStrip } from './RangeStrip'
import { useNoteFormatter } from './use-note-formatter'

interface RangeCardProps {
  title: string
  range: VocalRange
  /** Leaves out the band above the keys. */
  isCompact?: boolean
}

/** A range that the singer is about to save, on the keyboard strip. */
export function RangeCard({ title, range, isCompact = false }: RangeCardProps): ReactElement {
  const { t } = useTranslation()
  const formatNote = useNoteFormatter()
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="strong">{title}</Text>
        <Text
          variant="mono"
          color="accent"
        >{`${formatNote(range.low)} – ${formatNote(range.high)}`}</Text>
      </View>
      <RangeStrip
        highlightedRange={range}
        bands={isCompact ? [] : [{ label: t('strip.you'), range, color: 'voice' }]}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md
  }
})
