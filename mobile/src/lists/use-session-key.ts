import { findSessionKey, type DisplayedKey, type SetlistItem, type SongRef } from '@keyhako/core'
import { useShallow } from 'zustand/react/shallow'
import { useLibrary, useSong } from '../data/hooks'

/** `item` is the song's row in today's setlist, if it has one. */
export function useSessionKey(
  songRef: SongRef,
  item: SetlistItem | undefined
): DisplayedKey | null {
  const song = useSong(songRef)
  return useLibrary(useShallow((library) => findSessionKey(library, songRef, song, item)))
}
