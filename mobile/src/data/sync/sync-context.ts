import type { SyncContext } from '@keyhako/core'
import type { LibraryStore } from '../library-store'

/** Call it for each plan, because erasing the rows replaces the library. */
export function getSyncContext({
  state,
  getRecord,
  listRecords,
  listUnsyncedRecords
}: LibraryStore): SyncContext {
  return { library: state.getState().library, getRecord, listRecords, listUnsyncedRecords }
}
