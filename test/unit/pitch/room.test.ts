import { describe, expect, test } from 'vitest'
import { concatenateAudio, mixAudio, synthesizeNoise } from '../../shared/synthesize-voice'
import {
  createHum,
  createQuietRoom,
  createSilence,
  createVoice,
  listenAfterQuiet,
  listenTo,
  SAMPLE_RATE
} from './support'

function listenOverBackground(voice: Float32Array, background: Float32Array) {
  return listenTo(mixAudio(concatenateAudio(createSilence(0.5), voice), background))
}

describe('hum', () => {
  test.each([50, 60, 100, 120, 440])('ignores a hum of %i Hz', (hz) => {
    expect(listenTo(createHum(hz, 4))).toMatchObject({
      phase: 'waiting',
      smoothedNote: null,
      outOfRange: null
    })
  })

  test('ignores a hum that follows the zeros of a starting microphone', () => {
    expect(listenTo(createSilence(0.3), createHum(120, 4)).accepted).toBeNull()
  })

  test('ignores a hum that continues after a lost buffer', () => {
    expect(listenTo(createHum(120, 1), createSilence(0.2), createHum(120, 3)).accepted).toBeNull()
  })

  test('ignores a hum that fades in over 150 ms', () => {
    const fadeLength = 0.15 * SAMPLE_RATE
    const hum = createHum(120, 4).map((sample, index) => sample * Math.min(1, index / fadeLength))
    expect(listenTo(hum).accepted).toBeNull()
  })

  test.each([43, 59, 66, 71])('accepts note %i at 10 dB above a 120 Hz hum', (note) => {
    expect(listenOverBackground(createVoice(note), createHum(120, 3)).accepted).toBe(note)
  })
})

describe('the level of the room', () => {
  test.each([40, 60, 80])('accepts note %i at 10 dB above a loud room', (note) => {
    const room = synthesizeNoise(SAMPLE_RATE, { seconds: 3, levelDb: -22 })
    expect(listenOverBackground(createVoice(note, { levelDb: -12 }), room).accepted).toBe(note)
  })

  test.each(['white', 'pink', 'brown'] as const)('rejects a burst of %s noise', (color) => {
    const noise = synthesizeNoise(SAMPLE_RATE, { seconds: 4, levelDb: -15, color })
    expect(listenAfterQuiet(noise)).toMatchObject({ accepted: null, outOfRange: null })
  })

  test('accepts a voice behind a noise gate', () => {
    expect(listenTo(createSilence(0.5), createVoice(55)).accepted).toBe(55)
  })

  test('accepts a singer who starts early and then takes a breath', () => {
    const earlyStart = createVoice(53, { seconds: 1 })
    expect(listenTo(earlyStart, createQuietRoom(0.3), createVoice(55)).accepted).toBe(55)
  })

  test('accepts a voice with its reflections', () => {
    const voice = createVoice(62, { vibratoCents: 60 })
    const reflections = [0.013, 0.029, 0.047, 0.083, 0.131].map((delaySeconds, index) =>
      concatenateAudio(createSilence(delaySeconds), voice).map((sample) => sample / (index + 2))
    )
    expect(listenAfterQuiet(reflections.reduce(mixAudio, voice)).accepted).toBe(62)
  })
})
