import { formatScore, type Performance } from '@keyhako/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Stars } from '../ui/Stars'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

interface PerformanceSummaryProps {
  performance: Pick<Performance, 'rating' | 'score' | 'sungAt' | 'memo'>
  /** Set it under a heading that already names the day. */
  isDateHidden?: boolean
}

/** Stars, score and date on one line, and the memo's first line under it. */
export function PerformanceSummary({
  performance: { rating, score, sungAt, memo },
  isDateHidden
}: PerformanceSummaryProps): ReactElement {
  const { formatRecentDate } = useDateFormatter()
  const { clock } = useAppData().services
  return (
    <>
      <View style={styles.figures}>
        {rating !== null && <Stars rating={rating} />}
        <Text variant="monoCaption">{score === null ? '–' : formatScore(score)}</Text>
        {!isDateHidden && (
          <Text variant="caption" color="textSecondary">
            {formatRecentDate(sungAt, clock.getNow())}
          </Text>
        )}
      </View>
      {memo !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {memo.split(/[\r\n]/, 1)[0]}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }
})
