import { convertSecondsToFrames } from './analysis-format'

/** A motor's whine has a pitch too, but stays rougher than this. */
const MAX_TONE_APERIODICITY = 0.3

// Wide vibrato on a low note blurs the period, except at its turning points. A clear frame
// therefore raises the limit for half of a slow vibrato cycle.
const MAX_CLEAR_APERIODICITY = 0.15
const MAX_BLURRED_APERIODICITY = 0.65
const MAX_BLURRED_FRAME_COUNT = convertSecondsToFrames(0.12)

export interface ToneGate {
  /** Returns whether the frame is periodic enough to be sung. */
  addFrame(aperiodicity: number): boolean
}

export function createToneGate(): ToneGate {
  let framesSinceClear = Infinity

  return {
    addFrame(aperiodicity) {
      framesSinceClear = aperiodicity <= MAX_CLEAR_APERIODICITY ? 0 : framesSinceClear + 1
      const wasClear = framesSinceClear <= MAX_BLURRED_FRAME_COUNT
      return aperiodicity <= (wasClear ? MAX_BLURRED_APERIODICITY : MAX_TONE_APERIODICITY)
    }
  }
}
