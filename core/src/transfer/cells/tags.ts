import { MAX_LENGTH, MAX_TAGS_PER_PERFORMANCE } from '../../contract'
import { normalizeName } from '../../text'
import type { ParsedCell } from './cell'
import { parseText } from './text'

const SEPARATORS = ',;|、，；｜\n'
const TAG = new RegExp(` ?"((?:[^"]|"")*)"(?=[${SEPARATORS}]|$)|[^${SEPARATORS}]+`, 'g')
const NEEDS_QUOTES = new RegExp(`^[#＃]|["${SEPARATORS}]`)
const HASHTAG_START = /^[#＃]/
const HASHTAG_MARKS = /(^|[\s,、])[#＃]/g
const MAX_CELL_LENGTH = 5000

/** Parses "a, b", "a、b" or "#a #b". A quoted tag can contain separators. */
export function parseTags(cell: string): ParsedCell<string[]> {
  if (cell === '') return { value: [] }
  if (cell.length > MAX_CELL_LENGTH) return { problem: 'tooLong' }

  const list = HASHTAG_START.test(cell) ? cell.replace(HASHTAG_MARKS, ',') : cell
  const tagsByName = new Map<string, string>()
  for (const [source, quotedText] of list.matchAll(TAG)) {
    const text = quotedText?.replace(/""/g, '"') ?? source
    const { value: tag, problem } = parseText(text, MAX_LENGTH.tagName)
    if (problem) return { problem }
    if (tag === null) continue
    const name = normalizeName(tag)
    if (!tagsByName.has(name)) tagsByName.set(name, tag)
  }
  if (tagsByName.size > MAX_TAGS_PER_PERFORMANCE) return { problem: 'tooManyTags' }
  return { value: [...tagsByName.values()] }
}

/** The inverse of `parseTags`. */
export function formatTags(tags: readonly string[]): string {
  return tags
    .map((tag) => (NEEDS_QUOTES.test(tag) ? `"${tag.replace(/"/g, '""')}"` : tag))
    .join(', ')
}
