import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useDeferredValue, useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListCell } from './ListCell'
import { spacing } from './tokens'

interface ListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[]
  /** The list scrolls to the top when this changes: pass the query, sort order or filter. */
  scrollResetKey?: string
  /** The item of `data` that a reset scrolls to, instead of the top. */
  scrollResetItem?: Item
}

// A new or re-sorted row appears at the top, where the singer is looking.
const KEEP_SCROLL_OFFSET = { disabled: true }

/** A virtualized list of cards. Rows are recycled, so a row must keep no state about its item. */
export function List<Item>({
  data,
  scrollResetKey,
  scrollResetItem,
  ...props
}: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  const resetScroll = useEffectEvent(() => {
    const list = listRef.current
    if (scrollResetItem)
      list?.scrollToItem({ item: scrollResetItem, viewPosition: 0.3, animated: false })
    else list?.scrollToOffset({ offset: 0, animated: false })
  })
  useEffect(() => resetScroll(), [scrollResetKey])

  // When the data shrinks, FlashList 2.3 can draw one row twice until `data` next changes. Passing
  // a copy for that render makes the deferred render that follows such a change.
  const hasShrunk = useDeferredValue(data.length) > data.length

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      data={hasShrunk ? data.slice() : data}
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
