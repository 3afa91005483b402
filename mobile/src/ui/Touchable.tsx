import { createContext, useContext, type ReactElement, type ReactNode } from 'react'
import {
  Pressable as NativePressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'
import { Pressable as GesturePressable } from 'react-native-gesture-handler'

/** True inside a swipeable row, where a press must be a Gesture Handler gesture to yield to the swipe. */
export const IsInSwipeRowContext = createContext(false)

interface TouchableProps extends AccessibilityProps {
  onPress(): void
  onLongPress?(): void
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
  const Pressable = useContext(IsInSwipeRowContext) ? GesturePressable : NativePressable
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
