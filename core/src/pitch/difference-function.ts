import { FRAME_SAMPLE_COUNT } from './analysis-format'

/** Lags reach past the period of E1 (41 Hz), so that a note below C2 is measured, not folded. */
export const LAG_COUNT = 204

/** From this lag on, every second sample suffices: the pitch is far below the analysis rate. */
const FIRST_SUBSAMPLED_LAG = 24

export interface DifferenceFunction {
  /**
   * Returns, for each lag in samples, the mean of (x[n] - x[n - lag])² over this frame and the
   * previous one. It is near zero at each multiple of the period. The array is reused.
   */
  addFrame(frame: Float64Array): Float64Array
}

export function createDifferenceFunction(): DifferenceFunction {
  const history = new Float64Array(LAG_COUNT + FRAME_SAMPLE_COUNT)
  const previousFrameDifferences = new Float64Array(LAG_COUNT)
  const differences = new Float64Array(LAG_COUNT)

  return {
    addFrame(frame) {
      history.copyWithin(0, FRAME_SAMPLE_COUNT)
      history.set(frame, LAG_COUNT)
      for (let lag = 1; lag < LAG_COUNT; lag++) {
        const frameDifference = measureDifference(history, lag)
        differences[lag] = (frameDifference + previousFrameDifferences[lag]!) / 2
        previousFrameDifferences[lag] = frameDifference
      }
      return differences
    }
  }
}

/** Most of the listener's CPU time is spent in this loop. */
function measureDifference(history: Float64Array, lag: number): number {
  const stride = lag < FIRST_SUBSAMPLED_LAG ? 1 : 2
  const endIndex = history.length
  let sum = 0
  for (let index = LAG_COUNT; index < endIndex; index += stride) {
    const delta = history[index]! - history[index - lag]!
    sum += delta * delta
  }
  return (sum * stride) / FRAME_SAMPLE_COUNT
}

/** Returns the signal's mean square: averaged over all lags, the difference is twice that. */
export function getSignalPower(differences: Float64Array): number {
  let sum = 0
  for (let lag = 0; lag < LAG_COUNT; lag++) sum += differences[lag]!
  return sum / LAG_COUNT / 2
}
