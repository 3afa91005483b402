import type { FlashListRef } from '@shopify/flash-list'
import { findTargetIndex, getAutoScrollVelocity, type RowLayout } from './drag-geometry'

/** `dragDistance` is how far the finger has moved down since the drag began. */
export interface DragTracker {
  /** The top of the row in the viewport when the drag began. */
  startTop: number
  viewportHeight: number
  scrollAtEdge(dragDistance: number, elapsedMs: number): void
  getTargetIndex(dragDistance: number): number
  /** The drag distance at which the row covers the gap at `targetIndex`. */
  getDropDistance(targetIndex: number): number
}

/** Caps the scroll step after a long frame. */
const MAX_FRAME_MS = 50

/** Converts between one drag's distance and the positions of a list that scrolls under it. */
export function createDragTracker<Item>(
  list: FlashListRef<Item>,
  rowCount: number,
  sourceIndex: number,
  sourceRow: RowLayout
): DragTracker {
  const headerHeight = list.getFirstItemOffset()
  const viewportHeight = list.getWindowSize().height
  const rowHeight = sourceRow.height
  // The list reports its offset a frame or more late, so consecutive steps cannot build on it.
  let scrollOffset = list.getAbsoluteLastScrollOffset()
  const startTop = headerHeight + sourceRow.y - scrollOffset

  const getRowLayout = (index: number): RowLayout | undefined =>
    index >= 0 && index < rowCount ? list.getLayout(index) : undefined
  const getStartY = (): number => startTop + scrollOffset - headerHeight

  return {
    startTop,
    viewportHeight,
    scrollAtEdge(dragDistance, elapsedMs) {
      const rowCenter = startTop + dragDistance + rowHeight / 2
      const velocity = getAutoScrollVelocity(rowCenter, dragDistance, viewportHeight)
      if (velocity === 0) {
        scrollOffset = list.getAbsoluteLastScrollOffset()
        return
      }
      const maxOffset = headerHeight + list.getChildContainerDimensions().height - viewportHeight
      const nextOffset = scrollOffset + velocity * Math.min(elapsedMs, MAX_FRAME_MS)
      scrollOffset = Math.max(0, Math.min(nextOffset, maxOffset))
      list.scrollToOffset({ offset: scrollOffset, animated: false })
    },
    getTargetIndex: (dragDistance) =>
      findTargetIndex(getRowLayout, sourceIndex, {
        y: getStartY() + dragDistance,
        height: rowHeight
      }),
    getDropDistance(targetIndex) {
      const { y, height } = getRowLayout(targetIndex) ?? sourceRow
      const gapY = targetIndex > sourceIndex ? y + height - rowHeight : y
      return gapY - getStartY()
    }
  }
}
