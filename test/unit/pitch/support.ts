import { createNoteListener } from '@keyhako/core'
import {
  concatenateAudio,
  synthesizeNoise,
  synthesizeVoice,
  type VoiceOptions
} from '../../shared/synthesize-voice'

export const SAMPLE_RATE = 16_000

export function createVoice(note: number, options: Partial<VoiceOptions> = {}) {
  return synthesizeVoice(SAMPLE_RATE, { note, seconds: 2.3, ...options })
}

export function createQuietRoom(seconds = 0.5) {
  return synthesizeNoise(SAMPLE_RATE, { seconds })
}

export function createSilence(seconds: number) {
  return new Float32Array(Math.round(seconds * SAMPLE_RATE))
}

/** A steady tone with two overtones, at about -30 dBFS. */
export function createHum(hz: number, seconds: number) {
  return createSilence(seconds).map((_, index) => {
    const angle = (2 * Math.PI * hz * index) / SAMPLE_RATE
    return 0.04 * Math.sin(angle) + 0.016 * Math.sin(2 * angle) + 0.008 * Math.sin(3 * angle)
  })
}

/** Returns a new listener's reading at the end of the clips. */
export function listenTo(...clips: Float32Array[]) {
  return createNoteListener(SAMPLE_RATE).push(concatenateAudio(...clips))
}

export function listenAfterQuiet(...clips: Float32Array[]) {
  return listenTo(createQuietRoom(), ...clips)
}
