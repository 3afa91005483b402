import type { NameColumn, NameTable } from './name-table'

/** How a term matches a name. A greater value is a better match. */
export const MatchQuality = { none: 0, substring: 1, wordStart: 2, prefix: 3, whole: 4 } as const
export type MatchQuality = (typeof MatchQuality)[keyof typeof MatchQuality]

/** A part of a spelling that a typo can leave intact, and its possible offsets in a match. */
export interface TypoAnchor {
  text: string
  minOffset: number
  maxOffset: number
}

/** One way in which a term of the query can appear in a column. */
export interface Spelling {
  columnName: keyof NameTable
  text: string
  /** Where the query spells out a long sound, which the name must then have too. */
  longSoundOffsets: number[]
  minQuality: MatchQuality
  /** Empty if the spelling must match exactly. */
  typoAnchors: TypoAnchor[]
}

/** True for "lemon" in "little monster", and for "ado" in the romaji "mado". */
function isCoincidence(
  column: NameColumn,
  spelling: Spelling,
  start: number,
  end: number
): boolean {
  const previous = column.text.charAt(start - 1)
  const isInsideLatinWord = previous >= 'a' && previous <= 'z' && spelling.text.charAt(0) <= 'z'
  if (!isInsideLatinWord) return false
  if (spelling.columnName === 'romaji') {
    // A word can also start after ん, or with the second half of a long sound.
    return !'aiueo'.includes(previous) && !column.spaceFlags[start] && !column.spaceFlags[start + 1]
  }
  for (let offset = start + 1; offset < end; offset++) {
    if (column.spaceFlags[offset]) return true
  }
  return false
}

/** The quality of a match that spans the offsets from `start` to `end`. */
export function getSpanQuality(
  column: NameColumn,
  spelling: Spelling,
  start: number,
  end: number
): MatchQuality {
  if (column.text[start - 1] === '\n') {
    return column.text[end] === '\n' ? MatchQuality.whole : MatchQuality.prefix
  }
  if (spelling.columnName === 'written' && column.spaceFlags[start]) return MatchQuality.wordStart
  return isCoincidence(column, spelling, start, end) ? MatchQuality.none : MatchQuality.substring
}

/** The quality of the occurrence of `spelling.text` at `start`. */
export function getExactQuality(
  column: NameColumn,
  spelling: Spelling,
  start: number
): MatchQuality {
  const { longSoundOffsets, minQuality, text } = spelling
  if (longSoundOffsets.some((offset) => !column.spaceFlags[start + offset]))
    return MatchQuality.none
  const quality = getSpanQuality(column, spelling, start, start + text.length)
  return quality >= minQuality ? quality : MatchQuality.none
}
