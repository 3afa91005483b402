import { findBestRows, getRowQuality, isRareTerm } from './find-rows'
import type { Term, WordTerms } from './query-terms'
import type { SongIndex } from './song-index'
import { MatchQuality } from './spelling'

/** Song rows by score, where a greater score is better. A row can have several scores. */
export type RowsByScore = Map<number, number[]>

const TITLE_SCORES: Record<MatchQuality, number> = {
  [MatchQuality.whole]: 8,
  [MatchQuality.prefix]: 7,
  [MatchQuality.wordStart]: 4,
  [MatchQuality.substring]: 2,
  [MatchQuality.none]: 0
}

const ARTIST_SCORES: Record<MatchQuality, number> = {
  [MatchQuality.whole]: 6,
  [MatchQuality.prefix]: 5,
  [MatchQuality.wordStart]: 3,
  [MatchQuality.substring]: 1,
  [MatchQuality.none]: 0
}

function addRows(rowsByScore: RowsByScore, score: number, songRows: number[]): void {
  const sameScoreRows = rowsByScore.get(score)
  if (sameScoreRows) sameScoreRows.push(...songRows)
  else rowsByScore.set(score, songRows)
}

/** Scores at least the best `limit` songs whose title or artist contains the whole phrase. */
export function scorePhraseMatches(index: SongIndex, phrase: Term, limit: number): RowsByScore {
  const rowsByScore: RowsByScore = new Map()
  findBestRows(index.titles, phrase, limit).forEach((quality, songRow) => {
    addRows(rowsByScore, TITLE_SCORES[quality], [songRow])
  })
  findBestRows(index.artists, phrase, limit).forEach((quality, artistRow) => {
    const songRows = index.songRowsByArtistRow[artistRow] ?? []
    addRows(rowsByScore, ARTIST_SCORES[quality], songRows.slice(0, limit))
  })
  return rowsByScore
}

/** Finds every song whose title or artist matches `term`, with the better of the two qualities. */
function findAllSongRows(index: SongIndex, term: Term): Map<number, number> {
  const qualityBySongRow = findBestRows(index.titles, term, Infinity)
  findBestRows(index.artists, term, Infinity).forEach((quality, artistRow) => {
    for (const songRow of index.songRowsByArtistRow[artistRow] ?? []) {
      if (quality > (qualityBySongRow.get(songRow) ?? MatchQuality.none))
        qualityBySongRow.set(songRow, quality)
    }
  })
  return qualityBySongRow
}

function getSongQuality(index: SongIndex, songRow: number, term: Term): number {
  const artistRow = index.artistRowBySongRow[songRow] as number
  return Math.max(
    getRowQuality(index.titles, songRow, term),
    getRowQuality(index.artists, artistRow, term)
  )
}

/** Scores the songs that have the words in their title or artist, by the sum of the qualities. */
export function scoreWordMatches(index: SongIndex, words: WordTerms): RowsByScore {
  // Only the songs that have the selecting word are checked for the others.
  const selectingTerm =
    words.required.find(
      (term) => isRareTerm(index.titles, term) && isRareTerm(index.artists, term)
    ) ?? words.required[0]
  const otherTerms = words.required.filter((term) => term !== selectingTerm)

  const rowsByScore: RowsByScore = new Map()
  findAllSongRows(index, selectingTerm).forEach((selectingQuality, songRow) => {
    let score = selectingQuality
    for (const term of otherTerms) {
      const quality = getSongQuality(index, songRow, term)
      if (quality === MatchQuality.none) return
      score += quality
    }
    for (const term of words.optional) score += getSongQuality(index, songRow, term)
    addRows(rowsByScore, score, [songRow])
  })
  return rowsByScore
}
