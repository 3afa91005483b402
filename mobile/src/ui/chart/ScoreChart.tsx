import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../Card'
import { Text } from '../Text'
import { spacing } from '../tokens'
import type { ChartPoint } from './chart-scale'
import { ScorePlot } from './ScorePlot'

interface ScoreChartProps {
  title: string
  /** Oldest first, and never empty. `y` is the score, and `label` says when. */
  points: readonly (ChartPoint & { label: string })[]
  /** Shown under the title. */
  children?: ReactNode
}

/** Scores over time, with the first and the last also as text. One score alone draws no line. */
export function ScoreChart({ title, points, children }: ScoreChartProps): ReactElement {
  const { t } = useTranslation()
  const firstPoint = points[0]!
  const lastPoint = points.at(-1)!
  const hasLine = points.length > 1
  const change = Number(lastPoint.y.toFixed(1)) - Number(firstPoint.y.toFixed(1))
  const summary = t(hasLine ? 'progress.chart.summary' : 'progress.chart.singleSummary', {
    firstLabel: firstPoint.label,
    first: firstPoint.y.toFixed(1),
    lastLabel: lastPoint.label,
    last: lastPoint.y.toFixed(1),
    best: Math.max(...points.map((point) => point.y)).toFixed(1)
  })

  return (
    <Card>
      <View style={styles.row}>
        <Text role="heading" variant="strong" style={styles.title}>
          {title}
        </Text>
        {hasLine && (
          <Text variant="monoCaption" color={change > 0 ? 'success' : 'textSecondary'}>
            {formatChange(change)}
          </Text>
        )}
      </View>
      {children}
      <View accessible role="img" aria-label={summary} style={styles.figure}>
        {hasLine && <ScorePlot points={points} />}
        <View style={styles.ends}>
          {(hasLine ? [firstPoint, lastPoint] : points).map(({ x, y, label }, index) => (
            <View key={x} style={styles.endLabel}>
              <Text variant="mono" style={index > 0 && styles.lastText}>
                {y.toFixed(1)}
              </Text>
              <Text variant="caption" color="textSecondary" style={index > 0 && styles.lastText}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  )
}

function formatChange(change: number): string {
  if (change === 0) return '±0.0'
  return `${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(1)}`
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  figure: { gap: spacing.sm },
  ends: { flexDirection: 'row', gap: spacing.sm },
  endLabel: { flex: 1 },
  lastText: { textAlign: 'right' }
})
