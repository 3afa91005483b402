import { MAX_LENGTH, type ListEntry, type SongRef } from '../contract'
import { compareStrings, countCodePoints } from '../text'
import { draftDeletion, type WriteContext } from './row-writes'
import type { RowDraft } from './tables'

/** Replaces a custom song with `target`. Its history follows `mergedInto`, so no performance is rewritten. */
export function planMergeCustomSong(
  { library }: WriteContext,
  songId: string,
  target: SongRef
): RowDraft[] {
  const song = library.getRow('customSongs', songId)
  if (!song || song.deleted) return []
  const entries = library
    .listEntries()
    .filter((entry) => [songId, target.id].includes(library.resolveSongRef(entry.songRef).id))
  return [
    draftDeletion('customSongs', { ...song, mergedInto: target }),
    ...planMergeListEntries(entries)
  ]
}

/**
 * Merges the list entries of one song into the one with the lowest id, keeping every note. If the
 * notes together are too long to store, the entries stay apart for the singer to edit.
 */
export function planMergeListEntries(sameSongEntries: readonly ListEntry[]): RowDraft[] {
  const entries = [...sameSongEntries].sort((first, second) => compareStrings(first.id, second.id))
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

/** Skips a note that the result already contains, so that merging twice repeats nothing. */
function joinNotes(entries: readonly ListEntry[]): string {
  const notes: string[] = []
  for (const { note } of entries) {
    if (note && !notes.some((keptNote) => keptNote.includes(note))) notes.push(note)
  }
  return notes.join('\n')
}
