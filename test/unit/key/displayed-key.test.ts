import { chooseDisplayedKey, listKeyChoices } from '@keyhako/core'
import { expect, test } from 'vitest'

const planned = { keyShift: 1, octaveShift: 0 }
const last = { keyShift: 2, octaveShift: -1 }
const suggested = { keyShift: 3, octaveShift: 0, alternative: null }

test.each([
  ['browse', { planned, last, suggested }, 'suggested'],
  ['browse', { planned, last, suggested: null }, 'last'],
  ['browse', { planned, last: null, suggested: null }, undefined],
  ['own', { planned, last, suggested }, 'planned'],
  ['own', { planned: null, last, suggested }, 'last'],
  ['own', { planned: null, last: null, suggested }, 'suggested']
])('a %s row with %j shows the %s key', (rowKind, keys, expectedSource) => {
  expect(chooseDisplayedKey(rowKind, keys)?.source).toBe(expectedSource)
})

test.each([
  [65, ['suggested', 'original']],
  [70, ['suggested']]
])('a song that tops at %i offers %j', (originalHigh, expectedNames) => {
  const choices = listKeyChoices(
    { planned: null, last: null, suggested },
    { low: 48, high: 67 },
    { originalLow: 50, originalHigh }
  )
  expect(choices.map((choice) => choice.name)).toEqual(expectedNames)
})
