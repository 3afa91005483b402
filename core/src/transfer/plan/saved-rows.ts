import type { Library, RowDraft, TableName } from '../../library'

export type RowCounts = Partial<Record<TableName, number>>

export function hasLiveRow(library: Library, table: TableName, id: string): boolean {
  return library.getRow(table, id)?.deleted === false
}

/** Drops the drafts whose rows have arrived since they were planned, so that none is overwritten. */
export function omitSavedDrafts(library: Library, drafts: readonly RowDraft[]): RowDraft[] {
  return drafts.filter(
    ({ table, row }) => table === 'profile' || !hasLiveRow(library, table, row.id)
  )
}

export function countRowsByTable(rows: readonly { table: TableName }[]): RowCounts {
  const rowCounts: RowCounts = {}
  for (const { table } of rows) rowCounts[table] = (rowCounts[table] ?? 0) + 1
  return rowCounts
}
