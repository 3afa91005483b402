import { MAX_LENGTH } from '../contract'
import { foldText } from './fold-text'
import { createExactPattern, createTypoPattern } from './query-pattern'
import { scorePhraseMatches, scoreWordMatches, type ScoredRow } from './score-songs'
import { createSongIndex, type SearchableSong, type SongIndex } from './song-index'

const MAX_QUERY_LENGTH = MAX_LENGTH.title + MAX_LENGTH.artist

function rankSongs<Song extends SearchableSong>(
  indexes: readonly SongIndex<Song>[],
  scoreIndex: (index: SongIndex) => ScoredRow[]
): Song[] {
  return indexes
    .flatMap((index) =>
      scoreIndex(index)
        .sort((first, second) => first.songRow - second.songRow)
        .map(({ songRow, score }) => ({ song: index.songs[songRow] as Song, score }))
    )
    .sort((first, second) => second.score - first.score)
    .map(({ song }) => song)
}

function findSongs<Song extends SearchableSong>(
  indexes: readonly SongIndex<Song>[],
  words: string[],
  createPattern: (term: string) => string,
  limit: number
): Song[] {
  const songsById = new Map<string, Song>()
  const addSongs = (scoreIndex: (index: SongIndex) => ScoredRow[]): void => {
    for (const song of rankSongs(indexes, scoreIndex)) {
      if (songsById.size >= limit) return
      if (!songsById.has(song.id)) songsById.set(song.id, song)
    }
  }

  const phrase = new RegExp(createPattern(words.join('')), 'g')
  addSongs((index) => scorePhraseMatches(index, phrase, limit))
  if (words.length > 1 && songsById.size < limit) {
    const regexes = [...words]
      .sort((first, second) => first.length - second.length)
      .map((word) => new RegExp(createPattern(word), 'g'))
    addSongs((index) => scoreWordMatches(index, regexes.at(-1) as RegExp, regexes))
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
  const songs = findSongs(indexes, words, createExactPattern, limit)
  return songs.length > 0 ? songs : findSongs(indexes, words, createTypoPattern, limit)
}

export function createSongSearch<Song extends SearchableSong>(
  songs: readonly Song[]
): (query: string, limit: number) => Song[] {
  const indexes = [createSongIndex(songs)]
  return (query, limit) => searchSongs(indexes, query, limit)
}
