import type { SongRef } from '@keyhako/core'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { ListCell } from '../../ui/ListCell'
import { spacing } from '../../ui/tokens'
import { createDragController, type RowDrag } from './drag-controller'
import { DraggedRow } from './DraggedRow'
import { MoveSheet } from './MoveSheet'
import { ReorderContext } from './reorder-context'
import { RowSlot } from './RowSlot'

interface ReorderableListProps<Item> {
  items: readonly Item[]
  /** A row is moved by the DragHandle that it contains. */
  renderRow(item: Item): ReactElement
  /** Must be stable between renders, and resolve once `items` has the new order. */
  onMove(itemId: string, targetIndex: number): Promise<unknown>
  header?: ReactElement
  emptyState: ReactElement
}

// By default the list would scroll along with its first visible row when that row moves.
const KEEP_SCROLL_OFFSET = { disabled: true }

/** A virtualized list of songs that can be reordered by drag or by buttons. */
export function ReorderableList<Item extends { id: string; songRef: SongRef }>({
  items,
  renderRow,
  onMove,
  header,
  emptyState
}: ReorderableListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  const [drag, setDrag] = useState<RowDrag<Item> | null>(null)
  const [sheetItemId, setSheetItemId] = useState<string | null>(null)
  const sheetItem = items.find((item) => item.id === sheetItemId)

  const dragDistance = useSharedValue(0)
  const controls = useMemo(
    () => ({
      ...createDragController({ listRef, dragDistance, onDragChange: setDrag, onMove }),
      openMoveSheet: setSheetItemId
    }),
    [dragDistance, onMove]
  )
  useEffect(() => controls.cancelDrag, [controls])

  return (
    <ReorderContext value={controls}>
      <View style={styles.viewport}>
        <FlashList
          ref={listRef}
          CellRendererComponent={ListCell}
          data={drag?.items ?? items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <RowSlot index={index} move={drag}>
              {renderRow(item)}
            </RowSlot>
          )}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.content}
        />
        {drag && <DraggedRow drag={drag}>{renderRow(drag.item)}</DraggedRow>}
      </View>
      {sheetItem && (
        <MoveSheet
          songRef={sheetItem.songRef}
          index={items.indexOf(sheetItem)}
          rowCount={items.length}
          onMove={(targetIndex) => void onMove(sheetItem.id, targetIndex)}
          onClose={() => setSheetItemId(null)}
        />
      )}
    </ReorderContext>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs }
})
