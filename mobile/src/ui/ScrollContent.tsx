import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from './tokens'
import { FieldScrollerContext, useFieldScroller } from './use-field-scroller'

interface ScrollContentProps {
  ref?: Ref<ScrollView>
  children: ReactNode
}

/** A screen's scrolling body, for content short enough to need no virtualization. */
export function ScrollContent({ ref, children }: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null)
  useImperativeHandle(ref, () => scrollRef.current!, [])
  const { keepFieldVisible, scrollProps } = useFieldScroller(scrollRef)
  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <FieldScrollerContext value={keepFieldVisible}>{children}</FieldScrollerContext>
    </ScrollView>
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
