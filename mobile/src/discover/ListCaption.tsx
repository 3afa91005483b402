import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

export function ListCaption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs, marginBottom: spacing.sm }
})
