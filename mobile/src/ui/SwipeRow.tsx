import type { LucideIcon } from 'lucide-react-native'
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject
} from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Text } from './Text'
import { addOpacity, colors, radii, spacing } from './tokens'
import { SwipeRowContext, Touchable, type SwipeRowContextValue } from './Touchable'

export interface SwipeAction {
  label: string
  icon: LucideIcon
  color: 'success' | 'star' | 'danger'
  onPress(): void
}

interface SwipeRowProps {
  /** A recycled row closes when this changes. */
  itemId: string
  /** Screen readers get these as custom actions. For keyboards, each must also be reachable by taps. */
  actions: readonly SwipeAction[]
  children: ReactNode
}

const ACTION_WIDTH = 62
const ACTION_GAP = 6

/** A drag to the right never activates a closed row, which leaves it to iOS's back swipe. */
const UNREACHABLE_DRAG_OFFSET = 10_000

/** The one row that is open, in any list. A touch on another row closes it. */
let openRowRef: RefObject<SwipeableMethods | null> | null = null

/** Reveals actions on a swipe to the left. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const shouldIgnorePressRef = useRef(false)
  const [openItemId, setOpenItemId] = useState<string | null>(null)
  const isOpen = openItemId === itemId

  useEffect(() => {
    if (openItemId === null || openItemId === itemId) return
    // `reset` skips the animation, but only `close` disables the tap gesture that cancels presses.
    swipeableRef.current?.close()
    swipeableRef.current?.reset()
    handleClose()
  }, [itemId, openItemId])

  /** A tap on an open row only closes it. Returning false leaves the touch to the row's controls. */
  function handleTouchStart(): boolean {
    shouldIgnorePressRef.current = openRowRef === swipeableRef
    closeOtherRow()
    return false
  }

  function handleDragStart(): void {
    shouldIgnorePressRef.current = true
    setOpenItemId(itemId)
  }

  function handleWillOpen(): void {
    handleDragStart()
    closeOtherRow()
    openRowRef = swipeableRef
  }

  function handleWillClose(): void {
    if (openRowRef === swipeableRef) openRowRef = null
  }

  function handleClose(): void {
    shouldIgnorePressRef.current = false
    setOpenItemId(null)
  }

  function closeOtherRow(): void {
    if (openRowRef !== swipeableRef) openRowRef?.current?.close()
  }

  const contextValue: SwipeRowContextValue = {
    shouldIgnorePress: () => shouldIgnorePressRef.current,
    actionProps: {
      accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
    }
  }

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
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableCloseStartDrag={handleDragStart}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableWillClose={handleWillClose}
      onSwipeableClose={handleClose}
      childrenContainerStyle={isOpen && styles.opaque}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + ACTION_GAP) }]}>
          {isOpen && actions.map(renderAction)}
        </View>
      )}
    >
      <View onStartShouldSetResponderCapture={handleTouchStart}>
        <SwipeRowContext value={contextValue}>{children}</SwipeRowContext>
      </View>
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
