import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../ui/tokens'

/** The notices and controls that stay fixed between the segments and a list. */
export function ListControls({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.controls}>{children}</View>
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs }
})
