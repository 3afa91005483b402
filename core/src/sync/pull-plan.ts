import type { Changes } from '../contract'
import type { LibraryRow } from '../library'
import {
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
  return context
    .listRecords()
    .filter((record) => record.syncStatus !== 'pending')
    .map((record) => markRow(record, 'pending'))
}

/** The server wins a tie. A synced row that ties is the same version, and needs no write. */
function doesServerRowWin(serverRow: LibraryRow, record: RowRecord | undefined): boolean {
  if (!record) return true
  const order = compareVersions(serverRow, record)
  return order > 0 || (order === 0 && record.syncStatus !== 'synced')
}
