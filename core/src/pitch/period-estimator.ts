import { ANALYSIS_RATE_HZ } from './analysis-format'
import { LAG_COUNT } from './difference-function'

const MAX_APERIODICITY = 0.45
const RELATIVE_TOLERANCE = 1.4
const ABSOLUTE_TOLERANCE = 0.06

interface PeriodCandidate {
  lag: number
  aperiodicity: number
}

/** Returns the pitch at the shortest lag that repeats about as well as the best one. */
export function estimatePitchHz(differences: Float64Array): number | null {
  const candidates: PeriodCandidate[] = []
  let sum = differences[1]!
  for (let lag = 2; lag < LAG_COUNT - 1; lag++) {
    const left = differences[lag - 1]!
    const center = differences[lag]!
    const right = differences[lag + 1]!
    sum += center
    if (center >= left || center > right) continue
    const offset = (left - right) / (2 * (left - 2 * center + right))
    const minimum = Math.max(0, center - ((left - right) * offset) / 4)
    candidates.push({ lag: lag + offset, aperiodicity: (minimum * lag) / sum })
  }
  const lowest = Math.min(...candidates.map(({ aperiodicity }) => aperiodicity))
  if (lowest > MAX_APERIODICITY) return null
  const limit = lowest * RELATIVE_TOLERANCE + ABSOLUTE_TOLERANCE
  const period = candidates.find(({ aperiodicity }) => aperiodicity <= limit)
  return period ? ANALYSIS_RATE_HZ / period.lag : null
}
