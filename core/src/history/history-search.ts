import type { CatalogSong, Performance } from '../contract'
import { findSong, type Library, type Song } from '../library'
import { createSongSearch, foldText } from '../search'
import type { PerformanceFilter } from './moods'

/**
 * Indexes the songs sung and their memos. The filter for a query accepts every performance of a
 * song that song search finds, and each one whose memo holds all the query's words.
 */
export function createHistorySearch(
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>
): (query: string) => PerformanceFilter {
  const performancesBySong = new Map<Song, readonly Performance[]>()
  for (const { songRef, performances } of library.listSongHistories()) {
    const song = findSong(library, catalogSongsById, songRef)
    if (song) performancesBySong.set(song, performances)
  }
  const searchSongs = createSongSearch(Array.from(performancesBySong.keys()))
  const searchMemos = createMemoSearch(library.listPerformances())

  return (query) => {
    const matches = new Set(searchMemos(query))
    for (const song of searchSongs(query, performancesBySong.size)) {
      performancesBySong.get(song)?.forEach((performance) => matches.add(performance))
    }
    return (performance) => matches.has(performance)
  }
}

function createMemoSearch(performances: readonly Performance[]): (query: string) => Performance[] {
  const memos = performances
    .filter((performance) => performance.memo !== null)
    .map((performance) => ({ performance, text: foldText(performance.memo ?? '') }))
  return (query) =>
    foldText(query)
      .split(' ')
      .reduce((matches, word) => matches.filter(({ text }) => text.includes(word)), memos)
      .map(({ performance }) => performance)
}
