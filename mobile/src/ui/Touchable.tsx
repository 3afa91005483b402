import { createContext, useContext, type ReactElement, type ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'

/** What a SwipeRow tells the controls inside it. */
export interface SwipeRowContextValue {
  /** True if the current touch swipes the row or closes it. */
  shouldIgnorePress(): boolean
  /** Offers the row's swipe actions to screen readers. */
  actionProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>
}

export const SwipeRowContext = createContext<SwipeRowContextValue | null>(null)

interface TouchableProps extends AccessibilityProps {
  onPress(): void
  disabled?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The base of every control: a button role, and a visible pressed and disabled state. */
export function Touchable({
  role = 'button',
  disabled = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const swipeRow = useContext(SwipeRowContext)
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        if (!swipeRow?.shouldIgnorePress()) onPress()
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...swipeRow?.actionProps}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
