import type { Library } from './library'
import type { RowDraft, RowOf, TableName, LibraryRow } from './tables'

export interface WriteContext {
  library: Library
  /** Its local time decides the session day. */
  now: Date
  createId(): string
}

/** Decides which rows an action writes. The store runs it and saves the result in one write. */
export type WritePlan = (context: WriteContext) => RowDraft[]

export interface RowChange {
  written: LibraryRow
  /** Undefined if the row is new. */
  previous: LibraryRow | undefined
}

export function draftDeletion<Table extends Exclude<TableName, 'profile'>>(
  table: Table,
  row: RowOf<Table>
): RowDraft {
  return { table, row: { ...row, deleted: true } } as RowDraft
}

/** Writes nothing if the row is already deleted. */
export function planDeleteRow(
  { library }: WriteContext,
  table: Exclude<TableName, 'profile'>,
  id: string
): RowDraft[] {
  const row = library.getRow(table, id)
  return row && !row.deleted ? [draftDeletion(table, row)] : []
}

/** Gives a draft an `updatedAt` that beats the row's previous version, even on a slow clock. */
export function stampDraft({ library, now }: WriteContext, { table, row }: RowDraft): RowChange {
  const previousRow = library.getRow(table, row.id)
  const earliestTime = previousRow ? Date.parse(previousRow.updatedAt) + 1 : 0
  const updatedAt = new Date(Math.max(now.getTime(), earliestTime)).toISOString()
  return {
    written: removeDeletedText({ table, row: { ...row, updatedAt } } as LibraryRow),
    previous: previousRow && ({ table, row: previousRow } as LibraryRow)
  }
}

/** Blanks the text of a tombstone. A live row is returned unchanged. */
export function removeDeletedText(libraryRow: LibraryRow): LibraryRow {
  const { table, row } = libraryRow
  if (!row.deleted) return libraryRow
  switch (table) {
    case 'performances':
      return { table, row: { ...row, memo: null, machine: null } }
    case 'customSongs':
      return { table, row: { ...row, title: '', artist: '' } }
    case 'moodTags':
      return { table, row: { ...row, name: '' } }
    case 'listEntries':
      return { table, row: { ...row, note: null } }
    default:
      return libraryRow
  }
}

/**
 * Reverts `changes` with new writes. It skips a row that has changed again since, and keeps a new
 * custom song or tag that other rows have come to reference.
 */
export function planUndo({ library }: WriteContext, changes: readonly RowChange[]): RowDraft[] {
  const revertibleChanges = changes.filter(
    ({ written }) =>
      library.getRow(written.table, written.row.id)?.updatedAt === written.row.updatedAt
  )
  const revertedIds = new Set(revertibleChanges.map(({ written }) => written.row.id))
  let referencedIds: Set<string> | undefined

  return revertibleChanges.flatMap(({ written: { table, row }, previous }) => {
    if (previous) return [previous]
    // A first range has no earlier version to return to, and the profile is never deleted.
    if (table === 'profile') return []
    if (table === 'customSongs' || table === 'moodTags') {
      referencedIds ??= collectReferencedIds(library, revertedIds)
      if (referencedIds.has(row.id)) return []
    }
    return [draftDeletion(table, row)]
  })
}

/** The ids of the songs and tags that live rows reference, apart from the rows in `ignoredRowIds`. */
function collectReferencedIds(library: Library, ignoredRowIds: ReadonlySet<string>): Set<string> {
  const referencedIds = new Set<string>()
  for (const row of [
    ...library.listPerformances(),
    ...library.listEntries(),
    ...library.listSetlistItems()
  ]) {
    if (ignoredRowIds.has(row.id)) continue
    referencedIds.add(library.resolveSongRef(row.songRef).id)
    if ('tagIds' in row) library.resolveTags(row.tagIds).forEach((tag) => referencedIds.add(tag.id))
  }
  return referencedIds
}
