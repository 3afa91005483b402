import { convertDecibelsToPower, convertSecondsToFrames } from './analysis-format'

const CALIBRATION_FRAME_COUNT = convertSecondsToFrames(0.4)

/** Shorter than a breath, and long enough to average out the fluctuation of a noise. */
const WINDOW_FRAME_COUNT = convertSecondsToFrames(0.2)

/** Below any microphone's self-noise. */
const DIGITAL_SILENCE_POWER = convertDecibelsToPower(-120)

export interface NoiseFloor {
  addFrame(power: number): void
  isCalibrated(): boolean
  /** The power of the quietest window so far; Infinity before the first window is complete. */
  getPower(): number
}

export function createNoiseFloor(): NoiseFloor {
  const recentPowers = new Float64Array(WINDOW_FRAME_COUNT).fill(Infinity)
  let floorPower = Infinity
  let frameCount = 0
  let silentRunLength = 0

  return {
    addFrame(power) {
      if (power < DIGITAL_SILENCE_POWER) {
        // A short run of zeros is a starting microphone or a lost buffer, and says nothing about
        // the room. A long one is a noise gate in a quiet room.
        silentRunLength++
        const requiredLength = frameCount === 0 ? CALIBRATION_FRAME_COUNT : WINDOW_FRAME_COUNT
        if (silentRunLength >= requiredLength) floorPower = 0
        return
      }
      silentRunLength = 0
      recentPowers[frameCount++ % WINDOW_FRAME_COUNT] = power
      const windowPower = recentPowers.reduce((sum, value) => sum + value) / WINDOW_FRAME_COUNT
      floorPower = Math.min(floorPower, windowPower)
    },
    isCalibrated: () => frameCount >= CALIBRATION_FRAME_COUNT || floorPower === 0,
    getPower: () => floorPower
  }
}
