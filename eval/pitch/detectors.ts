import { createNoteListener } from '@keyhako/core'
import { PitchDetector } from 'pitchy'

const ESTIMATES_PER_SECOND = 50

/** The middle of the listener's 40 ms window, plus half a typical period. */
const LISTENER_DELAY_SECONDS = 0.022

/** The shortest power of two that holds two periods of C2 at 44.1 and 48 kHz. */
const PITCHY_WINDOW_LENGTH = 2048

export interface Audio {
  sampleRate: number
  samples: Float32Array
}

export interface Estimate {
  /** The time of the middle of the analyzed window. */
  seconds: number
  hz: number | null
}

export function runListener({ sampleRate, samples }: Audio): {
  estimates: Estimate[]
  accepted: number | null
} {
  const listener = createNoteListener(sampleRate)
  const getOffset = (index: number): number =>
    Math.ceil((index * sampleRate) / ESTIMATES_PER_SECOND)
  const estimates: Estimate[] = []
  let accepted: number | null = null
  for (let index = 1; getOffset(index) <= samples.length; index++) {
    const reading = listener.push(samples.subarray(getOffset(index - 1), getOffset(index)))
    const seconds = index / ESTIMATES_PER_SECOND - LISTENER_DELAY_SECONDS
    estimates.push({ seconds, hz: reading.hz })
    accepted = reading.accepted
  }
  return { estimates, accepted }
}

/** Keeps every estimate, whatever its clarity: a threshold would only add missed frames. */
export function runPitchy({ sampleRate, samples }: Audio): Estimate[] {
  const detector = PitchDetector.forFloat32Array(PITCHY_WINDOW_LENGTH)
  const hopLength = Math.round(sampleRate / ESTIMATES_PER_SECOND)
  const estimates: Estimate[] = []
  for (let start = 0; start + PITCHY_WINDOW_LENGTH <= samples.length; start += hopLength) {
    const window = samples.subarray(start, start + PITCHY_WINDOW_LENGTH)
    const [hz] = detector.findPitch(window, sampleRate)
    estimates.push({ seconds: (start + PITCHY_WINDOW_LENGTH / 2) / sampleRate, hz: hz || null })
  }
  return estimates
}
