import { TZDate } from '@date-fns/tz'
import { findDayHeading, sortPerformances } from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createPerformances, ratingArbitrary, scoreArbitrary } from '../../shared/performances'

describe('sorting', () => {
  test('puts a score of 0 before no score', () => {
    const performances = createPerformances([88, null, 0, 92].map((score) => ({ score })))
    expect(sortPerformances(performances, 'score').map(({ score }) => score)).toEqual([
      92,
      88,
      0,
      null
    ])
  })

  test('by date returns its input without copying it', () => {
    const performances = createPerformances([{}, {}])
    expect(sortPerformances(performances, 'date')).toBe(performances)
  })

  test.each(['score', 'rating'] as const)('by %s equals a stable sort with null last', (order) => {
    const fieldsArbitrary = fc.record({ score: fc.option(scoreArbitrary), rating: ratingArbitrary })
    fc.assert(
      fc.property(fc.array(fieldsArbitrary, { size: 'medium' }), (fieldsList) => {
        const performances = createPerformances(fieldsList)
        const expected = performances.toSorted(
          (first, second) => (second[order] ?? -1) - (first[order] ?? -1)
        )
        expect(sortPerformances(performances, order)).toEqual(expected)
      })
    )
  })
})

describe.each(['Asia/Tokyo', 'America/Los_Angeles'])('day headings in %s', (timeZone) => {
  const createTime = (day, hours, minutes = 0) => new TZDate(2027, 0, day, hours, minutes, timeZone)

  test('date a song after midnight to the evening before', () => {
    expect(findDayHeading(createTime(9, 1), null)).toBe('2027-01-08')
  })

  test('do not split a session at midnight', () => {
    expect(findDayHeading(createTime(8, 23), createTime(9, 1))).toBeNull()
  })

  test('split two rows on either side of 06:00', () => {
    expect(findDayHeading(createTime(9, 5, 59), createTime(9, 6))).toBe('2027-01-08')
  })
})
