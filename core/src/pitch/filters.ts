export interface Filter {
  /** Keeps its state between calls, so consecutive arrays form one signal. */
  filterInPlace(samples: Float32Array | Float64Array): void
}

/** A second-order Butterworth filter (12 dB an octave), in transposed direct form II. */
export function createHighPassFilter(cutoffHz: number, sampleRate: number): Filter {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / sampleRate)
  const gain = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2)
  const firstFeedback = gain * 2 * (warpedCutoff ** 2 - 1)
  const secondFeedback = gain * (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2)
  let firstState = 0
  let secondState = 0

  return {
    filterInPlace(samples) {
      const sampleCount = samples.length
      for (let index = 0; index < sampleCount; index++) {
        const input = gain * samples[index]!
        const output = input + firstState
        firstState = secondState - 2 * input - firstFeedback * output
        secondState = input - secondFeedback * output
        samples[index] = output
      }
    }
  }
}

/** A one-pole filter (6 dB an octave). */
export function createLowPassFilter(cutoffHz: number, sampleRate: number): Filter {
  const gain = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate)
  let output = 0

  return {
    filterInPlace(samples) {
      const sampleCount = samples.length
      for (let index = 0; index < sampleCount; index++) {
        output += gain * (samples[index]! - output)
        samples[index] = output
      }
    }
  }
}
