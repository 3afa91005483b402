import type { LucideIcon } from 'lucide-react-native'
import { useContext, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { IsNarrowColumnContext } from './Columns'
import { Text } from './Text'
import { CONFINED_TEXT_MAX_SCALE, colors, radii, spacing, type ColorName } from './tokens'
import { Touchable } from './Touchable'
import { useExclusiveAction } from './use-exclusive-action'

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'quiet' | 'link'

interface ButtonProps {
  label: string
  /** While a returned promise is pending the button shows a spinner and ignores presses. */
  onPress(): unknown
  variant?: ButtonVariant
  icon?: LucideIcon
  accessibilityLabel?: string
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  quiet: 'textSecondary',
  link: 'accent'
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel,
  disabled,
  style
}: ButtonProps): ReactElement {
  const { runAction, isRunning } = useExclusiveAction(onPress)
  // A label that is short for `accessibilityLabel` needs its icon to make sense.
  const isIconHidden = useContext(IsNarrowColumnContext) && accessibilityLabel === undefined
  const labelColor = LABEL_COLORS[variant]
  return (
    <Touchable
      onPress={runAction}
      disabled={disabled}
      aria-label={accessibilityLabel}
      aria-busy={isRunning}
      style={[styles.button, styles[variant], style]}
    >
      {isRunning && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isRunning && !isIconHidden && Icon && <Icon size={19} color={colors[labelColor]} />}
      <Text
        variant="strong"
        color={labelColor}
        maxFontSizeMultiplier={variant === 'link' ? CONFINED_TEXT_MAX_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.lineStrong },
  danger: { borderWidth: 1, borderColor: colors.danger },
  quiet: { minHeight: 44 },
  link: { minHeight: 44 },
  label: { flexShrink: 1, textAlign: 'center' }
})
