import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from './Card'
import { colors, spacing } from './tokens'

/** A card of MenuRows or CheckRows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && groupedRowStyles.divider}>{child}</View>
      ))}
    </Card>
  )
}

export const groupedRowStyles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm
  },
  label: { flex: 1, minWidth: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.line }
})

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 }
})
