export type CellProblemCode =
  | 'unreadable'
  | 'outOfRange'
  | 'tooManyDecimals'
  | 'tooLong'
  | 'tooManyTags'
  | 'nonexistentDate'
  | 'missingYear'
  | 'ambiguousDate'

export type ParsedCell<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: CellProblemCode }

const NON_ASCII = /[^ -~]/
const DASHES = /[‐-―−]|ー(?=\d)|^ー+$/g
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\ufeff]|\ufe0e|\ufe0f/g
const PLACEHOLDER = /^([-‐-―−ー－]*|#?n\/a|n\.a\.|なし|無し)$/i
const VALUE_PLACEHOLDER =
  /^(\?|na|nan|null|none|unknown|tbd|unrated|不明|未(定|採点|評価|設定|入力)?)$/

/** What a spreadsheet saves for a failed formula, such as the artist "=LOVE". */
export const SPREADSHEET_ERROR = /^#(NAME\?|(ERROR|REF|VALUE)!)$/

/** Folds case, width, spacing and dashes, so that each value parser needs one spelling. */
export function normalizeCell(cell: string): string {
  const text = NON_ASCII.test(cell)
    ? cell.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(DASHES, '-')
    : cell
  return text.replace(/\s+/g, ' ').trim().toLowerCase()
}

/** True for a blank cell and for what people type instead of one, such as "-" or "N/A". */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER.test(cell)
}

/** No key, score, rating or date is longer. The limit also bounds regex backtracking. */
const MAX_VALUE_LENGTH = 80

/** Runs `parseText` on the normalized cell. A placeholder gives a null value. */
export function parseValueCell<Value>(
  cell: string,
  parseText: (text: string) => ParsedCell<Value>
): ParsedCell<Value | null> {
  if (cell === '') return { value: null }
  if (cell.length > MAX_VALUE_LENGTH) return { problem: 'unreadable' }
  const text = normalizeCell(cell)
  return isPlaceholder(text) || VALUE_PLACEHOLDER.test(text) ? { value: null } : parseText(text)
}
