import { MAX_RATING } from '../../contract'
import type { ParsedCell } from './cell'

const FILLED_STAR = /[★⭐🌟*]/u
const STAR_ROW = /^(☆*[★⭐🌟*]+|[★⭐🌟*]*☆+)$/u
const NUMERIC_RATING = /^[★☆⭐星]?(\d+(?:[.,]\d+)?)(?:\/5|(?:out)?of5)?(?:stars?|つ星?|[★☆⭐点])?$/

/** `☆` is an empty slot in a column that has filled stars, and a star in a column that has none. */
export function createRatingParser(
  columnCells: readonly string[]
): (text: string) => ParsedCell<number | null> {
  const hasFilledStars = columnCells.some((cell) => FILLED_STAR.test(cell))
  return (text) => parseRating(text, hasFilledStars)
}

/** Parses normalized text such as "4", "4/5", "★4" or "★★★★☆". Zero means unrated. */
function parseRating(text: string, hasFilledStars: boolean): ParsedCell<number | null> {
  const compactText = text.replace(/ /g, '')
  const rating = STAR_ROW.test(compactText)
    ? Array.from(compactText).filter((star) => !hasFilledStars || star !== '☆').length
    : Number(NUMERIC_RATING.exec(compactText)?.[1]?.replace(',', '.'))

  if (Number.isNaN(rating)) return { problem: 'unreadable' }
  if (rating > MAX_RATING) return { problem: 'outOfRange' }
  if (!Number.isInteger(rating)) return { problem: 'tooManyDecimals' }
  return { value: rating === 0 ? null : rating }
}
