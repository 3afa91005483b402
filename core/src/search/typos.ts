import type { NameColumn } from './name-table'
import {
  getExactQuality,
  getSpanQuality,
  type MatchQuality,
  type Spelling,
  type TypoAnchor
} from './spelling'

// A typo is one character that is missing, extra, wrong or swapped with the next.

/** A shorter anchor occurs in so many names that checking them costs more than another scan. */
const MIN_TAIL_LENGTH = 3

interface TypoMatch {
  start: number
  quality: MatchQuality
}

function createAnchor(text: string, offset: number): TypoAnchor {
  const maxShift = offset === 0 ? 0 : 1
  return { text, minOffset: offset - maxShift, maxOffset: offset + maxShift }
}

/** Whatever the typo, the text before the middle character or the text after it is intact. */
export function createTypoAnchors(text: string): TypoAnchor[] {
  const middle = Math.floor(text.length / 2)
  const head = text.slice(0, middle)
  const tail = text.slice(middle + 1)
  if (tail.length >= MIN_TAIL_LENGTH) return [createAnchor(head, 0), createAnchor(tail, middle + 1)]

  // With the middle character in the tail, a swap across the middle needs its own anchor.
  const swappedText = head.slice(0, -1) + text.charAt(middle) + head.slice(-1) + tail
  return [
    createAnchor(head, 0),
    createAnchor(text.slice(middle), middle),
    createAnchor(swappedText, 0)
  ]
}

/** The offsets at which `typedText`, read from `start` with one typo, can end in `text`. */
function findTypoEnds(text: string, start: number, typedText: string): number[] {
  let index = 0
  while (index < typedText.length - 1 && text[start + index] === typedText[index]) index++
  const offset = start + index
  const end = start + typedText.length
  const typed = typedText.charAt(index)
  const rest = typedText.slice(index + 1)

  const ends: number[] = []
  const isExtra = text.startsWith(rest, offset)
  if (isExtra) ends.push(end - 1)
  if (text[offset] === '\n') return ends
  const isWrong = text.startsWith(rest, offset + 1)
  const isSwapped = text[offset] === rest[0] && text.startsWith(typed + rest.slice(1), offset + 1)
  if (isWrong || isSwapped) ends.push(end)
  const isMissing = text[offset + 1] === typed && text.startsWith(rest, offset + 2)
  if (isMissing) ends.push(end + 1)
  return ends
}

/**
 * Finds the exact matches, and the matches with a typo that start a name or a word.
 * `searchedText` is the part of the column's text to search, and starts at `baseOffset`.
 */
export function findTypoMatches(
  column: NameColumn,
  spelling: Spelling,
  searchedText: string,
  baseOffset: number
): TypoMatch[] {
  const { text, spaceFlags } = column
  const hasWords = spelling.columnName === 'written'
  const matches: TypoMatch[] = []
  for (const anchor of spelling.typoAnchors) {
    let hit = searchedText.indexOf(anchor.text)
    for (; hit !== -1; hit = searchedText.indexOf(anchor.text, hit + 1)) {
      if (anchor.maxOffset === 0 && searchedText.startsWith(spelling.text, hit)) {
        const start = baseOffset + hit
        matches.push({ start, quality: getExactQuality(column, spelling, start) })
      }
      const lastStart = baseOffset + hit - anchor.minOffset
      for (let start = baseOffset + hit - anchor.maxOffset; start <= lastStart; start++) {
        if (text[start - 1] !== '\n' && !(hasWords && spaceFlags[start])) continue
        for (const end of findTypoEnds(text, start, spelling.text)) {
          matches.push({ start, quality: getSpanQuality(column, spelling, start, end) })
        }
      }
    }
  }
  return matches
}
