import { convertHzToNote } from '@keyhako/core'
import type { Clip } from './clips'
import { runListener, runPitchy, type Estimate } from './detectors'

const FRAME_TOLERANCE_SEMITONES = 0.5

/** Many singers hold a pitch between two semitones, and either one is correct. */
const NOTE_TOLERANCE_SEMITONES = 1

/** Half the 10 ms spacing of a reference track. */
const MAX_REFERENCE_DISTANCE_SECONDS = 0.005

export interface Accuracy {
  correctCount: number
  /** Held notes that were accepted as another note. */
  wrongClips: string[]
  missedClips: string[]
  /** Noises and phrases in which a note was accepted. */
  falsePositiveClips: string[]
  frameErrorPercent: number
  pitchyFrameErrorPercent: number
}

export function measureAccuracy(clips: readonly Clip[]): Accuracy {
  const results = clips.map((clip) => ({ clip, ...runListener(clip) }))
  const listClips = (outcome: Outcome): string[] =>
    results
      .filter(({ clip, accepted }) => getOutcome(clip.expectedNote, accepted) === outcome)
      .map(({ clip }) => clip.name)

  return {
    correctCount: listClips('correct').length,
    wrongClips: listClips('wrong'),
    missedClips: listClips('missed'),
    falsePositiveClips: listClips('falsePositive'),
    frameErrorPercent: getErrorPercent(
      results.flatMap(({ clip, estimates }) => measureFrameErrors(clip, estimates))
    ),
    pitchyFrameErrorPercent: getErrorPercent(
      clips.flatMap((clip) => measureFrameErrors(clip, runPitchy(clip)))
    )
  }
}

type Outcome = 'correct' | 'wrong' | 'missed' | 'falsePositive' | 'trueNegative'

function getOutcome(expectedNote: number | null, accepted: number | null): Outcome {
  if (expectedNote === null) return accepted === null ? 'trueNegative' : 'falsePositive'
  if (accepted === null) return 'missed'
  return Math.abs(accepted - expectedNote) < NOTE_TOLERANCE_SEMITONES ? 'correct' : 'wrong'
}

/** Returns the error in semitones wherever the reference is voiced. A missed frame is Infinity. */
function measureFrameErrors(clip: Clip, estimates: readonly Estimate[]): number[] {
  return estimates.flatMap(({ seconds, hz }) => {
    const reference = clip.voicedFrames.find(
      (frame) => Math.abs(frame.seconds - seconds) <= MAX_REFERENCE_DISTANCE_SECONDS
    )
    if (!reference) return []
    return hz === null ? Infinity : Math.abs(convertHzToNote(hz) - convertHzToNote(reference.hz))
  })
}

function getErrorPercent(errors: readonly number[]): number {
  return (100 * errors.filter((error) => error > FRAME_TOLERANCE_SEMITONES).length) / errors.length
}
