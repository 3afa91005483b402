import {
  MAX_EXCLUDED_SONGS,
  MAX_SUGGESTION_PERFORMANCES,
  type CatalogSong,
  type Language,
  type Performance,
  type SuggestionRequest
} from '../contract'
import { findSong, type Library } from '../library'
import { compareStrings } from '../text'

/** Everything that an AI refresh sends. Memos, scores and dates are not part of it. */
export function buildSuggestionRequest(
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>,
  { timeZone, language }: { timeZone: string; language: Language }
): SuggestionRequest {
  return {
    performances: summarizeBestPerformances(library, catalogSongsById),
    range: library.getVocalRange(),
    timeZone,
    language,
    ...listExcludedSongs(library)
  }
}

function summarizeBestPerformances(
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>
): SuggestionRequest['performances'] {
  return library
    .listSongHistories()
    .flatMap(({ songRef, bestPerformance }) => {
      const song = findSong(library, catalogSongsById, songRef)
      return song ? { song, performance: bestPerformance } : []
    })
    .sort((first, second) => compareBestFirst(first.performance, second.performance))
    .slice(0, MAX_SUGGESTION_PERFORMANCES)
    .map(({ song: { title, artist }, performance: { rating, tagIds } }) => ({
      title,
      artist,
      rating,
      tags: library.resolveTags(tagIds).map((tag) => tag.name)
    }))
}

function compareBestFirst(first: Performance, second: Performance): number {
  return (
    (second.rating ?? 0) - (first.rating ?? 0) ||
    (second.score ?? -1) - (first.score ?? -1) ||
    compareStrings(second.sungAt, first.sungAt)
  )
}

/** The songs in My List and History. Past the size limit, those sung longest ago are left out. */
function listExcludedSongs(
  library: Library
): Pick<SuggestionRequest, 'excludedCatalogIds' | 'excludedCustomSongs'> {
  const songIds = { catalog: new Set<string>(), custom: new Set<string>() }
  for (const { songRef } of [...library.listEntries(), ...library.listSongHistories()]) {
    const { kind, id } = library.resolveSongRef(songRef)
    if (songIds[kind].size < MAX_EXCLUDED_SONGS) songIds[kind].add(id)
  }
  return {
    excludedCatalogIds: Array.from(songIds.catalog),
    excludedCustomSongs: library
      .listCustomSongs()
      .filter((song) => songIds.custom.has(song.id))
      .map(({ title, artist }) => ({ title, artist }))
  }
}
