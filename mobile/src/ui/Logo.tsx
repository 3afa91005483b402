import type { ReactElement } from 'react'
import Svg, { Rect } from 'react-native-svg'
import { colors } from './tokens'

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={27} fill={colors.accent} />
      <Rect x={19} y={40} width={16} height={38} rx={6} fill={colors.onAccent} />
      <Rect x={42} y={30} width={16} height={38} rx={6} fill={colors.onAccent} />
      <Rect x={65} y={20} width={16} height={38} rx={6} fill={colors.onAccent} />
    </Svg>
  )
}
