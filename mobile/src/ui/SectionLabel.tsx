import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from './Text'
import { spacing } from './tokens'

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="micro" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm, letterSpacing: 1.1, textTransform: 'uppercase' }
})
