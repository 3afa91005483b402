import { TZDate } from '@date-fns/tz'
import { getSessionDate, getTimeInSession } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test('any time chosen on a session day belongs to that session', () => {
  const day = new TZDate(2027, 0, 5, 'Asia/Tokyo')
  fc.assert(
    fc.property(fc.record({ hours: fc.nat(23), minutes: fc.nat(59) }), (time) => {
      expect(getSessionDate(getTimeInSession(day, time))).toBe('2027-01-05')
    })
  )
})
