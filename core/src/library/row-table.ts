import type { SetlistItem } from '../contract'
import { compareStrings } from '../text'
import { SortedList } from './sorted-list'

interface Row {
  id: string
  deleted: boolean
}

/** The rows of one table by id, tombstones included. */
export class RowTable<TRow extends Row> {
  private readonly rowsById = new Map<string, TRow>()
  /** Built at the first read, and then updated row by row. */
  private sortedRows: SortedList<TRow> | null = null

  constructor(private readonly compareRows?: (first: TRow, second: TRow) => number) {}

  getRow(id: string): TRow | undefined {
    return this.rowsById.get(id)
  }

  setRow(row: TRow): void {
    const previousRow = this.rowsById.get(row.id)
    if (previousRow && !previousRow.deleted) this.sortedRows?.removeItem(previousRow)
    if (!row.deleted) this.sortedRows?.insertItem(row)
    this.rowsById.set(row.id, row)
  }

  /** A table with `compareRows` returns the same array until it changes. */
  listLiveRows(): readonly TRow[] {
    if (this.sortedRows === null) {
      const rows = Array.from(this.rowsById.values()).filter((row) => !row.deleted)
      if (!this.compareRows) return rows
      this.sortedRows = new SortedList(rows, this.compareRows)
    }
    return this.sortedRows.getSnapshot()
  }
}

// Ties go to the lower id, so that every phone shows the same order.

export function compareByPosition<TRow extends Row & { position: number }>(
  first: TRow,
  second: TRow
): number {
  return first.position - second.position || compareStrings(first.id, second.id)
}

export function compareBySession(first: SetlistItem, second: SetlistItem): number {
  return compareStrings(first.sessionDate, second.sessionDate) || compareByPosition(first, second)
}

export function compareByCreation<TRow extends Row & { createdAt: string }>(
  first: TRow,
  second: TRow
): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id)
}
