import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { colors, radii, spacing } from '../../ui/tokens'
import { useReorderControls } from './reorder-context'

/** A copy of the dragged row, drawn over the list, because the list recycles the original as it scrolls. */
export function DraggedRow({
  startTop,
  children
}: {
  startTop: number
  children: ReactNode
}): ReactElement {
  const { dragDistance } = useReorderControls()
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }))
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
