import { millisecondsInSecond } from 'date-fns/constants'
import type { LibraryRow } from '../library'

// An imported row can share its id with a row of the account, or of another phone, that this phone
// has not seen. So an import and its undo have an `updatedAt` in 1970, which loses to every other.

const IMPORT_VERSIONS_END = '1971-01-01T00:00:00.000Z'

/** The result decreases as `now` increases, so that of two imports of one file the first wins. */
export function getImportWriteTime(now: Date): Date {
  return new Date(Date.parse(IMPORT_VERSIONS_END) - now.getTime() / millisecondsInSecond)
}

/** Whether only imports and their undoing have written this row. */
export function isImportVersion({ row }: LibraryRow): boolean {
  return row.updatedAt < IMPORT_VERSIONS_END
}
