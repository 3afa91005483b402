import {
  Library,
  isCatalogSong,
  isSongReferenced,
  type LibraryRow,
  type RowDraft,
  type Song,
  type WriteContext
} from '../library'
import { isImportVersion } from './import-versions'
import {
  backdateRow,
  createSuccessor,
  markRow,
  type RowRecord,
  type SyncContext
} from './row-record'

/**
 * Replaces the phone's rows with `serverRows`. Where a tombstone would erase a row that has just
 * been imported, or a name that is still needed, the phone's version is written over it instead.
 */
export function planAdoptRows(context: SyncContext, serverRows: LibraryRow[]): RowRecord[] {
  const records = serverRows.map((serverRow) => {
    const record = context.getRecord(serverRow.table, serverRow.row.id)
    return record && isImportOfDeletedRow(record, serverRow)
      ? createSuccessor(record, serverRow.row.updatedAt)
      : markRow(serverRow, 'synced')
  })
  const restoredRecords = planRestoreNames(context, records)
  const restoredIds = new Set(restoredRecords.map(({ row }) => row.id))
  return [...records.filter(({ row }) => !restoredIds.has(row.id)), ...restoredRecords]
}

/**
 * Withdraws this phone's unpushed deletions of custom songs that pulled rows reference. Backdated,
 * each tombstone loses its push, and the response brings the live song back.
 */
export function planWithdrawDeletions(context: SyncContext): RowRecord[] {
  return context.listUnsyncedRecords().flatMap(({ table, row }) => {
    if (table !== 'customSongs' || !row.deleted || row.mergedInto) return []
    if (!isSongReferenced(context.library, { kind: 'custom', id: row.id })) return []
    return backdateRow({ table, row })
  })
}

/** Restores the song that a form was opened with, if a pull has deleted it since. */
export function planRestoreSong({ library }: WriteContext, song: Song | undefined): RowDraft[] {
  if (!song || isCatalogSong(song)) return []
  const currentSong = library.getRow('customSongs', song.id)
  return currentSong?.deleted && !currentSong.mergedInto
    ? [{ table: 'customSongs', row: song }]
    : []
}

/** An import restores a deleted row, also when the phone had not yet pulled the deletion. */
function isImportOfDeletedRow(record: RowRecord, { row: serverRow }: LibraryRow): boolean {
  if (!serverRow.deleted || ('mergedInto' in serverRow && serverRow.mergedInto)) return false
  return record.syncStatus === 'pending' && !record.row.deleted && isImportVersion(record)
}

/** A tombstone has no text, so one in `newRecords` can take a name that other rows still need. */
function planRestoreNames(context: SyncContext, newRecords: RowRecord[]): RowRecord[] {
  const candidates = newRecords.flatMap(({ table, row }) => {
    const record = row.deleted && context.getRecord(table, row.id)
    return record && hasName(context.library, record) ? createSuccessor(record, row.updatedAt) : []
  })
  if (candidates.length === 0) return []

  const nextLibrary = new Library()
  nextLibrary.applyRows([...context.listRecords(), ...newRecords])
  return selectNeededRecords(nextLibrary, candidates)
}

/** It repeats, because a restored `mergedInto` link can make its target needed too. */
function selectNeededRecords(nextLibrary: Library, candidates: RowRecord[]): RowRecord[] {
  const neededRecords = candidates.filter(({ table, row }) =>
    table === 'moodTags'
      ? isTagInMergeCycle(nextLibrary, row.id)
      : isSongTitleLost(nextLibrary, row.id)
  )
  if (neededRecords.length === 0) return []
  nextLibrary.applyRows(neededRecords)
  const otherCandidates = candidates.filter((record) => !neededRecords.includes(record))
  return [...neededRecords, ...selectNeededRecords(nextLibrary, otherCandidates)]
}

function hasName(library: Library, { table, row }: LibraryRow): boolean {
  if (table === 'customSongs') return hasSongTitle(library, row.id)
  return table === 'moodTags' && !row.deleted
}

/** A merged song has the title of the song that it resolves to. */
function hasSongTitle(library: Library, songId: string): boolean {
  const { kind, id } = library.resolveSongRef({ kind: 'custom', id: songId })
  return kind === 'catalog' || library.getRow('customSongs', id)?.deleted === false
}

function isSongTitleLost(library: Library, songId: string): boolean {
  if (hasSongTitle(library, songId)) return false
  const songRef = library.resolveSongRef({ kind: 'custom', id: songId })
  // Resolving stops at a merged song only in a cycle.
  const isInCycle = Boolean(library.getRow('customSongs', songRef.id)?.mergedInto)
  return isInCycle || isSongReferenced(library, songRef)
}

function isTagInMergeCycle(library: Library, tagId: string): boolean {
  const visitedIds = new Set<string>()
  let currentId: string | null | undefined = tagId
  while (currentId && !visitedIds.has(currentId)) {
    visitedIds.add(currentId)
    currentId = library.getRow('moodTags', currentId)?.mergedInto
  }
  return currentId === tagId
}
