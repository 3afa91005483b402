import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { spacing } from '../../ui/tokens'
import { SLIDE_DURATION_MS } from './drag-controller'
import { getRowShift, type RowMove } from './drag-geometry'

interface RowSlotProps {
  index: number
  /** Null while no row is being dragged. */
  move: RowMove | null
  children: ReactNode
}

/**
 * Slides a row aside for the dragged one. The shift is a prop rather than a shared value, so that
 * it resets in the same commit that shows the new order.
 */
export function RowSlot({ index, move, children }: RowSlotProps): ReactElement {
  const isAnimated = !useReducedMotion() && move !== null
  return (
    <Animated.View
      style={[
        styles.slot,
        index === move?.sourceIndex && styles.hidden,
        { transform: [{ translateY: move ? getRowShift(index, move) : 0 }] },
        isAnimated && { transitionProperty: 'transform', transitionDuration: SLIDE_DURATION_MS }
      ]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  slot: { paddingBottom: spacing.md },
  hidden: { opacity: 0 }
})
