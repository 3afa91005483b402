import {
  Library,
  isCatalogSong,
  isSongReferenced,
  type LibraryRow,
  type RowDraft,
  type Song,
  type WriteContext
} from '../library'
import { createSuccessor, markRow, type RowRecord, type SyncContext } from './row-record'

// A tombstone has no text, so a deletion that wins can take a name that other rows still need.

const OLDEST_TIMESTAMP = new Date(0).toISOString()

/**
 * Replaces the phone's rows with `serverRows`. Where a tombstone would erase a name that is still
 * needed, the phone's version is written over it instead.
 */
export function planAdoptRows(context: SyncContext, serverRows: LibraryRow[]): RowRecord[] {
  const candidates = serverRows.flatMap(({ table, row }) => {
    const record = row.deleted && context.getRecord(table, row.id)
    return record && hasName(context.library, record) ? createSuccessor(record, row.updatedAt) : []
  })
  const restoredRecords =
    candidates.length === 0
      ? []
      : selectNeededRecords(createLibrary([...context.listRecords(), ...serverRows]), candidates)

  const restoredIds = new Set(restoredRecords.map(({ row }) => row.id))
  const adoptedRows = serverRows.filter(({ row }) => !restoredIds.has(row.id))
  return [...adoptedRows.map((serverRow) => markRow(serverRow, 'synced')), ...restoredRecords]
}

/**
 * Withdraws this phone's unpushed deletions of custom songs that pulled rows reference. Backdated,
 * each tombstone loses its push, and the response brings the live song back.
 */
export function planWithdrawDeletions(context: SyncContext): RowRecord[] {
  return context.listUnsyncedRecords().flatMap(({ table, row }) => {
    if (table !== 'customSongs' || !row.deleted || row.mergedInto) return []
    if (!isSongReferenced(context.library, { kind: 'custom', id: row.id })) return []
    return markRow({ table, row: { ...row, updatedAt: OLDEST_TIMESTAMP } }, 'pending')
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

function createLibrary(rows: readonly LibraryRow[]): Library {
  const library = new Library()
  library.applyRows(rows)
  return library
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
