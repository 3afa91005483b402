import { getTopNote } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  fitKeyboardSpan,
  getRangeBounds,
  layOutKeyboard
} from '../../../mobile/src/ui/keyboard/keyboard-layout'
import { voiceArbitrary } from '../../shared/arbitraries'

test('every range lies inside the keyboard fitted to it', () => {
  fc.assert(
    fc.property(fc.array(voiceArbitrary, { minLength: 1, maxLength: 3 }), (ranges) => {
      const layout = layOutKeyboard(fitKeyboardSpan(ranges))
      for (const range of ranges) {
        const { left, right } = getRangeBounds(layout, range.low, getTopNote(range))
        expect(left > 0 && left < right && right < 100).toBe(true)
      }
    })
  )
})

test('a black key straddles the line between its white neighbours', () => {
  expect(layOutKeyboard({ low: 60, high: 62 }).get(61)).toEqual({ left: 35, right: 65 })
})
