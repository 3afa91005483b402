import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from './Card'
import { Chip } from './Chip'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, colors, spacing } from './tokens'
import { useIsStacked } from './use-window-fit'

interface BannerProps {
  icon: LucideIcon
  message: string
  action?: { label: string; onPress(): void }
}

/** A notice above content that is still usable. */
export function Banner({ icon: Icon, message, action }: BannerProps): ReactElement {
  const isStacked = useIsStacked()
  return (
    <Card style={[styles.banner, isStacked ? styles.stacked : styles.row]}>
      <View style={[styles.row, !isStacked && styles.notice]}>
        <Icon size={18} color={colors.accent} />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Chip label={action.label} color="accent" onPress={action.onPress} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stacked: { gap: 0, paddingBottom: spacing.sm },
  notice: { flex: 1 },
  message: { flex: 1, paddingVertical: spacing.xs }
})
