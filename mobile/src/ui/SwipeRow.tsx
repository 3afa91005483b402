import type { LucideIcon } from 'lucide-react-native'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Text } from './Text'
import { addOpacity, colors, radii, spacing } from './tokens'
import { IsInSwipeRowContext, Touchable } from './Touchable'

export interface SwipeAction {
  label: string
  icon: LucideIcon
  color: 'success' | 'star' | 'danger'
  onPress(): void
}

interface SwipeRowProps {
  /** A recycled row closes when this changes. */
  itemId: string
  /** Each action must also be reachable by a tap, for keyboards and screen readers. */
  actions: readonly SwipeAction[]
  children: ReactNode
}

const ACTION_WIDTH = 62
const ACTION_GAP = 6

/** A drag to the right never activates a closed row, which leaves it to iOS's back swipe. */
const UNREACHABLE_DRAG_OFFSET = 10_000

/** Reveals actions on a swipe to the left. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [openItemId, setOpenItemId] = useState<string | null>(null)
  const isOpen = openItemId === itemId

  useEffect(() => {
    if (openItemId === null || openItemId === itemId) return
    swipeableRef.current?.reset()
    setOpenItemId(null)
  }, [itemId, openItemId])

  function renderAction({ label, icon: Icon, color, onPress }: SwipeAction): ReactElement {
    return (
      <Touchable
        key={label}
        onPress={() => {
          swipeableRef.current?.close()
          onPress()
        }}
        style={[styles.action, { backgroundColor: addOpacity(colors[color], 0.15) }]}
      >
        <Icon size={20} color={colors[color]} />
        <Text variant="micro" color={color} maxFontSizeMultiplier={1.3} style={styles.actionLabel}>
          {label}
        </Text>
      </Touchable>
    )
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      dragOffsetFromLeft={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableWillOpen={() => setOpenItemId(itemId)}
      onSwipeableClose={() => setOpenItemId(null)}
      childrenContainerStyle={isOpen && styles.opaque}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + ACTION_GAP) }]}>
          {isOpen && actions.map(renderAction)}
        </View>
      )}
    >
      <IsInSwipeRowContext value={true}>{children}</IsInSwipeRowContext>
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  opaque: { borderRadius: radii.card, backgroundColor: colors.background },
  actions: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    marginLeft: ACTION_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control
  },
  actionLabel: { textAlign: 'center' }
})
