import type { SetlistItem, SongRef } from '../contract'
import { getPlannedKey } from '../key'
import {
  chooseDisplayedKey,
  suggestKeyForSong,
  type DisplayedKey,
  type Library,
  type Song
} from '../library'

/** The key to sing a song in today: its setlist row's, else My List's, the last used or the suggested. */
export function findSessionKey(
  library: Library,
  songRef: SongRef,
  song: Song | undefined,
  item: SetlistItem | undefined
): DisplayedKey | null {
  const entry = library.findListEntry(songRef)
  return chooseDisplayedKey('own', {
    planned: (item && getPlannedKey(item)) ?? (entry && getPlannedKey(entry)) ?? null,
    last: library.findSongHistory(songRef)?.lastKey ?? null,
    suggested: suggestKeyForSong(library.getVocalRange(), song)
  })
}
