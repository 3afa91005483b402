import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { colors, radii, spacing } from './tokens'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message?: string
  /** The buttons that say what to do next. */
  children?: ReactNode
}

/** Fills a list or screen that is empty, offline or has failed. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  children
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon size={30} color={colors.accent} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.gutter
  },
  iconTile: { padding: 18, borderRadius: radii.sheet, backgroundColor: colors.accentSoft },
  text: { maxWidth: '100%', textAlign: 'center' },
  message: { width: '100%', maxWidth: 310, textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.md, marginTop: spacing.sm }
})
