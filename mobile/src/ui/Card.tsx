import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { colors, radii, spacing } from './tokens'

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card
  }
})
