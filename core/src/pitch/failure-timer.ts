import { convertSecondsToFrames } from './analysis-format'
import { HOLD_FRAME_COUNT } from './steady-note'
import type { Sound } from './voice-detector'

const TIMEOUT_FRAME_COUNT = convertSecondsToFrames(5)

/** A sound that lasts less than this in total, such as a cough, is not a failure's cause. */
const MIN_CAUSE_FRAME_COUNT = convertSecondsToFrames(0.6)

export type ListenerFailure = 'silence' | 'tooQuiet' | 'noise' | 'unsteady'

export interface FailureTimer {
  /** Returns the failure's cause once the timeout has expired. */
  addFrame(sound: Sound, isHolding: boolean): ListenerFailure | null
  restartTimer(): void
}

export function createFailureTimer(): FailureTimer {
  let soundTypes: Sound['type'][] = []

  return {
    addFrame(sound, isHolding) {
      soundTypes.push(sound.type)
      // A note that began before the timeout gets the time to finish.
      const frameLimit = TIMEOUT_FRAME_COUNT + (isHolding ? HOLD_FRAME_COUNT : 0)
      return soundTypes.length < frameLimit ? null : findCause(soundTypes)
    },
    restartTimer() {
      soundTypes = []
    }
  }
}

function findCause(soundTypes: readonly Sound['type'][]): ListenerFailure {
  const wasHeard = (expectedType: Sound['type']): boolean =>
    soundTypes.filter((type) => type === expectedType).length >= MIN_CAUSE_FRAME_COUNT

  if (wasHeard('voice')) return 'unsteady'
  if (wasHeard('quietTone')) return 'tooQuiet'
  return wasHeard('noise') ? 'noise' : 'silence'
}
