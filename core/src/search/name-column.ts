import { foldText } from './fold-text'

/**
 * Folded titles or artists in one string, so that a regex searches them all in native code. A row
 * holds a name and its reading, and a line break stands before and after each.
 */
export interface NameColumn {
  text: string
  /** The offset of each row's first line break, then that of the final line break. */
  rowOffsets: number[]
}

/** How a term matches a name. A greater value is a better match. */
export const MatchQuality = { none: 0, substring: 1, wordStart: 2, prefix: 3, whole: 4 } as const
export type MatchQuality = (typeof MatchQuality)[keyof typeof MatchQuality]

/** The text around a term that each quality requires, weakest first. */
const QUALITY_CONTEXTS = [
  { quality: MatchQuality.substring, before: '', after: '' },
  { quality: MatchQuality.wordStart, before: '[ \\n]', after: '' },
  { quality: MatchQuality.prefix, before: '\\n(?:the )?', after: '' },
  { quality: MatchQuality.whole, before: '\\n(?:the )?', after: '\\n' }
]

export function createRow(name: string, reading?: string | null): string {
  const foldedName = foldText(name)
  const foldedReading = reading ? foldText(reading) : foldedName
  return foldedReading === foldedName ? `\n${foldedName}` : `\n${foldedName}\n${foldedReading}`
}

export function createNameColumn(rows: string[]): NameColumn {
  let offset = 0
  return {
    text: `${rows.join('')}\n`,
    rowOffsets: [0, ...rows.map((row) => (offset += row.length))]
  }
}

function findRowAtOffset({ rowOffsets }: NameColumn, offset: number): number {
  let low = 0
  let high = rowOffsets.length - 1
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if ((rowOffsets[middle] as number) <= offset) low = middle
    else high = middle
  }
  return low
}

/** The first row from `startRow` on that the global `regex` matches, or -1. */
export function findNextRow(column: NameColumn, regex: RegExp, startRow: number): number {
  regex.lastIndex = column.rowOffsets[startRow] ?? column.text.length
  const match = regex.exec(column.text)
  return match ? findRowAtOffset(column, match.index) : -1
}

function getMatchQuality(rowText: string, start: number, matchedText: string): MatchQuality {
  const previous = rowText.charAt(start - 1)
  if (previous === '\n' || rowText.endsWith('\nthe ', start)) {
    return rowText[start + matchedText.length] === '\n' ? MatchQuality.whole : MatchQuality.prefix
  }
  if (previous === ' ') return MatchQuality.wordStart
  // "lemon" in "little monster" is a coincidence.
  const isInsideLatinWord = previous >= 'a' && previous <= 'z'
  return isInsideLatinWord && /^[a-z]+ /.test(matchedText)
    ? MatchQuality.none
    : MatchQuality.substring
}

/** The quality of the best match of the global `regex` in a row. */
export function getRowQuality(column: NameColumn, row: number, regex: RegExp): MatchQuality {
  const rowText = column.text.slice(column.rowOffsets[row], (column.rowOffsets[row + 1] ?? 0) + 1)
  let bestQuality: MatchQuality = MatchQuality.none
  regex.lastIndex = 0
  for (let match = regex.exec(rowText); match; match = regex.exec(rowText)) {
    const quality = getMatchQuality(rowText, match.index, match[0])
    if (quality > bestQuality) bestQuality = quality
    regex.lastIndex = match.index + 1
  }
  return bestQuality
}

export interface RowMatch {
  row: number
  quality: MatchQuality
}

/**
 * Finds rows that include the best `limit` matches of `regex`, in one pass. Once `limit` rows
 * reach a quality, the rest of the column is scanned only for better ones.
 */
export function findBestRows(column: NameColumn, regex: RegExp, limit: number): RowMatch[] {
  const matches: RowMatch[] = []
  let row = -1
  for (const { quality: minQuality, before, after } of QUALITY_CONTEXTS) {
    const scanRegex = before ? new RegExp(`${before}(?:${regex.source})${after}`, 'g') : regex
    let matchCount = matches.filter(({ quality }) => quality >= minQuality).length
    while (matchCount < limit) {
      row = findNextRow(column, scanRegex, row + 1)
      if (row === -1) return matches
      const quality = getRowQuality(column, row, regex)
      if (quality < minQuality) continue
      matches.push({ row, quality })
      matchCount++
    }
  }
  return matches
}
