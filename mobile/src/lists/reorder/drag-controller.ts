import type { FlashListRef } from '@shopify/flash-list'
import type { RefObject } from 'react'
import { withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { RowMove } from './drag-geometry'
import { createDragTracker, type DragTracker } from './drag-tracker'

export const SLIDE_DURATION_MS = 140

export interface RowDrag<Item> extends RowMove {
  item: Item
  /** The rows when the drag began. The list shows them until the drop is saved, even if a sync arrives. */
  items: readonly Item[]
  startTop: number
  viewportHeight: number
}

export interface DragController {
  /** How far the finger has moved down. The handle's gesture writes it on the UI thread. */
  dragDistance: SharedValue<number>
  /** True from the start of a drag until its drop is saved. */
  isDragging(): boolean
  startDrag(itemId: string): void
  dropRow(): Promise<void>
  cancelDrag(): void
}

interface DragControllerOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>
  dragDistance: SharedValue<number>
  onDragChange(drag: RowDrag<Item> | null): void
  onMove(itemId: string, targetIndex: number): Promise<unknown>
}

export function createDragController<Item extends { id: string }>({
  listRef,
  dragDistance,
  onDragChange,
  onMove
}: DragControllerOptions<Item>): DragController {
  let active: { drag: RowDrag<Item>; tracker: DragTracker } | null = null
  let isDropping = false
  const isDragging = (): boolean => active !== null || isDropping

  function updateTargetIndex(): void {
    if (!active) return
    const targetIndex = active.tracker.getTargetIndex(dragDistance.get())
    if (targetIndex === active.drag.targetIndex) return
    active.drag = { ...active.drag, targetIndex }
    onDragChange(active.drag)
  }

  function scheduleFrame(tracker: DragTracker, previousTime?: number): void {
    requestAnimationFrame((time) => {
      if (active?.tracker !== tracker) return
      tracker.scrollAtEdge(dragDistance.get(), time - (previousTime ?? time))
      updateTargetIndex()
      scheduleFrame(tracker, time)
    })
  }

  function startDrag(itemId: string): void {
    const list = listRef.current
    const items = list?.props.data ?? []
    const sourceIndex = items.findIndex(({ id }) => id === itemId)
    const item = items[sourceIndex]
    const layout = item && list?.getLayout(sourceIndex)
    if (!list || !layout || isDragging()) return

    const tracker = createDragTracker(list, items.length, sourceIndex, layout)
    const { startTop, viewportHeight } = tracker
    const move = { sourceIndex, targetIndex: sourceIndex, rowHeight: layout.height }
    active = { tracker, drag: { ...move, item, items, startTop, viewportHeight } }
    onDragChange(active.drag)
    scheduleFrame(tracker)
  }

  async function dropRow(): Promise<void> {
    updateTargetIndex()
    if (!active) return
    const { drag, tracker } = active
    active = null
    isDropping = true
    await Promise.all([
      slideRow(dragDistance, tracker.getDropDistance(drag.targetIndex)),
      onMove(drag.item.id, drag.targetIndex)
    ])
    isDropping = false
    onDragChange(null)
  }

  function cancelDrag(): void {
    active = null
    onDragChange(null)
  }

  return { dragDistance, isDragging, startDrag, dropRow, cancelDrag }
}

function slideRow(dragDistance: SharedValue<number>, targetDistance: number): Promise<void> {
  return new Promise((resolve) => {
    dragDistance.set(
      withTiming(targetDistance, { duration: SLIDE_DURATION_MS }, () => scheduleOnRN(resolve))
    )
  })
}
