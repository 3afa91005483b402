import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { colors, spacing } from './tokens'

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={colors.accent} />
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: 56
  },
  message: { paddingHorizontal: spacing.gutter, textAlign: 'center' }
})
