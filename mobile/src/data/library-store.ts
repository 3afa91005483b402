import {
  Library,
  planUndo,
  stampDraft,
  type RowChange,
  type RowRecord,
  type TableName,
  type WritePlan
} from '@keyhako/core'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { DataServices } from '../app/services'
import type { LocalStorage } from './storage/local-storage'
import { getRecordKey, openRecordStorage, recordSchema } from './storage/record-storage'
import { createSerialQueue } from './storage/serial-queue'

export interface LibraryState {
  /** Mutated in place. Select values from it; its getters return stable references. */
  library: Library
  pendingCount: number
  refusedCount: number
}

export interface LibraryStore {
  state: StoreApi<LibraryState>
  /** Saves the plan's rows as pending in one write. If the write fails, nothing changes. */
  saveRows(plan: WritePlan, writeTime?: Date): Promise<RowChange[]>
  undoChanges(changes: readonly RowChange[]): Promise<RowChange[]>
  /** Stores records exactly as given, for sync. `planRecords` runs after all earlier writes. */
  writeRecords(planRecords: () => RowRecord[]): Promise<void>
  getRecord(table: TableName, id: string): RowRecord | undefined
  listRecords(): RowRecord[]
  /** The pending and the refused records. */
  listUnsyncedRecords(): RowRecord[]
  eraseRows(): Promise<void>
}

export async function openLibraryStore(
  { clock, createId }: DataServices,
  storage: LocalStorage
): Promise<LibraryStore> {
  const recordStorage = await openRecordStorage(storage)
  const unsyncedRecords = {
    pending: new Map<string, RowRecord>(),
    refused: new Map<string, RowRecord>()
  }
  const enqueueTask = createSerialQueue()
  const state = createStore<LibraryState>(createEmptyState)

  function applyRecords(newRecords: RowRecord[]): void {
    for (const record of newRecords) {
      const key = getRecordKey(record.table, record.row.id)
      unsyncedRecords.pending.delete(key)
      unsyncedRecords.refused.delete(key)
      if (record.syncStatus !== 'synced') unsyncedRecords[record.syncStatus].set(key, record)
    }
    state.getState().library.applyRows(newRecords)
    state.setState({
      pendingCount: unsyncedRecords.pending.size,
      refusedCount: unsyncedRecords.refused.size
    })
  }

  async function commitRecords(newRecords: RowRecord[]): Promise<void> {
    if (newRecords.length === 0) return
    await recordStorage.writeRecords(newRecords)
    applyRecords(newRecords)
  }

  function saveRows(plan: WritePlan, writeTime?: Date): Promise<RowChange[]> {
    return enqueueTask(async () => {
      const context = { library: state.getState().library, now: clock.getNow(), createId }
      const stampContext = { ...context, now: writeTime ?? context.now }
      const changes = plan(context).map((draft) => stampDraft(stampContext, draft))
      const records = changes.map(({ written }): RowRecord => ({
        ...written,
        syncStatus: 'pending'
      }))
      // An invalid row would be quarantined at the next launch, so it must fail the save instead.
      for (const record of records) recordSchema.parse(record)
      await commitRecords(records)
      return changes
    })
  }

  async function eraseRows(): Promise<void> {
    await recordStorage.eraseRecords()
    unsyncedRecords.pending.clear()
    unsyncedRecords.refused.clear()
    state.setState(createEmptyState())
  }

  applyRecords(recordStorage.listRecords())

  return {
    state,
    saveRows,
    undoChanges: (changes) => saveRows((context) => planUndo(context, changes)),
    writeRecords: (planRecords) => enqueueTask(() => commitRecords(planRecords())),
    getRecord: recordStorage.getRecord,
    listRecords: recordStorage.listRecords,
    listUnsyncedRecords: () => [
      ...unsyncedRecords.pending.values(),
      ...unsyncedRecords.refused.values()
    ],
    eraseRows: () => enqueueTask(eraseRows)
  }
}

function createEmptyState(): LibraryState {
  return { library: new Library(), pendingCount: 0, refusedCount: 0 }
}
