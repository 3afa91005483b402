import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './Card'
import { Chip } from './Chip'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, colors, spacing } from './tokens'

interface BannerProps {
  icon: LucideIcon
  message: string
  action?: { label: string; onPress(): void }
}

/** A notice above content that is still usable. */
export function Banner({ icon: Icon, message, action }: BannerProps): ReactElement {
  return (
    <Card style={styles.banner}>
      <Icon size={18} color={colors.accent} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Chip label={action.label} color="accent" onPress={action.onPress} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.xs
  },
  message: { flex: 1, paddingVertical: spacing.xs }
})
