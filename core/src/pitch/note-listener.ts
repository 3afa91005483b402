import { containsNote, convertHzToNote, SINGING_RANGE } from '../notes'
import { createDecimator } from './decimator'
import { createFailureDetector, type ListenerFailure } from './failure-detector'
import { findHold, HOLD_FRAME_COUNT } from './steady-note'
import { createVoiceDetector } from './voice-detector'

const MIN_SAMPLE_RATE_HZ = 8000
const MAX_SAMPLE_RATE_HZ = 96_000

/** Only `accepted` is final: the listener keeps listening after a failure or an out-of-range note. */
export type ListenerPhase = 'calibrating' | 'waiting' | 'holding' | 'accepted'

export interface OutOfRangeNote {
  note: number
  side: 'below' | 'above'
}

export interface ListenerReading {
  phase: ListenerPhase
  /** The unsmoothed pitch of the last 40 ms, of any source: a hum has one too. */
  hz: number | null
  /** The voice's fractional MIDI number, averaged over 300 ms. This is the note to display. */
  smoothedNote: number | null
  /** From 0 to 1 over the two seconds of a steady note. */
  holdProgress: number
  /** The MIDI number of the first steady note within C2–C6. It never changes once set. */
  accepted: number | null
  /** A steady note outside C2–C6. It stays set until a note within the range is being held. */
  outOfRange: OutOfRangeNote | null
  /** Set after about five seconds without a steady note, until a new note is being held. */
  failure: ListenerFailure | null
}

export interface NoteListener {
  /** Takes mono samples in [-1, 1]. Returns the same object until another 20 ms are complete. */
  push(samples: Float32Array): ListenerReading
}

const INITIAL_READING: ListenerReading = {
  phase: 'calibrating',
  hz: null,
  smoothedNote: null,
  holdProgress: 0,
  accepted: null,
  outOfRange: null,
  failure: null
}

/** Listens for one steady note. Create a new listener for each attempt. */
export function createNoteListener(sampleRate: number): NoteListener {
  if (!(sampleRate >= MIN_SAMPLE_RATE_HZ && sampleRate <= MAX_SAMPLE_RATE_HZ)) {
    throw new RangeError(
      `sampleRate must be from ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz, got ${sampleRate}`
    )
  }
  const voiceDetector = createVoiceDetector()
  const failureDetector = createFailureDetector()
  const history = new Array<number | null>(HOLD_FRAME_COUNT).fill(null)
  let reading = INITIAL_READING

  const decimator = createDecimator(sampleRate, (frame) => {
    const sound = voiceDetector.analyzeFrame(frame)
    reading = { ...reading, hz: sound.hz }
    if (reading.accepted !== null || !voiceDetector.isCalibrated()) return

    history.pop()
    history.unshift(sound.type === 'voice' ? convertHzToNote(sound.hz) : null)
    const hold = findHold(history)
    reading.phase = hold ? 'holding' : 'waiting'
    reading.smoothedNote = hold?.currentNote ?? null
    reading.holdProgress = (hold?.frameCount ?? 0) / HOLD_FRAME_COUNT
    reading.failure = failureDetector.addFrame(sound.type, hold?.frameCount ?? 0)
    if (hold?.frameCount !== HOLD_FRAME_COUNT) return

    const note = Math.round(hold.meanNote)
    if (containsNote(SINGING_RANGE, note)) {
      reading = { ...reading, phase: 'accepted', accepted: note, outOfRange: null, failure: null }
    } else {
      reading.outOfRange = { note, side: note < SINGING_RANGE.low ? 'below' : 'above' }
    }
  })

  return {
    push(samples) {
      decimator.push(samples)
      return reading
    }
  }
}
