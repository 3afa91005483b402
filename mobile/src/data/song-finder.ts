import {
  createSongIndex,
  createSongMatcher,
  listSongsByPopularity,
  searchSongs,
  type CatalogSong,
  type CustomSong,
  type PopularEntry,
  type Song,
  type SongIndex,
  type SongRef
} from '@keyhako/core'
import memoizeOne from 'memoize-one'
import type { CatalogStore } from './catalog/catalog-store'
import type { PopularStore } from './catalog/popular-store'
import type { LibraryStore } from './library-store'

type SongsById = ReadonlyMap<string, CatalogSong>
type RowsWithSong = readonly { songRef: SongRef }[]

/** Lookups over the current songs. Each index is built on first use, and again when its songs change. */
export interface SongFinder {
  /** The songs still in the catalogue, best known first. */
  listCatalogSongs(): readonly CatalogSong[]
  /** Builds the search indexes, so that the first keystroke does not have to. */
  prepareSearch(): void
  /** Searches custom and catalogue songs. Among equal matches the singer's own come first. */
  searchSongs(query: string, limit: number): Song[]
  /** The one catalogue song with this title and artist, or null. */
  matchCatalogSong(title: string, artist: string): CatalogSong | null
}

export function createSongFinder(
  libraryStore: LibraryStore,
  catalog: CatalogStore,
  popular: PopularStore
): SongFinder {
  const getRankedSongs = memoizeOne(rankCatalogSongs)
  const getOwnIndex = memoizeOne(indexOwnSongs)
  const getCatalogIndex = memoizeOne(createSongIndex<Song>)
  const getMatcher = memoizeOne(createSongMatcher<CatalogSong>)

  function listCatalogSongs(): readonly CatalogSong[] {
    return getRankedSongs(
      catalog.state.getState().songsById,
      joinSongIds(popular.state.getState().list?.entries)
    )
  }

  function getIndexes(): SongIndex<Song>[] {
    const { library } = libraryStore.state.getState()
    const { songsById } = catalog.state.getState()
    return [
      getOwnIndex(
        songsById,
        library.listCustomSongs(),
        library.listSongHistories(),
        library.listEntries()
      ),
      getCatalogIndex(listCatalogSongs())
    ]
  }

  return {
    listCatalogSongs,
    prepareSearch: () => void getIndexes(),
    searchSongs: (query, limit) => searchSongs(getIndexes(), query, limit),
    matchCatalogSong: (title, artist) => getMatcher(listCatalogSongs())(title, artist)
  }
}

/** A string compares by value, so downloading the same ranking again rebuilds no index. */
function joinSongIds(entries: readonly PopularEntry[] = []): string {
  return entries.map((entry) => entry.catalogSongId).join('\n')
}

function rankCatalogSongs(songsById: SongsById, joinedPopularIds: string): CatalogSong[] {
  return listSongsByPopularity(songsById, joinedPopularIds.split('\n'))
}

function indexOwnSongs(
  songsById: SongsById,
  customSongs: readonly CustomSong[],
  histories: RowsWithSong,
  entries: RowsWithSong
): SongIndex<Song> {
  const songIds = new Set([...histories, ...entries].map((row) => row.songRef.id))
  const catalogSongs = Array.from(songIds).flatMap((id) => songsById.get(id) ?? [])
  return createSongIndex<Song>([...catalogSongs.filter((song) => !song.deleted), ...customSongs])
}
