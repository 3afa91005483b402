import { containsNote, convertHzToNote, SINGING_RANGE } from '../notes'
import { convertSecondsToFrames } from './analysis-format'
import { createFailureTimer, type ListenerFailure } from './failure-timer'
import { findHold, getSmoothedNote, HOLD_FRAME_COUNT, type Hold } from './steady-note'
import type { Sound } from './voice-detector'

/** A new hold of this length shows that the singer is trying again, and clears the problem. */
const RETRY_HOLD_FRAME_COUNT = convertSecondsToFrames(0.8)

/** Only `accepted` is final: listening continues after a failure or an out-of-range note. */
export type ListenerPhase = 'calibrating' | 'waiting' | 'holding' | 'accepted'

export interface OutOfRangeNote {
  note: number
  side: 'below' | 'above'
}

/** At most one field is set. It stays set until a new note is being held. */
interface Problem {
  /** A steady note outside C2–C6. */
  outOfRange: OutOfRangeNote | null
  /** Why about five seconds passed without a steady note. */
  failure: ListenerFailure | null
}

export interface NoteStatus extends Problem {
  phase: ListenerPhase
  /** The voice's fractional MIDI number, averaged over 300 ms. This is the note to display. */
  smoothedNote: number | null
  /** From 0 to 1 over the two seconds of a steady note. */
  holdProgress: number
  /** The MIDI number of the first steady note within C2–C6. It never changes once set. */
  accepted: number | null
}

export interface NoteTracker {
  addFrame(sound: Sound): NoteStatus
}

const NO_PROBLEM: Problem = { outOfRange: null, failure: null }

export function createNoteTracker(): NoteTracker {
  const history = new Array<number | null>(HOLD_FRAME_COUNT).fill(null)
  const failureTimer = createFailureTimer()
  let problem = NO_PROBLEM
  let framesSinceProblem = 0

  function reportProblem(newProblem: Partial<Problem>): void {
    problem = { ...NO_PROBLEM, ...newProblem }
    framesSinceProblem = 0
    failureTimer.restartTimer()
  }

  function isRetry({ frameCount }: Hold): boolean {
    return frameCount >= RETRY_HOLD_FRAME_COUNT && frameCount <= framesSinceProblem
  }

  return {
    addFrame(sound) {
      history.pop()
      history.unshift(sound.type === 'voice' ? convertHzToNote(sound.hz) : null)
      framesSinceProblem++
      const hold = findHold(history)

      if (hold?.frameCount === HOLD_FRAME_COUNT) {
        const note = Math.round(hold.meanNote)
        if (containsNote(SINGING_RANGE, note)) {
          const smoothedNote = hold.meanNote
          return { ...NO_PROBLEM, phase: 'accepted', smoothedNote, holdProgress: 1, accepted: note }
        }
        reportProblem({ outOfRange: { note, side: note < SINGING_RANGE.low ? 'below' : 'above' } })
      }

      const failure = failureTimer.addFrame(sound, hold !== null)
      if (failure) reportProblem({ failure })
      else if (hold && isRetry(hold)) problem = NO_PROBLEM

      return {
        ...problem,
        phase: hold ? 'holding' : 'waiting',
        smoothedNote: getSmoothedNote(history),
        holdProgress: (hold?.frameCount ?? 0) / HOLD_FRAME_COUNT,
        accepted: null
      }
    }
  }
}
