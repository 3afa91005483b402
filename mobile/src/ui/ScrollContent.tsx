import type { ReactElement, Ref } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'
import { spacing } from './tokens'

/** A screen's scrolling body, for content short enough to need no virtualization. */
export function ScrollContent(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg
  }
})
