import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated'
import { colors, radii, spacing } from '../../ui/tokens'
import type { RowDrag } from './drag-controller'
import { useReorderControls } from './reorder-context'

interface DraggedRowProps {
  drag: RowDrag<unknown>
  children: ReactNode
}

/** A copy of the dragged row, drawn over the list, because the list recycles the original as it scrolls. */
export function DraggedRow({ drag, children }: DraggedRowProps): ReactElement {
  const { startTop, rowHeight, viewportHeight } = drag
  const { dragDistance } = useReorderControls()
  // The row stays in view when the finger leaves the list.
  const minDistance = Math.min(0, -startTop)
  const maxDistance = Math.max(0, viewportHeight - rowHeight - startTop)
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(dragDistance.get(), minDistance, maxDistance) }]
  }))
  return (
    <Animated.View aria-hidden style={[styles.row, { top: startTop }, dragStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 1px ${colors.accent}, 0 8px 24px ${colors.scrim}`,
    pointerEvents: 'none'
  }
})
