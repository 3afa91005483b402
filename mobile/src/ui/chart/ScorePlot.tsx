import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../Text'
import { colors, spacing, typography } from '../tokens'
import { chooseScoreTicks, plotPoints, type ChartPoint } from './chart-scale'
import { ChartLine } from './ChartLine'

const PLOT_HEIGHT = 132
/** Half a label's height, which centres each label on its grid line. */
const PLOT_INSET = typography.monoMicro.lineHeight / 2

/** A line over a grid. The grid and its labels are plain views, so they need no graphics context. */
export function ScorePlot({ points }: { points: readonly ChartPoint[] }): ReactElement {
  const [width, setWidth] = useState(0)
  const ticks = chooseScoreTicks(points.map((point) => point.y))
  const area = { width, height: PLOT_HEIGHT, inset: PLOT_INSET }
  return (
    <View style={styles.plot}>
      <View style={styles.axis}>
        {ticks.map((tick) => (
          <Text key={tick} variant="monoMicro" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {tick}
          </Text>
        ))}
      </View>
      <View style={styles.area} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={[StyleSheet.absoluteFill, styles.grid]}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        {width > 0 && <ChartLine points={plotPoints(points, ticks, area)} height={PLOT_HEIGHT} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', gap: spacing.sm },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  area: { flex: 1 },
  grid: { justifyContent: 'space-between', paddingVertical: PLOT_INSET },
  gridLine: { height: 1, backgroundColor: colors.line }
})
