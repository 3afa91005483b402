import {
  findBestRows,
  findNextRow,
  getRowQuality,
  MatchQuality,
  type NameColumn
} from './name-column'
import type { SongIndex } from './song-index'

export interface ScoredRow {
  songRow: number
  score: number
}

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

/** Scores at least the best `limit` songs whose title or artist contains the whole phrase. */
export function scorePhraseMatches(index: SongIndex, phrase: RegExp, limit: number): ScoredRow[] {
  const titleMatches = findBestRows(index.titles, phrase, limit).map(({ row, quality }) => ({
    songRow: row,
    score: TITLE_SCORES[quality]
  }))
  const betterMatches = titleMatches.filter(
    ({ score }) => score > ARTIST_SCORES[MatchQuality.whole]
  )
  if (betterMatches.length >= limit) return betterMatches

  const artistMatches = findBestRows(index.artists, phrase, limit).flatMap(({ row, quality }) =>
    (index.songRowsByArtistRow[row] ?? [])
      .slice(0, limit)
      .map((songRow) => ({ songRow, score: ARTIST_SCORES[quality] }))
  )
  return [...titleMatches, ...artistMatches]
}

function findAllRows(column: NameColumn, regex: RegExp): number[] {
  const rows: number[] = []
  for (
    let row = findNextRow(column, regex, 0);
    row !== -1;
    row = findNextRow(column, regex, row + 1)
  ) {
    rows.push(row)
  }
  return rows
}

/** The sum of each word's best quality in the title or artist, or 0 if a word is in neither. */
function scoreWords(index: SongIndex, songRow: number, words: RegExp[]): number {
  const artistRow = index.artistRowBySongRow[songRow] as number
  let score = 0
  for (const word of words) {
    const quality = Math.max(
      getRowQuality(index.titles, songRow, word),
      getRowQuality(index.artists, artistRow, word)
    )
    if (quality === MatchQuality.none) return 0
    score += quality
  }
  return score
}

/** Scores the songs that `candidateRegex` finds and that contain every word, in any order. */
export function scoreWordMatches(
  index: SongIndex,
  candidateRegex: RegExp,
  words: RegExp[]
): ScoredRow[] {
  const candidateRows = [
    ...findAllRows(index.titles, candidateRegex),
    ...findAllRows(index.artists, candidateRegex).flatMap(
      (row) => index.songRowsByArtistRow[row] ?? []
    )
  ]
  return candidateRows
    .map((songRow) => ({ songRow, score: scoreWords(index, songRow, words) }))
    .filter(({ score }) => score > 0)
}
