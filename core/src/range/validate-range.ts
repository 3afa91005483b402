import type { VocalRange } from '../notes'

const MIN_RANGE_SEMITONES = 5

export type RangeProblem = 'reversed' | 'tooNarrow' | 'falsettoNotHigher'

/** Returns why a singer's range cannot be saved, or null if it can. */
export function findRangeProblem({ low, high, falsettoHigh }: VocalRange): RangeProblem | null {
  if (high < low) return 'reversed'
  if (high - low < MIN_RANGE_SEMITONES) return 'tooNarrow'
  if (falsettoHigh != null && falsettoHigh <= high) return 'falsettoNotHigher'
  return null
}
