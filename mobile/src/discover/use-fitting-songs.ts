import { listFittingSongs, type CatalogSong, type FitFilter, type FitIndex } from '@keyhako/core'
import { useMemo, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useCatalogSongs } from '../common/use-catalog-songs'
import { useFocusedValue } from '../common/use-focused-value'
import { useLibrary } from '../data/hooks'
import { getFitIndex } from './indexes'

const PAGE_SIZE = 50

interface FittingSongs {
  index: FitIndex
  songs: CatalogSong[]
  loadNextPage(): void
}

/** The pages of Fits you loaded so far. They are not recomputed while the screen is unfocused. */
export function useFittingSongs(filter: FitFilter): FittingSongs {
  const index = getFitIndex(useFocusedValue(useCatalogSongs()))
  const snapshot = useFocusedValue(
    useLibrary(
      useShallow((library) => ({
        library,
        voice: library.getVocalRange(),
        histories: library.listSongHistories()
      }))
    )
  )
  const [paging, setPaging] = useState({ filter, limit: PAGE_SIZE })
  const limit = paging.filter === filter ? paging.limit : PAGE_SIZE
  const songs = useMemo(
    () => listFittingSongs(index, snapshot.library, filter, limit),
    [index, snapshot, filter, limit]
  )

  function loadNextPage(): void {
    if (songs.length === limit) setPaging({ filter, limit: limit + PAGE_SIZE })
  }
  return { index, songs, loadNextPage }
}
