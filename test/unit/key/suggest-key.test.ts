import {
  countSemitones,
  formatKeyShift,
  getTopNote,
  measureKeyFit,
  suggestKey
} from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { songRangeArbitrary, voiceArbitrary } from '../../shared/arbitraries'
import keyCases from '../../shared/cases/key.json'

function checkEveryPair(checkPair) {
  fc.assert(fc.property(voiceArbitrary, songRangeArbitrary, checkPair), { numRuns: 1000 })
}

test.each(keyCases)('$name', ({ voice, song, expected }) => {
  expect(suggestKey(voice, song)).toEqual(expected)
})

test('the key and its alternative stay within ±7', () => {
  checkEveryPair((voice, song) => {
    const { keyShift, alternative } = suggestKey(voice, song)
    expect(Math.max(Math.abs(keyShift), Math.abs(alternative?.keyShift ?? 0))).toBeLessThanOrEqual(
      7
    )
  })
})

test("the song's top note is always within reach", () => {
  checkEveryPair((voice, song) => {
    expect(song.high + countSemitones(suggestKey(voice, song))).toBeLessThanOrEqual(
      getTopNote(voice)
    )
  })
})

test('a song no wider than the chest range always fits it', () => {
  checkEveryPair((voice, song) => {
    fc.pre(song.high - song.low <= voice.high - voice.low)
    expect(measureKeyFit(voice, song, suggestKey(voice, song)).status).toBe('fits')
  })
})

test.each([
  [-3, '−3'],
  [0, '±0'],
  [7, '+7']
])('key %i is written %s', (keyShift, expectedText) => {
  expect(formatKeyShift(keyShift)).toBe(expectedText)
})
