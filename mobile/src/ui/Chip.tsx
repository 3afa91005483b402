import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, colors, radii, spacing, type ColorName } from './tokens'
import { Touchable } from './Touchable'

interface ChipProps {
  label: string
  onPress(): void
  /** With this set the chip is a checkbox. Without it the chip is a button. */
  isSelected?: boolean
  icon?: LucideIcon
  color?: ColorName
  accessibilityLabel?: string
  disabled?: boolean
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon: Icon,
  color = 'text',
  accessibilityLabel,
  disabled
}: ChipProps): ReactElement {
  const labelColor = isSelected ? 'accent' : color
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, labelColor === 'accent' && styles.accented]}>
        {Icon && <Icon size={15} color={colors[labelColor]} />}
        <Text variant="label" color={labelColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs
  },
  chip: {
    minHeight: 35,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong
  },
  accented: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 }
})
