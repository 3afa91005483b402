import type { PushRequest, PushResponse } from '../contract'
import { PROFILE_ROW_ID, TABLE_NAMES, type LibraryRow, type TableName } from '../library'
import {
  compareVersions,
  listChangedRows,
  markRow,
  type RowRecord,
  type SyncContext
} from './row-record'
import { planAdoptRows } from './tombstone-conflicts'

/** Up to `maxRowCount` pending records. Songs and tags go before the rows that reference them. */
export function selectPushBatch(context: SyncContext, maxRowCount: number): RowRecord[] {
  const records = context.listUnsyncedRecords().filter((record) => record.syncStatus === 'pending')
  return TABLE_NAMES.flatMap((table) => records.filter((record) => record.table === table)).slice(
    0,
    maxRowCount
  )
}

export function createPushRequest(batch: readonly RowRecord[]): PushRequest {
  const changes: PushRequest['changes'] = {}
  for (const { table, row } of batch) {
    if (table === 'profile') changes.profile = row
    else (changes[table] ??= []).push(row)
  }
  return { changes }
}

/** The records to write once `batch` has been pushed. A row edited meanwhile stays pending. */
export function planApplyPushResponse(
  context: SyncContext,
  batch: readonly RowRecord[],
  { newer, refused }: PushResponse
): RowRecord[] {
  const newerRows = new Map(
    listChangedRows(newer).map((row) => [getRowKey(row.table, row.row.id), row])
  )
  const refusalCodes = new Map(
    refused.map(({ table, id, code }) => [getRowKey(table, id ?? PROFILE_ROW_ID), code])
  )

  const records: RowRecord[] = []
  const winningRows: LibraryRow[] = []
  for (const pushedRecord of batch) {
    const { table, row } = pushedRecord
    const currentRecord = context.getRecord(table, row.id)
    if (!currentRecord || compareVersions(currentRecord, pushedRecord) !== 0) continue

    const newerRow = newerRows.get(getRowKey(table, row.id))
    const refusalCode = refusalCodes.get(getRowKey(table, row.id))
    if (newerRow) winningRows.push(newerRow)
    else if (refusalCode) records.push({ ...pushedRecord, syncStatus: 'refused', refusalCode })
    else records.push(markRow(pushedRecord, 'synced'))
  }
  return [...records, ...planAdoptRows(context, winningRows)]
}

export function planRetryRefusedRows(context: SyncContext): RowRecord[] {
  return context
    .listUnsyncedRecords()
    .filter((record) => record.syncStatus === 'refused')
    .map((record) => markRow(record, 'pending'))
}

function getRowKey(table: TableName, id: string): string {
  return `${table}/${id}`
}
