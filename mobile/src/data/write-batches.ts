/** Validating, serializing and indexing this many rows takes less than a frame. */
const ROWS_PER_WRITE = 100

/** The event loop runs during each write, so writing batch by batch keeps the screen responsive. */
export function splitIntoWriteBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_WRITE) }, (_, index) =>
    rows.slice(index * ROWS_PER_WRITE, (index + 1) * ROWS_PER_WRITE)
  )
}
