import { describe, expect, test } from 'vitest'
import { createQuietRoom, createVoice, listenAfterQuiet } from './support'

describe('a steady note', () => {
  test.each([1.5, 1.9])('rejects a note of %f s', (seconds) => {
    expect(listenAfterQuiet(createVoice(57, { seconds }), createQuietRoom(1)).accepted).toBeNull()
  })

  test.each([
    [57.4, 57],
    [57.6, 58]
  ])('rounds a mean of %f to %i', (note, expectedNote) => {
    expect(listenAfterQuiet(createVoice(note)).accepted).toBe(expectedNote)
  })

  test.each([12, 4])('rejects a slide of %i semitones in 4 s', (interval) => {
    const slide = createVoice(52, { seconds: 4, endNote: 52 + interval })
    expect(listenAfterQuiet(slide).accepted).toBeNull()
  })

  test('accepts a drift within 50 cents of the mean', () => {
    expect(listenAfterQuiet(createVoice(56.6, { endNote: 57.4 })).accepted).toBe(57)
  })

  test('accepts the note at the end of a slide', () => {
    const slide = createVoice(52, { seconds: 1, endNote: 64 })
    expect(listenAfterQuiet(slide, createVoice(64)).accepted).toBe(64)
  })

  test.each([1, 12])('rejects two short notes %i semitones apart', (interval) => {
    const notes = [57, 57 + interval].map((note) => createVoice(note, { seconds: 1.3 }))
    expect(listenAfterQuiet(...notes).accepted).toBeNull()
  })

  test('keeps the first accepted note', () => {
    expect(listenAfterQuiet(createVoice(48), createVoice(60), createQuietRoom(8))).toMatchObject({
      phase: 'accepted',
      accepted: 48,
      holdProgress: 1,
      failure: null
    })
  })
})

describe('interruptions', () => {
  const halfNote = createVoice(57, { seconds: 1 })

  test('tolerates a dropout of 200 ms', () => {
    expect(listenAfterQuiet(halfNote, createQuietRoom(0.2), halfNote).accepted).toBe(57)
  })

  test.each([45, 59, 69])('tolerates 160 ms on note %i', (outlierNote) => {
    const outlier = createVoice(outlierNote, { seconds: 0.16 })
    expect(listenAfterQuiet(halfNote, outlier, halfNote).accepted).toBe(57)
  })

  test('restarts the hold after a dropout of 300 ms', () => {
    const { holdProgress } = listenAfterQuiet(halfNote, createQuietRoom(0.3), halfNote)
    expect(holdProgress).toBeCloseTo(0.5, 1)
  })

  test('rejects short dropouts that exceed 15% of the time', () => {
    const syllable = [createVoice(57, { seconds: 0.3 }), createQuietRoom(0.16)]
    const syllables = Array.from({ length: 10 }, () => syllable).flat()
    expect(listenAfterQuiet(...syllables).accepted).toBeNull()
  })
})
