import { explainKey, suggestKey } from '@keyhako/core'
import { expect, test } from 'vitest'
import { createI18n } from '../../../mobile/src/i18n/i18n'
import { createHeadline, listKeyFacts } from '../../../mobile/src/song/key-explanation-text'

const { t } = createI18n('en')

function explainInWords(voice, song, chosenKey?) {
  const suggestion = suggestKey(voice, song)
  const key = chosenKey ?? suggestion
  const explanation = explainKey(voice, song, key)
  return [
    createHeadline(t, explanation, key, suggestion),
    ...listKeyFacts(t, explanation, key, suggestion)
  ]
}

test('names the top note and the keys that fit', () => {
  expect(explainInWords({ low: 43, high: 68 }, { low: 47, high: 71 })).toEqual([
    '−3 fits your top note',
    'Keys −4 to −3 stay in your range.'
  ])
})

test('says that the original key fits when centring moved the song', () => {
  expect(explainInWords({ low: 48, high: 72 }, { low: 50, high: 62 })).toEqual([
    '+4 centres it in your range',
    'Keys −2 to +7 stay in your range.',
    'The original key fits too.'
  ])
})

test('counts the semitones that stay out of reach', () => {
  expect(explainInWords({ low: 48, high: 64 }, { low: 47, high: 69 })).toEqual([
    '−5 fits your top note',
    'The lowest note stays 6 semitones out of reach.'
  ])
})

test('says when the top note needs falsetto', () => {
  expect(explainInWords({ low: 48, high: 64, falsettoHigh: 72 }, { low: 47, high: 69 })).toEqual([
    '+1 fits your low note',
    'The top note needs your falsetto.',
    'Keys +1 to +3 fit with falsetto.'
  ])
})

test('offers the octave as an alternative, never added to −7', () => {
  expect(explainInWords({ low: 48, high: 67 }, { low: 57, high: 74 })).toContain(
    'Or set +4 and sing an octave lower.'
  )
})

test('leads with the octave when −7 is not enough', () => {
  expect(explainInWords({ low: 45, high: 64 }, { low: 55, high: 74 })[1]).toBe(
    'Set the machine to +2 and sing an octave lower.'
  )
})

test("says when the song's own falsetto passes the singer's", () => {
  const sentences = explainInWords(
    { low: 48, high: 67, falsettoHigh: 70 },
    { low: 50, high: 65, falsettoHigh: 72 }
  )
  expect(sentences).toContain("The song's falsetto (dashed) goes 2 semitones past your top.")
})

test('describes a chosen key that is too high', () => {
  expect(
    explainInWords({ low: 43, high: 68 }, { low: 47, high: 71 }, { keyShift: -2, octaveShift: 0 })
  ).toEqual(['−2 goes past your range', 'The top note stays 1 semitone out of reach.'])
})

test('does not call a key centred when ±7 stopped it short of the centre', () => {
  expect(explainInWords({ low: 43, high: 68 }, { low: 64, high: 74 })[0]).toBe('−7 fits your range')
})
