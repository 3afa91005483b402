import {
  NOTE_NAMINGS,
  convertHzToNote,
  convertNoteToHz,
  formatNote,
  parseNote
} from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import noteCases from '../../shared/cases/note-names.json'

test.each(noteCases)('MIDI $midi is $scientific and $karaoke', ({ midi, scientific, karaoke }) => {
  expect([formatNote(midi, 'scientific'), formatNote(midi, 'karaoke')]).toEqual([
    scientific,
    karaoke
  ])
})

test('every name parses back to its note', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 24, max: 108 }),
      fc.constantFrom(...NOTE_NAMINGS),
      (note, naming) => {
        expect(parseNote(formatNote(note, naming))).toBe(note)
      }
    )
  )
})

test.each([
  ['61', 61],
  ['Db4', 61],
  ['bb3', 58],
  [' ｍｉｄ２Ｃ＃ ', 61],
  ['C♯4', 61],
  ['hi A', 69],
  ['hiAb', 68]
])('"%s" parses as %i', (text, expectedNote) => {
  expect(parseNote(text)).toBe(expectedNote)
})

test.each(['', 'H4', 'C', 'mid3C', '60.5', '-1'])('"%s" is not a note', (text) => {
  expect(parseNote(text)).toBeNull()
})

test('A4 is 440 Hz', () => {
  expect([convertNoteToHz(69), convertHzToNote(440)]).toEqual([440, 69])
})
