export interface BiquadFilter {
  /** Keeps its state between calls, so consecutive arrays form one signal. */
  filterInPlace(samples: Float32Array | Float64Array): void
}

/** A second-order Butterworth filter, in transposed direct form II. */
export function createBiquadFilter(
  type: 'lowPass' | 'highPass',
  cutoffHz: number,
  sampleRate: number
): BiquadFilter {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / sampleRate)
  const a0 = 1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2
  const a1 = (2 * (warpedCutoff ** 2 - 1)) / a0
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) / a0
  const b0 = (type === 'lowPass' ? warpedCutoff ** 2 : 1) / a0
  const b1 = (type === 'lowPass' ? 2 : -2) * b0
  const b2 = b0
  let firstDelay = 0
  let secondDelay = 0

  return {
    filterInPlace(samples) {
      const sampleCount = samples.length
      for (let index = 0; index < sampleCount; index++) {
        const input = samples[index]!
        const output = b0 * input + firstDelay
        firstDelay = b1 * input - a1 * output + secondDelay
        secondDelay = b2 * input - a2 * output
        samples[index] = output
      }
    }
  }
}
