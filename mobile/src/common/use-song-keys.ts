import { getPlannedKey, suggestKeyForSong, type KnownKeys, type SongRef } from '@keyhako/core'
import { useLibrary, useSong, useVocalRange } from '../data/hooks'

/** A song's planned (My List), last used and suggested keys. */
export function useSongKeys(songRef: SongRef): KnownKeys {
  const entry = useLibrary((library) => library.findListEntry(songRef))
  return {
    planned: entry ? getPlannedKey(entry) : null,
    last: useLibrary((library) => library.findSongHistory(songRef)?.lastKey ?? null),
    suggested: suggestKeyForSong(useVocalRange(), useSong(songRef))
  }
}
