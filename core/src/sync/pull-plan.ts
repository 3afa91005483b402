import type { Changes } from '../contract'
import type { LibraryRow } from '../library'
import { isImportVersion } from './import-versions'
import {
  backdateRow,
  compareVersions,
  listChangedRows,
  markRow,
  type RowRecord,
  type SyncContext
} from './row-record'
import { planAdoptRows } from './tombstone-conflicts'

/** The records to write for one page of a pull. */
export function planApplyPull(context: SyncContext, changes: Changes): RowRecord[] {
  const winningRows = listChangedRows(changes).filter((serverRow) =>
    doesServerRowWin(serverRow, context.getRecord(serverRow.table, serverRow.row.id))
  )
  return planAdoptRows(context, winningRows)
}

/** Marks every row pending, for a server that may have none of them. */
export function planPushEverything(context: SyncContext): RowRecord[] {
  return context.listRecords().flatMap((record) => {
    // An import that was undone outside this account must not delete the account's own import.
    if (record.row.deleted && isImportVersion(record)) return backdateRow(record)
    return record.syncStatus === 'pending' ? [] : markRow(record, 'pending')
  })
}

/** The server wins a tie. A synced row that ties is the same version, and needs no write. */
function doesServerRowWin(serverRow: LibraryRow, record: RowRecord | undefined): boolean {
  if (!record) return true
  const order = compareVersions(serverRow, record)
  return order > 0 || (order === 0 && record.syncStatus !== 'synced')
}
