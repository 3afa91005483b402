export interface RowLayout {
  y: number
  height: number
}

export interface RowMove {
  sourceIndex: number
  targetIndex: number
  rowHeight: number
}

const EDGE_ZONE_HEIGHT = 90
/** In points per millisecond. */
const MAX_SCROLL_SPEED = 1.1

/** The dragged row passes a neighbour when its leading edge crosses that neighbour's centre. */
export function findTargetIndex(
  getRowLayout: (index: number) => RowLayout | undefined,
  sourceIndex: number,
  draggedRow: RowLayout
): number {
  function getCenter(index: number): number | undefined {
    const layout = getRowLayout(index)
    return layout && layout.y + layout.height / 2
  }

  let index = sourceIndex
  while ((getCenter(index - 1) ?? -Infinity) > draggedRow.y) index -= 1
  if (index < sourceIndex) return index
  while ((getCenter(index + 1) ?? Infinity) < draggedRow.y + draggedRow.height) index += 1
  return index
}

/** The vertical offset of the row at `index` that opens a gap at `targetIndex`. */
export function getRowShift(
  index: number,
  { sourceIndex, targetIndex, rowHeight }: RowMove
): number {
  if (index > sourceIndex && index <= targetIndex) return -rowHeight
  if (index < sourceIndex && index >= targetIndex) return rowHeight
  return 0
}

/**
 * Points per millisecond, negative upwards. Only the edge that the row was dragged towards scrolls,
 * so that a row can be dragged away from the edge where it started.
 */
export function getAutoScrollVelocity(
  rowCenter: number,
  dragDistance: number,
  viewportHeight: number
): number {
  const edgeDistance = dragDistance < 0 ? rowCenter : viewportHeight - rowCenter
  const intensity = Math.max(0, Math.min(1, 1 - edgeDistance / EDGE_ZONE_HEIGHT))
  return Math.sign(dragDistance) * intensity * MAX_SCROLL_SPEED
}
