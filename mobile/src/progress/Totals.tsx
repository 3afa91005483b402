import type { ProgressSummary } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { useIsNarrow } from '../ui/use-window-fit'

const TOTAL_NAMES = ['performanceCount', 'songCount', 'signatureSongCount'] as const

export function Totals({ summary }: { summary: ProgressSummary }): ReactElement {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  return (
    <View style={styles.row}>
      {TOTAL_NAMES.map((name) => (
        <Card accessible key={name} style={[styles.card, !isNarrow && styles.equalWidth]}>
          <Text variant="monoTitle">{summary[name]}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`progress.totals.${name}`, { count: summary[name] })}
          </Text>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, gap: 0, padding: spacing.md },
  equalWidth: { flexBasis: 0 }
})
