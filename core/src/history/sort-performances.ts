import { MAX_RATING, type Performance } from '../contract'

export const HISTORY_ORDERS = ['date', 'score', 'rating'] as const
export type HistoryOrder = (typeof HISTORY_ORDERS)[number]

/** A score has three decimals, so this makes it an integer. */
const SCORE_SCALE = 1000

/** `performances` is newest first, and equal values stay in that order. Unknown values come last. */
export function sortPerformances(
  performances: readonly Performance[],
  order: HistoryOrder
): readonly Performance[] {
  if (order === 'date') return performances
  if (order === 'rating') return sortByRating(performances)
  return sortByScore(performances, (performance) => performance.score)
}

function sortByRating(performances: readonly Performance[]): Performance[] {
  const buckets = Array.from({ length: MAX_RATING + 1 }, (): Performance[] => [])
  performances.forEach((performance) => buckets[performance.rating ?? 0]!.push(performance))
  return buckets.reduceRight((sorted, bucket) => sorted.concat(bucket))
}

/**
 * A stable sort with the highest score first and null last. Each item's score and index are packed into
 * one number, because a typed array sorts in native code with no comparator to interpret.
 */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number | null
): Item[] {
  const itemCount = items.length
  const lastIndex = itemCount - 1
  const sortKeys = new Float64Array(itemCount)
  for (let index = 0; index < itemCount; index += 1) {
    const score = getScore(items[index]!)
    const rank = score === null ? 0 : Math.round(score * SCORE_SCALE) + 1
    sortKeys[index] = rank * itemCount + (lastIndex - index)
  }
  sortKeys.sort().reverse()
  return items.map((_, index) => items[lastIndex - (sortKeys[index]! % itemCount)]!)
}
