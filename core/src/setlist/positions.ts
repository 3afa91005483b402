/** The distance between neighbours, which leaves room to move a row between them. */
export const POSITION_GAP = 2 ** 20

/** `rows` is in order of position. */
export function getNextPosition(rows: readonly { position: number }[]): number {
  return (rows.at(-1)?.position ?? 0) + POSITION_GAP
}

/**
 * The rows whose position changes when the row `rowId` moves to `targetIndex`. That is one row,
 * unless its new neighbours leave no integer between them. `rows` is in order of position.
 */
export function repositionRows<Row extends { id: string; position: number }>(
  rows: readonly Row[],
  rowId: string,
  targetIndex: number
): Row[] {
  const sourceIndex = rows.findIndex((row) => row.id === rowId)
  const movedRow = rows[sourceIndex]
  const index = Math.max(0, Math.min(targetIndex, rows.length - 1))
  if (!movedRow || index === sourceIndex) return []

  const nextIndex = index > sourceIndex ? index + 1 : index
  const position = findPositionBetween(rows[nextIndex - 1]?.position, rows[nextIndex]?.position)
  if (position !== null) return [{ ...movedRow, position }]

  const reorderedRows = rows.filter((row) => row !== movedRow)
  reorderedRows.splice(index, 0, movedRow)
  return renumberRows(reorderedRows)
}

/** An undefined bound is an end of the list. Null if no integer lies between the bounds. */
function findPositionBetween(lower: number | undefined, upper: number | undefined): number | null {
  if (lower === undefined) return (upper ?? 0) - POSITION_GAP
  if (upper === undefined) return lower + POSITION_GAP
  return upper - lower >= 2 ? lower + Math.floor((upper - lower) / 2) : null
}

function renumberRows<Row extends { position: number }>(rows: readonly Row[]): Row[] {
  return rows.flatMap((row, index) => {
    const position = (index + 1) * POSITION_GAP
    return position === row.position ? [] : { ...row, position }
  })
}
