import type { CatalogSong } from '@keyhako/core'
import MiniSearch, { type Query } from 'minisearch'
import { toKana } from 'wanakana'
import { foldText } from '../../core/src/search/fold-text'

/**
 * MiniSearch set up for the same job: the same fields and text folding, prefix search, romaji
 * converted to kana, and a second search with one edit only when the first finds nothing. It does
 * not index the inside of words, which would cost it more time.
 */
export function createMiniSearch(
  songs: CatalogSong[]
): (query: string, limit: number) => CatalogSong[] {
  const songsById = new Map(songs.map((song) => [song.id, song]))
  const miniSearch = new MiniSearch<CatalogSong>({
    fields: ['title', 'artist', 'titleReading', 'artistReading'],
    tokenize: (text) => foldText(text).split(' '),
    processTerm: (term) => term,
    searchOptions: { prefix: true, combineWith: 'AND', boost: { title: 2, titleReading: 2 } }
  })
  miniSearch.addAll(songs)

  return (text, limit) => {
    const kana = toKana(text).replace(/[a-z]+$/, '')
    const isRomaji = kana !== '' && kana !== text && !/[a-z]/.test(kana)
    const query: Query = isRomaji
      ? {
          combineWith: 'OR',
          queries: [text, kana].map((spelling) => ({ combineWith: 'AND', queries: [spelling] }))
        }
      : text
    const exactResults = miniSearch.search(query)
    const results =
      exactResults.length > 0
        ? exactResults
        : miniSearch.search(query, { fuzzy: (term) => term.length >= 4 && 1 })
    return results.slice(0, limit).map(({ id }) => songsById.get(id) as CatalogSong)
  }
}
