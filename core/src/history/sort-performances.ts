import type { Performance } from '../contract'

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
  return sortDescending(performances, (performance) => performance[order])
}

/**
 * A stable sort by a score or a rating, with null last. Each item's value and index are packed into
 * one number, because a typed array sorts in native code with no comparator to interpret.
 */
export function sortDescending<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null
): Item[] {
  const itemCount = items.length
  const lastIndex = itemCount - 1
  const sortKeys = new Float64Array(itemCount)
  for (let index = 0; index < itemCount; index += 1) {
    const value = getValue(items[index]!)
    const rank = value === null ? 0 : Math.round(value * SCORE_SCALE) + 1
    sortKeys[index] = rank * itemCount + (lastIndex - index)
  }
  sortKeys.sort().reverse()
  return items.map((_, index) => items[lastIndex - (sortKeys[index]! % itemCount)]!)
}
