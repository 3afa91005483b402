import type { CustomSong, SongRef } from '../contract'
import { getSongIdentity } from '../text'
import type { Library } from './library'
import { draftDeletion, planDeleteRow, type WriteContext } from './row-writes'
import { formatTimestamp, getSessionDate } from './session-day'
import type { RowDraft } from './tables'

export type CustomSongInput = Pick<
  CustomSong,
  'id' | 'title' | 'artist' | 'originalLow' | 'originalHigh'
>

export function findCustomSongByName(
  library: Library,
  name: { title: string; artist: string }
): CustomSong | undefined {
  const identity = getSongIdentity(name)
  return library.listCustomSongs().find((song) => getSongIdentity(song) === identity)
}

/** Creates the song with `input.id`, or updates it. A song that has been linked stays linked. */
export function planSaveCustomSong(
  { library, now }: WriteContext,
  input: CustomSongInput
): RowDraft[] {
  const storedSong = library.getRow('customSongs', input.id)
  if (storedSong?.mergedInto) return []
  const createdAt = storedSong?.createdAt ?? formatTimestamp(now)
  return [{ table: 'customSongs', row: { ...input, createdAt, deleted: false, mergedInto: null } }]
}

/** Typing a song again reuses it, and changes it only to give it a range that it lacks. */
export function planAddCustomSong(
  context: WriteContext,
  input: Omit<CustomSongInput, 'id'>
): RowDraft[] {
  const song = findCustomSongByName(context.library, input)
  if (!song) return planSaveCustomSong(context, { ...input, id: context.createId() })
  const { originalLow, originalHigh } = input
  const gainsRange = song.originalLow === null && originalLow !== null
  return gainsRange ? planSaveCustomSong(context, { ...song, originalLow, originalHigh }) : []
}

/** Whether a custom song of the same name already has another range. */
export function hasRangeConflict(library: Library, input: Omit<CustomSongInput, 'id'>): boolean {
  const song = findCustomSongByName(library, input)
  if (song?.originalLow == null || input.originalLow === null) return false
  return song.originalLow !== input.originalLow || song.originalHigh !== input.originalHigh
}

/** A referenced song cannot be deleted, because its tombstone would have no title. */
export function isSongReferenced(library: Library, songRef: SongRef): boolean {
  return (
    library.findSongHistory(songRef) !== undefined ||
    library.findListEntry(songRef) !== undefined ||
    library.listSetlistItems().some((item) => library.isSameSong(item.songRef, songRef))
  )
}

/** Also deletes the song's rows in past setlists. Writes nothing while any other row references it. */
export function planDeleteCustomSong(context: WriteContext, songId: string): RowDraft[] {
  const { library, now } = context
  const songRef: SongRef = { kind: 'custom', id: songId }
  const items = library
    .listSetlistItems()
    .filter((item) => library.isSameSong(item.songRef, songRef))
  const isInTodaysSetlist = items.some((item) => item.sessionDate === getSessionDate(now))
  if (isInTodaysSetlist || library.findSongHistory(songRef) || library.findListEntry(songRef))
    return []
  return [
    ...planDeleteRow(context, 'customSongs', songId),
    ...items.map((item) => draftDeletion('setlistItems', item))
  ]
}
