import { MAX_LENGTH } from '../contract'
import { foldText } from './fold-text'
import { createTerm, createWordTerms, type Tolerance } from './query-terms'
import { scorePhraseMatches, scoreWordMatches, type RowsByScore } from './score-songs'
import { createSongIndex, type SearchableSong, type SongIndex } from './song-index'

/** In code units, of which a code point takes up to two. No song matches a longer query. */
const MAX_QUERY_LENGTH = 2 * (MAX_LENGTH.title + MAX_LENGTH.artist)

const JAPANESE_PATTERN = /[ぁ-ゖ一-鿿]/
/** Splits at kanji too: half-converted 水平せん is partly the title and partly its reading. */
const JAPANESE_WORD_PATTERN = /[一-鿿々]+|[^一-鿿々 ]+/g

/** Orders songs by score, then index, then row, and includes at least the best `limit`. */
function rankSongs<Song extends SearchableSong>(
  indexes: readonly SongIndex<Song>[],
  scoreIndex: (index: SongIndex) => RowsByScore,
  limit: number
): Song[] {
  return indexes
    .flatMap((index) =>
      Array.from(scoreIndex(index), ([score, songRows]) => ({ index, score, songRows }))
    )
    .sort((first, second) => second.score - first.score)
    .flatMap(({ index, songRows }) => {
      // A typed array sorts in native code, with no comparator to interpret.
      const firstRows = new Uint32Array(songRows).sort().subarray(0, limit)
      return Array.from(firstRows, (songRow) => index.songs[songRow] as Song)
    })
}

/** Finds the songs that have `words` as one phrase, then those that have them in any order. */
function findSongs<Song extends SearchableSong>(
  indexes: readonly SongIndex<Song>[],
  words: string[],
  tolerance: Tolerance,
  limit: number
): Song[] {
  const songsById = new Map<string, Song>()
  const addSongs = (scoreIndex: (index: SongIndex) => RowsByScore): void => {
    for (const song of rankSongs(indexes, scoreIndex, limit)) {
      if (songsById.size >= limit) return
      if (!songsById.has(song.id)) songsById.set(song.id, song)
    }
  }

  const phrase = createTerm(words.join(''), tolerance)
  addSongs((index) => scorePhraseMatches(index, phrase, limit))
  if (words.length > 1 && songsById.size < limit) {
    const wordTerms = createWordTerms(words, tolerance)
    addSongs((index) => scoreWordMatches(index, wordTerms))
  }
  return [...songsById.values()]
}

/**
 * Returns the best `limit` songs for `query`, and none for a blank query. Among equal matches,
 * earlier indexes come first. A song id that is in several indexes appears once.
 */
export function searchSongs<Song extends SearchableSong>(
  indexes: readonly SongIndex<Song>[],
  query: string,
  limit: number
): Song[] {
  const foldedQuery = query.length > MAX_QUERY_LENGTH ? '' : foldText(query)
  if (foldedQuery === '') return []

  const words = foldedQuery.split(' ')
  let songs = findSongs(indexes, words, 'exact', limit)
  if (songs.length === 0 && JAPANESE_PATTERN.test(foldedQuery)) {
    songs = findSongs(indexes, foldedQuery.match(JAPANESE_WORD_PATTERN) ?? [], 'bySound', limit)
  }
  return songs.length > 0 ? songs : findSongs(indexes, words, 'typo', limit)
}

export function createSongSearch<Song extends SearchableSong>(
  songs: readonly Song[]
): (query: string, limit: number) => Song[] {
  const indexes = [createSongIndex(songs)]
  return (query, limit) => searchSongs(indexes, query, limit)
}
