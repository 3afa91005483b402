import { FRAME_SAMPLE_COUNT } from './analysis-format'

/** Lags reach past the period of E1 (41 Hz), so that a note below C2 is measured, not folded. */
export const LAG_COUNT = 204

/** Neighbors in the low-passed signal are nearly equal, so one sample in four is enough. */
const SUBSAMPLING_FACTOR = 4
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

/**
 * The history indexes that are compared. Their spacing is irregular, because a regular one meets
 * some pitch at the same phase every time and then finds minima at wrong lags.
 */
const COMPARED_INDEXES = Uint16Array.from(
  { length: FRAME_SAMPLE_COUNT / SUBSAMPLING_FACTOR },
  (_, step) => LAG_COUNT + SUBSAMPLING_FACTOR * (step + ((step ** 2 * GOLDEN_RATIO) % 1))
)

export interface DifferenceFunction {
  /**
   * Returns, for each lag in samples, the mean of (x[n] - x[n - lag])² over this frame and the
   * previous one. It is near zero at each multiple of the period. The array is reused.
   */
  addFrame(frame: Float64Array): Float64Array
}

export function createDifferenceFunction(): DifferenceFunction {
  const history = new Float64Array(LAG_COUNT + FRAME_SAMPLE_COUNT)
  const frameSums = new Float64Array(LAG_COUNT)
  const previousFrameSums = new Float64Array(LAG_COUNT)
  const differences = new Float64Array(LAG_COUNT)
  const termCount = 2 * COMPARED_INDEXES.length

  return {
    addFrame(frame) {
      history.copyWithin(0, FRAME_SAMPLE_COUNT)
      history.set(frame, LAG_COUNT)
      previousFrameSums.set(frameSums)
      sumSquaredDifferences(history, frameSums)
      for (let lag = 1; lag < LAG_COUNT; lag++) {
        differences[lag] = (frameSums[lag]! + previousFrameSums[lag]!) / termCount
      }
      return differences
    }
  }
}

/** Most of the listener's CPU time goes here. Two indexes a pass save a third without a JIT. */
function sumSquaredDifferences(history: Float64Array, sums: Float64Array): void {
  const lagCount = sums.length
  sums.fill(0)
  for (let step = 0; step < COMPARED_INDEXES.length; step += 2) {
    const firstIndex = COMPARED_INDEXES[step]!
    const secondIndex = COMPARED_INDEXES[step + 1]!
    const firstSample = history[firstIndex]!
    const secondSample = history[secondIndex]!
    for (let lag = 1; lag < lagCount; lag++) {
      const firstDelta = firstSample - history[firstIndex - lag]!
      const secondDelta = secondSample - history[secondIndex - lag]!
      sums[lag]! += firstDelta * firstDelta + secondDelta * secondDelta
    }
  }
}

/** Returns the signal's mean square: averaged over all lags, the difference is twice that. */
export function getSignalPower(differences: Float64Array): number {
  let sum = 0
  for (let lag = 0; lag < LAG_COUNT; lag++) sum += differences[lag]!
  return sum / LAG_COUNT / 2
}

/** Returns 1 - cos(phase step) for a tone: near 0 at a low pitch, 1 at 2 kHz and 2 at 4 kHz. */
export function getBrightness(differences: Float64Array): number {
  return differences[1]! / (2 * getSignalPower(differences))
}
