import { createNoteListener, listNotes, parseNote, SINGING_RANGE } from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  concatenateAudio,
  mixAudio,
  synthesizeNoise,
  synthesizeVoice
} from '../../shared/synthesize-voice'
import { createVoice, listenAfterQuiet, listenTo, SAMPLE_RATE } from './support'

function listenAtRate(sampleRate: number, note: number, harmonics?: number[]) {
  const room = synthesizeNoise(sampleRate, { seconds: 0.5, color: 'white' })
  const voice = synthesizeVoice(sampleRate, { note, seconds: 2.1, harmonics })
  return createNoteListener(sampleRate).push(concatenateAudio(room, voice))
}

describe('notes within C2–C6', () => {
  test.each([8000, 22_050, 48_000])('accepts each semitone at %i Hz', (sampleRate) => {
    const notes = listNotes(SINGING_RANGE)
    expect(notes.map((note) => listenAtRate(sampleRate, note).accepted)).toEqual(notes)
  })

  test.each([8001, 11_025, 32_000, 44_100, 96_000])('accepts each C at %i Hz', (sampleRate) => {
    const notes = [36, 48, 60, 72, 84]
    expect(notes.map((note) => listenAtRate(sampleRate, note).accepted)).toEqual(notes)
  })

  test.each([
    { name: 'a pure tone', harmonics: [1] },
    { name: 'a louder second harmonic', harmonics: [0.35, 1, 0.25, 0.1] },
    { name: 'a louder third harmonic', harmonics: [0.4, 0.4, 1] },
    { name: 'a missing fundamental', harmonics: [0, 1, 0.7, 0.5, 0.3] }
  ])('finds the fundamental of $name', ({ harmonics }) => {
    const notes = listNotes(SINGING_RANGE).filter((note) => note % 4 === 0)
    const readings = notes.map((note) => listenAfterQuiet(createVoice(note, { harmonics })))
    expect(readings.map(({ accepted }) => accepted)).toEqual(notes)
  })

  test('accepts any vowel, level and vibrato', () => {
    const noteArbitrary = fc.integer({ min: SINGING_RANGE.low, max: SINGING_RANGE.high })
    const optionsArbitrary = fc.record({
      vowel: fc.constantFrom('a', 'e', 'i', 'o', 'u'),
      levelDb: fc.integer({ min: -50, max: -12 }),
      vibratoCents: fc.integer({ min: 0, max: 120 }),
      vibratoHz: fc.double({ min: 4.5, max: 7, noNaN: true })
    })
    fc.assert(
      fc.property(noteArbitrary, optionsArbitrary, (note, options) => {
        expect(listenAfterQuiet(createVoice(note, options)).accepted).toBe(note)
      }),
      { numRuns: 50 }
    )
  })

  test('accepts a soprano with a vibrato of two semitones to either side', () => {
    expect(listenAfterQuiet(createVoice(81, { vibratoCents: 200 })).accepted).toBe(81)
  })

  test('accepts a voice with breath noise as loud as its tone', () => {
    const breath = synthesizeNoise(SAMPLE_RATE, { seconds: 2.3, levelDb: -20, color: 'white' })
    expect(listenAfterQuiet(mixAudio(createVoice(64, { vowel: 'u' }), breath)).accepted).toBe(64)
  })

  test.each([36, 60, 84])('accepts note %i through heavy clipping', (note) => {
    const voice = createVoice(note, { levelDb: 3 })
    const clippedVoice = voice.map((sample) => Math.max(-1, Math.min(1, sample)))
    expect(listenAfterQuiet(clippedVoice).accepted).toBe(note)
  })

  test('reports the frequency within 100 ms of the first sample', () => {
    expect(listenTo(createVoice(57).subarray(0, SAMPLE_RATE / 10)).hz).toBeCloseTo(220, 0)
  })
})

describe('notes outside C2–C6', () => {
  test.each([
    ['E1', 'below'],
    ['A1', 'below'],
    ['B1', 'below'],
    ['C#6', 'above'],
    ['D6', 'above'],
    ['G6', 'above'],
    ['C7', 'above'],
    ['E7', 'above']
  ])('reports %s as %s the range', (name, side) => {
    const note = parseNote(name)!
    expect(listenAfterQuiet(createVoice(note))).toMatchObject({
      accepted: null,
      outOfRange: { note, side }
    })
  })

  test('never folds a whistle into the range', () => {
    const foldedNotes = listNotes({ low: 96, high: 112 }).filter(
      (note) => listenAtRate(SAMPLE_RATE, note, [1]).accepted !== null
    )
    expect(foldedNotes).toEqual([])
  })
})
