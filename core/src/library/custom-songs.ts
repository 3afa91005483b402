import type { CustomSong, SongRef } from '../contract'
import { getSongIdentity } from '../text'
import type { Library } from './library'
import type { WriteContext } from './row-writes'
import { formatTimestamp } from './session-day'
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

/** Creates the song with `input.id`, or updates it. */
export function planSaveCustomSong(
  { library, now }: WriteContext,
  input: CustomSongInput
): RowDraft[] {
  const createdAt = library.getRow('customSongs', input.id)?.createdAt ?? formatTimestamp(now)
  return [{ table: 'customSongs', row: { ...input, createdAt, deleted: false, mergedInto: null } }]
}

/** A referenced song cannot be deleted, because its tombstone would have no title. */
export function isSongReferenced(library: Library, songRef: SongRef): boolean {
  return (
    library.findSongHistory(songRef) !== undefined ||
    library.findListEntry(songRef) !== undefined ||
    library.listSetlistItems().some((item) => library.isSameSong(item.songRef, songRef))
  )
}
