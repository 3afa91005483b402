import { LinearGradient, Path, Points, vec } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { OptionalCanvas } from '../OptionalCanvas'
import { addOpacity, colors } from '../tokens'
import type { ChartPoint } from './chart-scale'

interface ChartLineProps {
  /** Positions on the canvas, from left to right. */
  points: ChartPoint[]
  height: number
}

const FILL_COLORS = [addOpacity(colors.accent, 0.22), addOpacity(colors.accent, 0)]

export function ChartLine({ points, height }: ChartLineProps): ReactElement {
  const linePath = `M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`
  const areaPath = `${linePath} V ${height} H ${points[0]!.x} Z`
  return (
    <OptionalCanvas>
      <Path path={areaPath}>
        <LinearGradient start={vec(0, 0)} end={vec(0, height)} colors={FILL_COLORS} />
      </Path>
      <Path
        path={linePath}
        style="stroke"
        strokeWidth={2.5}
        strokeJoin="round"
        color={colors.accent}
      />
      <Points
        points={points}
        mode="points"
        style="stroke"
        strokeWidth={7}
        strokeCap="round"
        color={colors.accent}
      />
    </OptionalCanvas>
  )
}
