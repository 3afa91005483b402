import { ANALYSIS_RATE_HZ, FRAME_SAMPLE_COUNT } from './analysis-format'

/** Float audio may overshoot [-1, 1]. A sample beyond this magnitude is corrupt. */
const MAX_SAMPLE_MAGNITUDE = 16

export interface Decimator {
  push(samples: Float32Array): void
}

/**
 * Converts chunks at `inputRateHz` into frames at the analysis rate. Each input sample is split
 * between the two output samples around it, which is a triangular anti-aliasing filter that works
 * for fractional ratios too. The array passed to `onFrame` is reused.
 */
export function createDecimator(
  inputRateHz: number,
  onFrame: (frame: Float64Array) => void
): Decimator {
  const frame = new Float64Array(FRAME_SAMPLE_COUNT)
  let frameLength = 0
  // `position` runs from 0 at the current output sample to `inputRateHz` at the next. These units
  // keep it an integer, so rounding errors do not accumulate.
  let state = { position: 0, sum: 0, weight: 0, nextSum: 0, nextWeight: 0 }

  function emitSample(sample: number): void {
    frame[frameLength++] = sample
    if (frameLength === FRAME_SAMPLE_COUNT) {
      frameLength = 0
      onFrame(frame)
    }
  }

  return {
    push(samples) {
      // Without a JIT, local variables are much faster than captured ones.
      let { position, sum, weight, nextSum, nextWeight } = state
      const sampleCount = samples.length
      for (let index = 0; index < sampleCount; index++) {
        const sample = samples[index]!
        const distanceToNext = inputRateHz - position
        // NaN fails both comparisons, so every corrupt sample counts as zero.
        if (sample < MAX_SAMPLE_MAGNITUDE && sample > -MAX_SAMPLE_MAGNITUDE) {
          sum += sample * distanceToNext
          nextSum += sample * position
        }
        weight += distanceToNext
        nextWeight += position
        position += ANALYSIS_RATE_HZ
        if (position >= inputRateHz) {
          emitSample(sum / weight)
          position -= inputRateHz
          sum = nextSum
          weight = nextWeight
          nextSum = 0
          nextWeight = 0
        }
      }
      state = { position, sum, weight, nextSum, nextWeight }
    }
  }
}
