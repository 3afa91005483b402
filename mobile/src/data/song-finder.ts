import {
  POPULAR_LIST_SIZE,
  appendSongs,
  appendTitles,
  createSongIndex,
  createTitleIndex,
  listSongsByPopularity,
  matchSong,
  searchSongs,
  type CatalogSong,
  type CustomSong,
  type PopularEntry,
  type Song,
  type SongRef
} from '@keyhako/core'
import memoizeOne from 'memoize-one'
import type { Clock, Unsubscribe } from '../app/services'
import type { CatalogStore } from './catalog/catalog-store'
import type { PopularStore } from './catalog/popular-store'
import { createIncrementalIndex } from './incremental-index'
import type { LibraryStore } from './library-store'

type SongsById = ReadonlyMap<string, CatalogSong>
type RowsWithSong = readonly { songRef: SongRef }[]

/** Lets the screen finish rendering a launch or a save. */
const INDEXING_DELAY_MS = 300

/** Lookups over the current songs. A lookup first completes any index that it needs. */
export interface SongFinder {
  /** The songs still in the catalogue, best known first. */
  listCatalogSongs(): readonly CatalogSong[]
  /** Searches custom and catalogue songs. Among equal matches the singer's own come first. */
  searchSongs(query: string, limit: number): Song[]
  /** Builds the search indexes in slices, now and after each change, so that no keystroke has to. */
  startIndexing(): Unsubscribe
  /** The one catalogue song with this title and artist, or null. */
  matchCatalogSong(title: string, artist: string): CatalogSong | null
  /** Builds one slice of the index behind `matchCatalogSong`. Returns false if none remained. */
  indexNextTitleSlice(): boolean
}

export function createSongFinder(
  libraryStore: LibraryStore,
  catalog: CatalogStore,
  popular: PopularStore,
  clock: Clock
): SongFinder {
  const getSongsById = (): SongsById => catalog.state.getState().songsById
  const getRankedSongs = memoizeOne(rankCatalogSongs)
  const getOwnSongs = memoizeOne(selectOwnSongs)
  const getBestKnownSongs = memoizeOne(selectBestKnownSongs)
  const getLiveSongs = memoizeOne(selectLiveSongs)

  function listCatalogSongs(): readonly CatalogSong[] {
    return getRankedSongs(getSongsById(), joinSongIds(popular.state.getState().list?.entries))
  }

  function listOwnSongs(): readonly Song[] {
    const { library } = libraryStore.state.getState()
    return getOwnSongs(
      getSongsById(),
      library.listCustomSongs(),
      library.listSongHistories(),
      library.listEntries()
    )
  }

  // Earlier indexes win ties. The large one is in order of arrival, so that a save, a new ranking
  // or another page of songs does not rebuild it.
  const searchIndexes = [
    listOwnSongs,
    () => getBestKnownSongs(listCatalogSongs()),
    () => getLiveSongs(getSongsById())
  ].map((listSongs) => createIncrementalIndex(listSongs, createSongIndex<Song>, appendSongs))
  const titleIndex = createIncrementalIndex(
    listCatalogSongs,
    createTitleIndex<CatalogSong>,
    appendTitles
  )

  function startIndexing(): Unsubscribe {
    let cancelTimer = clock.startTimer(INDEXING_DELAY_MS, indexNextSlice)

    function indexNextSlice(): void {
      if (searchIndexes.some((index) => index.indexNextSlice())) {
        cancelTimer = clock.startTimer(0, indexNextSlice)
      }
    }

    function restartTimer(): void {
      cancelTimer()
      cancelTimer = clock.startTimer(INDEXING_DELAY_MS, indexNextSlice)
    }

    const unsubscribeFunctions = [libraryStore, catalog, popular].map(({ state }) =>
      state.subscribe(restartTimer)
    )
    return () => {
      cancelTimer()
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    }
  }

  return {
    listCatalogSongs,
    searchSongs(query, limit) {
      const indexes = query.trim() === '' ? [] : searchIndexes.map((index) => index.getIndex())
      return searchSongs(indexes, query, limit)
    },
    startIndexing,
    matchCatalogSong: (title, artist) => matchSong(titleIndex.getIndex(), title, artist),
    indexNextTitleSlice: titleIndex.indexNextSlice
  }
}

/** A string compares by value, so downloading the same ranking again rebuilds no index. */
function joinSongIds(entries: readonly PopularEntry[] = []): string {
  return entries.map((entry) => entry.catalogSongId).join('\n')
}

function rankCatalogSongs(songsById: SongsById, joinedPopularIds: string): CatalogSong[] {
  return listSongsByPopularity(songsById, joinedPopularIds.split('\n'))
}

function selectBestKnownSongs(rankedSongs: readonly CatalogSong[]): CatalogSong[] {
  return rankedSongs.filter((song, index) => index < POPULAR_LIST_SIZE || song.rangeProbe)
}

function selectLiveSongs(songsById: SongsById): CatalogSong[] {
  return Array.from(songsById.values()).filter((song) => !song.deleted)
}

function selectOwnSongs(
  songsById: SongsById,
  customSongs: readonly CustomSong[],
  histories: RowsWithSong,
  entries: RowsWithSong
): Song[] {
  const songIds = new Set([...histories, ...entries].map((row) => row.songRef.id))
  const catalogSongs = Array.from(songIds).flatMap((id) => songsById.get(id) ?? [])
  return [...catalogSongs.filter((song) => !song.deleted), ...customSongs]
}
