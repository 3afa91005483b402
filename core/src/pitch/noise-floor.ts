import { convertDecibelsToPower, convertSecondsToFrames } from './analysis-format'
import { LAG_COUNT } from './difference-function'

const CALIBRATION_FRAME_COUNT = convertSecondsToFrames(0.4)

/** Shorter than a breath, and long enough to average out the fluctuation of a noise. */
const WINDOW_FRAME_COUNT = convertSecondsToFrames(0.2)

/** Below any microphone's self-noise. */
const DIGITAL_SILENCE_POWER = convertDecibelsToPower(-120)

/** Describes the room by the quietest window so far, so the floor only ever falls. */
export interface NoiseFloor {
  addFrame(differences: Float64Array, power: number): void
  isCalibrated(): boolean
  /** Returns Infinity until the first window is complete. */
  getPower(): number
  /**
   * Removes the room's part of a difference function; those of unrelated sounds add up. Otherwise
   * a voice over a hum gets the lower pitch that the two have in common. The array is reused.
   */
  subtractRoom(differences: Float64Array): Float64Array
}

export function createNoiseFloor(): NoiseFloor {
  const recentFrames = Array.from({ length: WINDOW_FRAME_COUNT }, () => ({
    differences: new Float64Array(LAG_COUNT),
    power: Infinity
  }))
  const roomDifferences = new Float64Array(LAG_COUNT)
  const remainder = new Float64Array(LAG_COUNT)
  let roomPower = Infinity
  let frameCount = 0
  let silentRunLength = 0

  /**
   * A short run of zeros is a starting microphone or a lost buffer, and says nothing about the
   * room. A long one is a noise gate in a quiet room.
   */
  function addSilentFrame(): void {
    silentRunLength++
    if (silentRunLength >= (frameCount === 0 ? CALIBRATION_FRAME_COUNT : WINDOW_FRAME_COUNT)) {
      roomPower = 0
      roomDifferences.fill(0)
    }
  }

  function addAudibleFrame(differences: Float64Array, power: number): void {
    silentRunLength = 0
    const oldestFrame = recentFrames[frameCount++ % WINDOW_FRAME_COUNT]!
    oldestFrame.differences.set(differences)
    oldestFrame.power = power

    const meanPower = recentFrames.reduce((sum, frame) => sum + frame.power, 0) / WINDOW_FRAME_COUNT
    if (meanPower >= roomPower) return
    roomPower = meanPower
    roomDifferences.fill(0)
    for (const frame of recentFrames) {
      addScaled(roomDifferences, frame.differences, 1 / WINDOW_FRAME_COUNT)
    }
  }

  return {
    addFrame(differences, power) {
      if (power < DIGITAL_SILENCE_POWER) addSilentFrame()
      else addAudibleFrame(differences, power)
    },
    isCalibrated: () => frameCount >= CALIBRATION_FRAME_COUNT || roomPower === 0,
    getPower: () => roomPower,
    subtractRoom(differences) {
      remainder.set(differences)
      addScaled(remainder, roomDifferences, -1)
      return remainder
    }
  }
}

function addScaled(target: Float64Array, source: Float64Array, factor: number): void {
  for (let lag = 0; lag < LAG_COUNT; lag++) target[lag]! += factor * source[lag]!
}
