import { z } from 'zod'
import type { Changes } from '../contract'
import {
  PROFILE_ROW_ID,
  removeDeletedText,
  type Library,
  type LibraryRow,
  type TableName
} from '../library'

export const syncMarkSchema = z.object({
  syncStatus: z.enum(['pending', 'synced', 'refused']),
  /** The server's code, while the status is 'refused'. */
  refusalCode: z.string().optional()
})

/** A row and its sync mark are one stored value, so they cannot disagree. */
export type RowRecord = LibraryRow & z.infer<typeof syncMarkSchema>

/** The phone's rows, as a sync plan reads them. */
export interface SyncContext {
  library: Library
  getRecord(table: TableName, id: string): RowRecord | undefined
  listRecords(): RowRecord[]
  listUnsyncedRecords(): RowRecord[]
}

export function markRow({ table, row }: LibraryRow, syncStatus: 'pending' | 'synced'): RowRecord {
  return { table, row, syncStatus } as RowRecord
}

/**
 * Makes a pending row that is 1 ms newer than `replacedUpdatedAt`. It replaces that version and no
 * later one, so the server applies it as a compare-and-swap.
 */
export function createSuccessor({ table, row }: LibraryRow, replacedUpdatedAt: string): RowRecord {
  const updatedAt = new Date(Date.parse(replacedUpdatedAt) + 1).toISOString()
  return markRow(removeDeletedText({ table, row: { ...row, updatedAt } } as LibraryRow), 'pending')
}

/** Makes a pending row that loses to any version on the server. */
export function backdateRow({ table, row }: LibraryRow): RowRecord {
  const updatedAt = new Date(0).toISOString()
  return markRow({ table, row: { ...row, updatedAt } } as LibraryRow, 'pending')
}

/** Positive if `first` is the newer version. */
export function compareVersions(first: LibraryRow, second: LibraryRow): number {
  return Date.parse(first.row.updatedAt) - Date.parse(second.row.updatedAt)
}

export function listChangedRows({ profile, ...rowsByTable }: Changes): LibraryRow[] {
  const rows = Object.entries(rowsByTable).flatMap(([table, tableRows]) =>
    tableRows.map((row) => ({ table, row }) as LibraryRow)
  )
  return profile ? [...rows, createProfileRow(profile)] : rows
}

export function createProfileRow(profile: NonNullable<Changes['profile']>): LibraryRow {
  return { table: 'profile', row: { ...profile, id: PROFILE_ROW_ID, deleted: false } }
}
