import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './tokens'

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes: pass the query, sort order or filter. */
  scrollResetKey?: string
}

// A new or re-sorted row appears at the top, where the singer is looking.
const KEEP_SCROLL_OFFSET = { disabled: true }

/** A virtualized list of cards. Rows are recycled, so a row must keep no state about its item. */
export function List<Item>({ scrollResetKey, ...props }: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg
  },
  rowGap: { height: spacing.md }
})
