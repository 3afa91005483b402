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
  // The input sample's position between the current output sample (0) and the next
  // (`inputRateHz`). These units keep it an integer, so rounding errors do not accumulate.
  let position = 0
  let currentSum = 0
  let currentWeight = 0
  let nextSum = 0
  let nextWeight = 0

  function emitSample(): void {
    frame[frameLength++] = currentSum / currentWeight
    currentSum = nextSum
    currentWeight = nextWeight
    nextSum = 0
    nextWeight = 0
    position -= inputRateHz
    if (frameLength === FRAME_SAMPLE_COUNT) {
      frameLength = 0
      onFrame(frame)
    }
  }

  return {
    push(samples) {
      const sampleCount = samples.length
      for (let index = 0; index < sampleCount; index++) {
        const sample = samples[index]!
        // NaN fails both comparisons, so every corrupt sample counts as zero.
        if (sample < MAX_SAMPLE_MAGNITUDE && sample > -MAX_SAMPLE_MAGNITUDE) {
          currentSum += sample * (inputRateHz - position)
          nextSum += sample * position
        }
        currentWeight += inputRateHz - position
        nextWeight += position
        position += ANALYSIS_RATE_HZ
        if (position >= inputRateHz) emitSample()
      }
    }
  }
}
