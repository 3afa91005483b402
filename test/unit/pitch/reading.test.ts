import { describe, expect, test } from 'vitest'
import { synthesizeNoise } from '../../shared/synthesize-voice'
import {
  createQuietRoom,
  createSilence,
  createVoice,
  listenAfterQuiet,
  listenTo,
  SAMPLE_RATE
} from './support'

describe('progress', () => {
  test('calibrates at first', () => {
    expect(listenTo(createQuietRoom(0.3)).phase).toBe('calibrating')
  })

  test('waits after half a second of quiet', () => {
    expect(listenAfterQuiet()).toMatchObject({ phase: 'waiting', hz: null, holdProgress: 0 })
  })

  test('is halfway after one second of a note', () => {
    expect(listenAfterQuiet(createVoice(60, { seconds: 1 }))).toMatchObject({
      phase: 'holding',
      holdProgress: expect.closeTo(0.5, 1)
    })
  })

  test('smooths vibrato out of the displayed note', () => {
    const { smoothedNote } = listenAfterQuiet(createVoice(60.3, { seconds: 1, vibratoCents: 100 }))
    expect(Math.abs(smoothedNote! - 60.3)).toBeLessThan(0.25)
  })

  test('waits again when the singer stops', () => {
    expect(listenAfterQuiet(createVoice(60, { seconds: 1 }), createQuietRoom())).toMatchObject({
      phase: 'waiting',
      smoothedNote: null,
      holdProgress: 0
    })
  })
})

describe('failures', () => {
  test('reports none in the first four seconds', () => {
    expect(listenTo(createQuietRoom(4)).failure).toBeNull()
  })

  test('reports silence for a quiet room', () => {
    expect(listenTo(createQuietRoom(6)).failure).toBe('silence')
  })

  test('reports silence for a muted microphone', () => {
    expect(listenTo(createSilence(6)).failure).toBe('silence')
  })

  test('reports noise for loud unpitched sound', () => {
    const noise = synthesizeNoise(SAMPLE_RATE, { seconds: 6, levelDb: -20 })
    expect(listenTo(noise).failure).toBe('noise')
  })

  test('reports tooQuiet for a voice that never rises above the room', () => {
    expect(listenTo(createVoice(60, { seconds: 6 })).failure).toBe('tooQuiet')
  })

  test('reports unsteady for a slide that never settles', () => {
    expect(listenAfterQuiet(createVoice(50, { seconds: 7.2, endNote: 62 })).failure).toBe(
      'unsteady'
    )
  })

  test('lets a note that began before the timeout continue', () => {
    const lateNote = createVoice(60, { seconds: 0.7 })
    expect(listenTo(createQuietRoom(5), lateNote).failure).toBeNull()
  })

  test('clears the failure when a new note is being held', () => {
    expect(listenTo(createQuietRoom(6), createVoice(60, { seconds: 1 })).failure).toBeNull()
  })
})

describe('after an out-of-range note', () => {
  test('keeps reporting it while the singer breathes', () => {
    const { outOfRange } = listenAfterQuiet(createVoice(34), createQuietRoom(2))
    expect(outOfRange).toEqual({ note: 34, side: 'below' })
  })

  test('accepts a note within the range', () => {
    expect(listenAfterQuiet(createVoice(34), createQuietRoom(), createVoice(38))).toMatchObject({
      accepted: 38,
      outOfRange: null
    })
  })
})
