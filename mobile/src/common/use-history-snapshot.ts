import type { CatalogSong, Library, MoodTag, Performance, SongHistory } from '@keyhako/core'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useAppData, useLibrary } from '../data/hooks'
import { useFocusedValue } from './use-focused-value'

export interface HistorySnapshot {
  library: Library
  performances: readonly Performance[]
  histories: readonly SongHistory[]
  tags: readonly MoodTag[]
  catalogSongsById: ReadonlyMap<string, CatalogSong>
}

/** A new object whenever the history, its tags or its songs change while the screen is focused. */
export function useHistorySnapshot(): HistorySnapshot {
  const catalogSongsById = useStore(useAppData().catalog.state, (state) => state.songsById)
  const snapshot = useLibrary(
    useShallow((library) => ({
      library,
      performances: library.listPerformances(),
      histories: library.listSongHistories(),
      tags: library.listTags(),
      customSongs: library.listCustomSongs(),
      catalogSongsById
    }))
  )
  return useFocusedValue(snapshot)
}
