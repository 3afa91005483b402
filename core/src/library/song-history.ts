import type { Performance, SongRef } from '../contract'
import { getPerformanceKey, type SongKey } from '../key'

export interface SongHistory {
  songRef: SongRef
  /** Newest first, and never empty. */
  performances: readonly Performance[]
  latestPerformance: Performance
  /** The highest rating, then the highest score, then the newest. */
  bestPerformance: Performance
  bestScore: number | null
  /** The key of the newest performance that has one. */
  lastKey: SongKey | null
}

/** `performances` is newest first, and not empty. */
export function summarizeSongHistory(
  songRef: SongRef,
  performances: readonly Performance[]
): SongHistory {
  const latestPerformance = performances[0]!
  let bestPerformance = latestPerformance
  let bestScore: number | null = null
  let lastKey: SongKey | null = null
  for (const performance of performances) {
    if (isBetterPerformance(performance, bestPerformance)) bestPerformance = performance
    if ((performance.score ?? -1) > (bestScore ?? -1)) bestScore = performance.score
    lastKey ??= getPerformanceKey(performance)
  }
  return { songRef, performances, latestPerformance, bestPerformance, bestScore, lastKey }
}

function isBetterPerformance(candidate: Performance, reference: Performance): boolean {
  if (candidate.rating !== reference.rating)
    return (candidate.rating ?? 0) > (reference.rating ?? 0)
  return (candidate.score ?? -1) > (reference.score ?? -1)
}
