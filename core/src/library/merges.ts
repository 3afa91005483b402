import { MAX_LENGTH, type ListEntry, type SetlistItem, type SongRef } from '../contract'
import { compareStrings, countCodePoints } from '../text'
import { draftDeletion, type WriteContext } from './row-writes'
import { getSessionDate } from './session-day'
import { listSessionItems } from './session-items'
import type { RowDraft } from './tables'

/** Replaces a custom song with `target`. Its history follows `mergedInto`, so no performance is rewritten. */
export function planMergeCustomSong(
  { library, now }: WriteContext,
  songId: string,
  target: SongRef
): RowDraft[] {
  const song = library.getRow('customSongs', songId)
  if (!song || song.deleted) return []
  const hasEitherSong = ({ songRef }: { songRef: SongRef }): boolean =>
    [songId, target.id].includes(library.resolveSongRef(songRef).id)
  return [
    draftDeletion('customSongs', { ...song, mergedInto: target }),
    ...planMergeListEntries(library.listEntries().filter(hasEitherSong)),
    ...planMergeSetlistItems(listSessionItems(library, getSessionDate(now)).filter(hasEitherSong))
  ]
}

/**
 * Merges the list entries of one song into the one with the lowest id, keeping every note. If the
 * notes together are too long to store, the entries stay apart for the singer to edit.
 */
export function planMergeListEntries(sameSongEntries: readonly ListEntry[]): RowDraft[] {
  const entries = sortById(sameSongEntries)
  const [keptEntry, ...duplicates] = entries
  const note = joinNotes(entries)
  if (!keptEntry || duplicates.length === 0 || countCodePoints(note) > MAX_LENGTH.note) return []

  const { plannedKey, plannedOctave } =
    entries.find((entry) => entry.plannedKey !== null) ?? keptEntry
  const practice = entries.some((entry) => entry.practice)
  return [
    {
      table: 'listEntries',
      row: { ...keptEntry, plannedKey, plannedOctave, practice, note: note || null }
    },
    ...duplicates.map((entry) => draftDeletion('listEntries', entry))
  ]
}

/** Merges one session's setlist items of one song into the one with the lowest id. */
export function planMergeSetlistItems(sameSongItems: readonly SetlistItem[]): RowDraft[] {
  const items = sortById(sameSongItems)
  const [keptItem, ...duplicates] = items
  if (!keptItem || duplicates.length === 0) return []

  const { plannedKey, plannedOctave } = items.find((item) => item.plannedKey !== null) ?? keptItem
  const sung = items.some((item) => item.sung)
  return [
    { table: 'setlistItems', row: { ...keptItem, plannedKey, plannedOctave, sung } },
    ...duplicates.map((item) => draftDeletion('setlistItems', item))
  ]
}

function sortById<Row extends { id: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((first, second) => compareStrings(first.id, second.id))
}

/** Skips a note that the result already contains, so that merging twice repeats nothing. */
function joinNotes(entries: readonly ListEntry[]): string {
  const notes: string[] = []
  for (const { note } of entries) {
    if (note && !notes.some((keptNote) => keptNote.includes(note))) notes.push(note)
  }
  return notes.join('\n')
}
