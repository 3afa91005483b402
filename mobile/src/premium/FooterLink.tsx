import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Text } from '../ui/Text'
import { CONFINED_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, colors, spacing } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'
import { useExclusiveAction } from '../ui/use-exclusive-action'

interface FooterLinkProps {
  role: 'button' | 'link'
  label: string
  /** While a returned promise is pending the link shows a spinner and ignores presses. */
  onPress(): unknown
}

export function FooterLink({ role, label, onPress }: FooterLinkProps): ReactElement {
  const { runAction, isRunning } = useExclusiveAction(onPress)
  return (
    <Touchable role={role} aria-busy={isRunning} onPress={runAction} style={styles.link}>
      {isRunning && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      <Text
        maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
        variant="caption"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs
  },
  label: { textDecorationLine: 'underline' }
})
