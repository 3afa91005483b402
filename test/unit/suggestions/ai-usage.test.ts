import { advanceAiUsage, countSecondsUntilAiReset } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const timeZones = fc.constantFrom(
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC'
)
const times = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true
})

test('aiDay never moves back, and the count resets only when it moves', () => {
  fc.assert(
    fc.property(times, timeZones, (now, timeZone) => {
      const usage = advanceAiUsage({ aiDay: '2027-01-08', aiUsedToday: 3 }, now, timeZone)
      expect(usage.aiDay >= '2027-01-08').toBe(true)
      expect(usage.aiUsedToday).toBe(usage.aiDay === '2027-01-08' ? 3 : 0)
    })
  )
})

test('the count resets after the announced number of seconds, and not a second earlier', () => {
  const missingMidnightEve = [new Date('2026-09-05T12:00:00Z'), 'America/Santiago']
  const missingMidnightDay = [new Date('2026-09-06T12:00:00Z'), 'America/Santiago']
  fc.assert(
    fc.property(times, timeZones, (now, timeZone) => {
      const { aiDay } = advanceAiUsage({ aiDay: null, aiUsedToday: 0 }, now, timeZone)
      const getCountAfter = (seconds) =>
        advanceAiUsage(
          { aiDay, aiUsedToday: 3 },
          new Date(now.getTime() + seconds * 1000),
          timeZone
        ).aiUsedToday
      const seconds = countSecondsUntilAiReset(aiDay, now, timeZone)
      expect([getCountAfter(seconds - 1), getCountAfter(seconds)]).toEqual([3, 0])
    }),
    { examples: [missingMidnightEve, missingMidnightDay] }
  )
})
