import { convertSecondsToFrames } from './analysis-format'
import { HOLD_FRAME_COUNT } from './steady-note'
import type { SoundType } from './voice-detector'

const TIMEOUT_FRAME_COUNT = convertSecondsToFrames(5)

/** A hold of this length postpones the timeout, and clears an earlier failure. */
const PROMISING_HOLD_FRAME_COUNT = convertSecondsToFrames(0.8)

/** A sound that lasts less than this in total, such as a cough, is not a failure's cause. */
const MIN_CAUSE_FRAME_COUNT = convertSecondsToFrames(0.6)

export type ListenerFailure = 'silence' | 'tooQuiet' | 'noise' | 'unsteady'

export interface FailureDetector {
  /** Returns the failure to show after this frame, if any. */
  addFrame(soundType: SoundType, holdFrameCount: number): ListenerFailure | null
}

export function createFailureDetector(): FailureDetector {
  /** One entry a frame since the last timeout. */
  let soundTypes: SoundType[] = []
  let failure: ListenerFailure | null = null

  return {
    addFrame(soundType, holdFrameCount) {
      soundTypes.push(soundType)
      const isNewHold = holdFrameCount <= soundTypes.length
      if (isNewHold && holdFrameCount >= PROMISING_HOLD_FRAME_COUNT) failure = null

      const graceFrameCount = holdFrameCount > 0 ? HOLD_FRAME_COUNT : 0
      if (soundTypes.length >= TIMEOUT_FRAME_COUNT + graceFrameCount) {
        failure = findCause(soundTypes)
        soundTypes = []
      }
      return failure
    }
  }
}

function findCause(soundTypes: readonly SoundType[]): ListenerFailure {
  const wasHeard = (expectedType: SoundType): boolean =>
    soundTypes.filter((type) => type === expectedType).length >= MIN_CAUSE_FRAME_COUNT

  if (wasHeard('voice')) return 'unsteady'
  if (wasHeard('quietTone')) return 'tooQuiet'
  return wasHeard('noise') ? 'noise' : 'silence'
}
