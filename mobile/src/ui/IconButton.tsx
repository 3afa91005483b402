import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TOUCH_SIZE, colors, type ColorName } from './tokens'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress(): void
  color?: ColorName
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  disabled,
  style
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, style]}
    >
      <Icon size={23} color={colors[color]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
