import { findSong, foldText, type CatalogSong, type Library, type Performance } from '@keyhako/core'

// The same work as the app's, each written in the most direct way.

export function sortWithComparator(library: Library, field: 'score' | 'rating'): Performance[] {
  return [...library.listPerformances()].sort(
    (first, second) => (second[field] ?? -1) - (first[field] ?? -1)
  )
}

export function filterByResolvedTag(library: Library, tagId: string): Performance[] {
  return library
    .listPerformances()
    .filter(({ tagIds }) => tagIds.some((id) => library.resolveTag(id)?.id === tagId))
}

export function filterByFoldedText(
  library: Library,
  songsById: ReadonlyMap<string, CatalogSong>,
  query: string
): Performance[] {
  const foldedQuery = foldText(query)
  return library.listPerformances().filter(({ songRef, memo }) => {
    const song = findSong(library, songsById, songRef)
    return [song?.title, song?.artist, memo].some(
      (text) => text && foldText(text).includes(foldedQuery)
    )
  })
}

export function groupSongsByTag(library: Library): Map<string, Set<string>> {
  const songIdsByTagId = new Map(library.listTags().map((tag) => [tag.id, new Set<string>()]))
  for (const { tagIds, songRef } of library.listPerformances()) {
    for (const tagId of tagIds)
      songIdsByTagId.get(library.resolveTag(tagId)?.id ?? '')?.add(songRef.id)
  }
  return songIdsByTagId
}

export function summarizeInOneLoop(library: Library): object {
  const songIds = new Set<string>()
  const signatureSongIds = new Set<string>()
  const totalsByMonth = new Map<string, { sum: number; count: number }>()
  for (const { songRef, rating, score, machine, sungAt } of library.listPerformances()) {
    songIds.add(songRef.id)
    if (rating === 5) signatureSongIds.add(songRef.id)
    if (score === null) continue
    const date = new Date(sungAt)
    const key = `${machine}/${date.getFullYear()}/${date.getMonth()}`
    const { sum, count } = totalsByMonth.get(key) ?? { sum: 0, count: 0 }
    totalsByMonth.set(key, { sum: sum + score, count: count + 1 })
  }
  return { songIds, signatureSongIds, totalsByMonth }
}
