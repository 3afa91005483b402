import { findRowAtOffset, type NameColumn, type NameTable } from './name-table'
import type { Term } from './query-terms'
import { findRareOffsets } from './rare-text'
import { getExactQuality, MatchQuality, type Spelling } from './spelling'
import { findTypoMatches } from './typos'

type QualityByRow = Map<number, MatchQuality>

const ASCENDING_QUALITIES = [
  MatchQuality.substring,
  MatchQuality.wordStart,
  MatchQuality.prefix,
  MatchQuality.whole
]

/** Scans once. When `limit` rows reach a quality, the rest is scanned only for better ones. */
function findExactRows(column: NameColumn, spelling: Spelling, limit: number): QualityByRow {
  const qualityByRow: QualityByRow = new Map()
  // Romaji has no words, so its only word start is the start of the name.
  const nameStartQuality =
    spelling.columnName === 'romaji' ? MatchQuality.wordStart : MatchQuality.prefix
  let start = 0
  for (const minQuality of ASCENDING_QUALITIES.filter(
    (quality) => quality >= spelling.minQuality
  )) {
    const before = minQuality >= nameStartQuality ? '\n' : ''
    const after = minQuality === MatchQuality.whole ? '\n' : ''
    const searchString = before + spelling.text + after
    let rowCount = [...qualityByRow.values()].filter((quality) => quality >= minQuality).length

    while (rowCount < limit) {
      const hit = column.text.indexOf(searchString, start + 1)
      if (hit === -1) return qualityByRow
      start = hit + before.length
      const quality = getExactQuality(column, spelling, start)
      if (quality < minQuality) continue

      const row = findRowAtOffset(column, start)
      const previousQuality = qualityByRow.get(row) ?? MatchQuality.none
      if (previousQuality < minQuality) rowCount++
      if (previousQuality < quality) qualityByRow.set(row, quality)
    }
  }
  return qualityByRow
}

/** Finds rows that match `term`, among them the best `limit`. */
export function findBestRows(table: NameTable, term: Term, limit: number): QualityByRow {
  const qualityByRow: QualityByRow = new Map()
  const addRow = (quality: MatchQuality, row: number): void => {
    if (quality > (qualityByRow.get(row) ?? MatchQuality.none)) qualityByRow.set(row, quality)
  }
  for (const spelling of term) {
    const column = table[spelling.columnName]
    if (spelling.typoAnchors.length > 0) {
      for (const { start, quality } of findTypoMatches(column, spelling, column.text, 0)) {
        addRow(quality, findRowAtOffset(column, start))
      }
      continue
    }
    const rareOffsets = findRareOffsets(column, spelling.text)
    if (rareOffsets === null) {
      findExactRows(column, spelling, limit).forEach(addRow)
      continue
    }
    rareOffsets.forEach((start) => {
      const quality = getExactQuality(column, spelling, start)
      if (quality !== MatchQuality.none) addRow(quality, findRowAtOffset(column, start))
    })
  }
  return qualityByRow
}

/** True if `term` allows no typo and occurs in few rows. */
export function isRareTerm(table: NameTable, term: Term): boolean {
  return term.every(
    ({ columnName, text, typoAnchors }) =>
      typoAnchors.length === 0 && findRareOffsets(table[columnName], text) !== null
  )
}

/** The quality of the best match of `term` in one row. */
export function getRowQuality(table: NameTable, row: number, term: Term): number {
  let bestQuality: number = MatchQuality.none
  for (const spelling of term) {
    const column = table[spelling.columnName]
    const rowOffset = column.rowOffsets[row] as number
    const rowText = column.text.slice(rowOffset, column.rowOffsets[row + 1])
    let hit = rowText.indexOf(spelling.text)
    for (; hit !== -1; hit = rowText.indexOf(spelling.text, hit + 1)) {
      bestQuality = Math.max(bestQuality, getExactQuality(column, spelling, rowOffset + hit))
    }
    if (spelling.typoAnchors.length === 0) continue
    for (const { quality } of findTypoMatches(column, spelling, rowText, rowOffset)) {
      bestQuality = Math.max(bestQuality, quality)
    }
  }
  return bestQuality
}
