import type { Performance } from '../contract'
import type { SongKey } from '../key'

const MIN_TREND_SCORE_COUNT = 3
const MAX_TREND_SCORE_COUNT = 20
const MAX_KEY_RESULT_COUNT = 5

export interface ScoreTrend {
  machine: string | null
  /** Oldest first. */
  scores: { score: number; sungAt: string }[]
}

export interface KeyResult {
  key: SongKey
  averageRating: number
  ratingCount: number
}

export interface KeyComparison {
  /** The best rated first. */
  results: KeyResult[]
  /** Null if several keys share the best average rating. */
  bestKey: SongKey | null
}

/**
 * A song's latest scores on one machine, because makers' scores do not compare: the most recently
 * used machine that has enough of them. `performances` is newest first.
 */
export function findScoreTrend(performances: readonly Performance[]): ScoreTrend | null {
  const scores = performances.flatMap(({ score, sungAt, machine }) =>
    score === null ? [] : { score, sungAt, machine }
  )
  const machineScores = groupItems(scores, ({ machine }) => machine).find(
    (group) => group.length >= MIN_TREND_SCORE_COUNT
  )
  if (!machineScores) return null
  return {
    machine: machineScores[0].machine,
    scores: machineScores.slice(0, MAX_TREND_SCORE_COUNT).reverse()
  }
}

/** Compares the keys that a song was rated in. It is null unless there are at least two. */
export function compareKeys(performances: readonly Performance[]): KeyComparison | null {
  const ratings = performances.flatMap(({ keyShift, octaveShift, rating }) =>
    keyShift === null || rating === null ? [] : { key: { keyShift, octaveShift }, rating }
  )
  const results = groupItems(ratings, ({ key }) => `${key.keyShift}/${key.octaveShift}`)
    .map((group) => ({
      key: group[0].key,
      averageRating: group.reduce((sum, { rating }) => sum + rating, 0) / group.length,
      ratingCount: group.length
    }))
    .sort(
      (first, second) =>
        second.averageRating - first.averageRating || second.ratingCount - first.ratingCount
    )
    .slice(0, MAX_KEY_RESULT_COUNT)

  const [best, secondBest] = results
  if (!best || !secondBest) return null
  return { results, bestKey: best.averageRating > secondBest.averageRating ? best.key : null }
}

/** Groups are in the order of their first items. */
function groupItems<Item>(
  items: readonly Item[],
  getGroupKey: (item: Item) => string | null
): [Item, ...Item[]][] {
  const groups = new Map<string | null, [Item, ...Item[]]>()
  for (const item of items) {
    const group = groups.get(getGroupKey(item))
    if (group) group.push(item)
    else groups.set(getGroupKey(item), [item])
  }
  return Array.from(groups.values())
}
