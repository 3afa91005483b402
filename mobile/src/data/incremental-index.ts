import type { Song } from '@keyhako/core'

/** Indexing this many songs takes a few milliseconds without a JIT. */
const SONGS_PER_SLICE = 250

/** An index that follows a list of songs. Songs added at the end of the list cause no rebuild. */
export interface IncrementalIndex<Index> {
  /** Indexes one slice of the remaining songs. Returns false if none remained. */
  indexNextSlice(): boolean
  /** Indexes all the remaining songs first, so the result is never stale. */
  getIndex(): Index
}

/** `listSongs` must return the same array until its songs change. */
export function createIncrementalIndex<Item extends Song, Index extends { songs: readonly Item[] }>(
  listSongs: () => readonly Item[],
  createIndex: (songs: readonly Item[]) => Index,
  appendSongs: (index: Index, songs: readonly Item[]) => void
): IncrementalIndex<Index> {
  let songs: readonly Item[] = []
  let index = createIndex(songs)

  function indexSongs(maxCount: number): boolean {
    if (songs !== listSongs()) {
      songs = listSongs()
      if (index.songs.some((song, row) => song !== songs[row])) index = createIndex([])
    }
    const indexedCount = index.songs.length
    if (indexedCount === songs.length) return false
    appendSongs(index, songs.slice(indexedCount, indexedCount + maxCount))
    return true
  }

  return {
    indexNextSlice: () => indexSongs(SONGS_PER_SLICE),
    getIndex() {
      indexSongs(Infinity)
      return index
    }
  }
}
