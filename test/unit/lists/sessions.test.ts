import { TZDate } from '@date-fns/tz'
import {
  findSessionPerformance,
  getSessionDate,
  listCarryOverItems,
  planCarryOver,
  planDeclineCarryOver
} from '@keyhako/core'
import { beforeEach, describe, expect, test } from 'vitest'
import { listPickCandidates } from '../../../core/src/setlist/pick-pool'
import { createManualClock } from '../../../dev/memory-services'
import {
  addListEntries,
  addSetlistItems,
  createSongRefs,
  editListEntry,
  editSetlistItem,
  joinSongIds,
  listTodaysItems
} from '../../shared/lists'
import { launchPhone, savePerformance } from '../../shared/phone'

const HOUR_MS = 3_600_000
const WEEK_MS = 7 * 24 * HOUR_MS
const [songA, songB] = createSongRefs('ab')

let phone
const getNow = () => phone.services.clock.getNow()
const advanceTime = (durationMs) => phone.services.clock.advanceTime(durationMs)
const getPoolSongIds = () => joinSongIds(listPickCandidates(phone.getLibrary(), getNow()))
const getOfferedSongIds = () =>
  joinSongIds(listCarryOverItems(phone.getLibrary(), getSessionDate(getNow())))

describe.each([
  ['Tokyo', 'Asia/Tokyo', '2027-01-08T22:00:00+09:00', 8],
  ['Los Angeles', 'America/Los_Angeles', '2027-01-08T22:00:00-08:00', 8],
  ['Los Angeles as DST starts', 'America/Los_Angeles', '2027-03-13T22:00:00-08:00', 7],
  ['Los Angeles as DST ends', 'America/Los_Angeles', '2027-11-06T22:00:00-07:00', 9]
])('a session from 22:00 in %s', (_, timeZone, startTime, hoursUntilSix) => {
  beforeEach(async () => {
    phone = await launchPhone({ clock: createManualClock(new TZDate(startTime, timeZone)) })
    await addListEntries(phone, createSongRefs('abcd'))
    await addSetlistItems(phone, createSongRefs('abcd'))
    await savePerformance(phone, { songRef: songA, score: 90 })
    for (let index = 0; index < 3; index += 1) await phone.autoPick.drawAnotherPick()
    advanceTime(hoursUntilSix * HOUR_MS - 1)
    await savePerformance(phone, { songRef: songB })
  })

  describe('just before 06:00', () => {
    test('keeps its setlist, ticked on both sides of midnight', () => {
      expect(listTodaysItems(phone).map(({ sung }) => sung)).toEqual([true, true, false, false])
    })

    test('keeps its scores', () => {
      expect(findSessionPerformance(phone.getLibrary(), getNow(), songA).score).toBe(90)
    })

    test('keeps its sung songs out of the pool', () => {
      expect(getPoolSongIds()).toBe('cd')
    })

    test('keeps its pick count', async () => {
      expect(await phone.autoPick.drawAnotherPick()).toEqual({ outcome: 'limitReached' })
    })
  })

  describe('relaunched at 06:00', () => {
    beforeEach(async () => {
      advanceTime(1)
      phone = await launchPhone(phone.services)
    })

    test('has an empty setlist, and offers the unsung rows', () => {
      expect(listTodaysItems(phone)).toEqual([])
      expect(getOfferedSongIds()).toBe('cd')
    })

    test('has every song in the pool again', () => {
      expect(getPoolSongIds()).toBe('abcd')
    })

    test('counts picks from zero', async () => {
      expect(await phone.autoPick.openPick()).toMatchObject({ picks: { pickCount: 1 } })
    })
  })
})

describe('carrying over', () => {
  const carryOver = () => phone.libraryStore.saveRows(planCarryOver)

  beforeEach(async () => {
    phone = await launchPhone()
    await addListEntries(phone, [songA], { keyShift: -1, octaveShift: 0 })
    await addSetlistItems(phone, createSongRefs('xy'))
    advanceTime(WEEK_MS)
    await addSetlistItems(phone, createSongRefs('abc'))
    await editSetlistItem(phone, songB, { plannedKey: 3 })
    advanceTime(WEEK_MS)
  })

  test('offers only the latest earlier session', () => {
    expect(getOfferedSongIds()).toBe('abc')
  })

  test("appends the rows that today's setlist lacks", async () => {
    await addSetlistItems(phone, createSongRefs('db'))
    await carryOver()
    expect(joinSongIds(listTodaysItems(phone))).toBe('dbac')
  })

  test('gives a row the key now planned in My List, else its own', async () => {
    await editListEntry(phone, songA, { plannedKey: -4 })
    await carryOver()
    expect(listTodaysItems(phone).map(({ plannedKey }) => plannedKey)).toEqual([-4, 3, null])
  })

  test.each([
    ['accepting', planCarryOver],
    ['declining', planDeclineCarryOver]
  ])('%s does not reveal an offer from an older session', async (_, plan) => {
    await phone.libraryStore.saveRows(plan)
    expect(getOfferedSongIds()).toBe('')
  })

  test('Undo restores the offer', async () => {
    await phone.libraryStore.undoChanges(await carryOver())
    expect(getOfferedSongIds()).toBe('abc')
  })
})
