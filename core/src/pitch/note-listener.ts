import { createDecimator } from './decimator'
import { createNoteTracker, type NoteStatus } from './note-tracker'
import { createVoiceDetector } from './voice-detector'

const MIN_SAMPLE_RATE_HZ = 8000
const MAX_SAMPLE_RATE_HZ = 96_000

export interface ListenerReading extends NoteStatus {
  /** The unsmoothed pitch of the last 40 ms, of any source: a hum has one too. */
  hz: number | null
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
  const noteTracker = createNoteTracker()
  let reading = INITIAL_READING

  const decimator = createDecimator(sampleRate, (frame) => {
    const sound = voiceDetector.analyzeFrame(frame)
    const isTracking = voiceDetector.isCalibrated() && reading.accepted === null
    reading = { ...(isTracking ? noteTracker.addFrame(sound) : reading), hz: sound.hz }
  })

  return {
    push(samples) {
      decimator.push(samples)
      return reading
    }
  }
}
