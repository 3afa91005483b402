import { compareStrings } from '../text'

interface Row {
  id: string
  deleted: boolean
}

/** The rows of one table by id, tombstones included. */
export class RowTable<TRow extends Row> {
  private readonly rowsById = new Map<string, TRow>()
  private liveRows: readonly TRow[] | null = null

  constructor(private readonly compareRows?: (first: TRow, second: TRow) => number) {}

  getRow(id: string): TRow | undefined {
    return this.rowsById.get(id)
  }

  setRow(row: TRow): void {
    this.rowsById.set(row.id, row)
    this.liveRows = null
  }

  /** Returns the same array until the table changes. */
  listLiveRows(): readonly TRow[] {
    if (this.liveRows === null) {
      const rows = Array.from(this.rowsById.values()).filter((row) => !row.deleted)
      this.liveRows = this.compareRows ? rows.sort(this.compareRows) : rows
    }
    return this.liveRows
  }
}

// Ties go to the lower id, so that every phone shows the same order.

export function compareByPosition<TRow extends Row & { position: number }>(
  first: TRow,
  second: TRow
): number {
  return first.position - second.position || compareStrings(first.id, second.id)
}

export function compareByCreation<TRow extends Row & { createdAt: string }>(
  first: TRow,
  second: TRow
): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id)
}
