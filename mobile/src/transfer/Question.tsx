import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { colors, spacing } from '../ui/tokens'

/** Something that only the singer can decide, with the rows that answer it. */
export function Question({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="strong">
        {text}
      </Text>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs, borderColor: colors.accent }
})
