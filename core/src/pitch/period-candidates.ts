import { LAG_COUNT } from './difference-function'

const KERNEL_RADIUS = 7

/** One side of a Lanczos kernel that gives the value halfway between two samples. */
const MIDPOINT_WEIGHTS = Array.from(
  { length: KERNEL_RADIUS },
  (_, index) => computeSinc(index + 0.5) * computeSinc((index + 0.5) / KERNEL_RADIUS)
)

export interface PeriodCandidate {
  /** In samples, with a fractional part. */
  lag: number
  /** 0 where the signal repeats exactly after `lag`, and about 1 for noise. */
  aperiodicity: number
}

/**
 * Returns the local minima of a difference function, by increasing lag. Each is divided by the
 * mean of all shorter lags, as in the YIN algorithm, which discounts slow drift and rumble.
 */
export function findPeriodCandidates(differences: Float64Array): PeriodCandidate[] {
  const candidates: PeriodCandidate[] = []
  const endLag = LAG_COUNT - KERNEL_RADIUS
  let sum = 0
  for (let lag = 1; lag < endLag; lag++) {
    const value = differences[lag]!
    sum += value
    const mean = sum / lag
    if (value < mean && value < differences[lag - 1]! && value <= differences[lag + 1]!) {
      const minimum = interpolateMinimum(differences, lag)
      const aperiodicity = Math.max(0, minimum.value) / mean
      if (mean > 0) candidates.push({ lag: minimum.lag, aperiodicity })
    }
  }
  return candidates
}

/**
 * Fits a parabola to three points half a sample apart. Whole samples are too coarse for a high
 * note: its first minimum would seem shallower than the later ones, and the pitch would halve.
 */
function interpolateMinimum(
  differences: Float64Array,
  lag: number
): { lag: number; value: number } {
  const points = [
    differences[lag - 1]!,
    interpolateMidpoint(differences, lag - 1),
    differences[lag]!,
    interpolateMidpoint(differences, lag),
    differences[lag + 1]!
  ]
  const centerIndex = points.indexOf(Math.min(points[1]!, points[2]!, points[3]!), 1)
  const left = points[centerIndex - 1]!
  const center = points[centerIndex]!
  const right = points[centerIndex + 1]!
  const offset = (left - right) / (2 * (left - 2 * center + right))
  return {
    lag: lag - 1 + (centerIndex + offset) / 2,
    value: center - ((left - right) * offset) / 4
  }
}

/** Returns the value at `lag` + 0.5. The function is even, so negative lags mirror positive ones. */
function interpolateMidpoint(differences: Float64Array, lag: number): number {
  return MIDPOINT_WEIGHTS.reduce(
    (sum, weight, distance) =>
      sum + weight * (differences[Math.abs(lag - distance)]! + differences[lag + 1 + distance]!),
    0
  )
}

function computeSinc(position: number): number {
  return Math.sin(Math.PI * position) / (Math.PI * position)
}
