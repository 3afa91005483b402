import { NO_PICKS, drawPick } from '@keyhako/core'
import { beforeEach, describe, expect, test } from 'vitest'
import { createSeededRandom } from '../../../dev/seeded-random'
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

const DRAW_COUNT = 9000
const [songA, songB, songC] = createSongRefs('abc')

let phone
beforeEach(async () => {
  phone = await launchPhone()
})

const getPickCount = () => phone.autoPick.state.getState().pickCount

function drawPicks(pickCount) {
  return Promise.all(Array.from({ length: pickCount }, () => phone.autoPick.drawAnotherPick()))
}

/** How often each song is a session's first pick, relative to the rarest, to the nearest quarter. */
function measurePickRatios() {
  const getRandomNumber = createSeededRandom(1)
  const context = {
    library: phone.getLibrary(),
    now: phone.services.clock.getNow(),
    storedPicks: NO_PICKS,
    pickLimit: 1
  }
  const counts = new Map()
  for (let index = 0; index < DRAW_COUNT; index += 1) {
    const { id } = drawPick({ ...context, randomNumber: getRandomNumber() }).songRef
    counts.set(id, (counts.get(id) ?? 0) + 1)
  }
  const lowestCount = Math.min(...counts.values())
  return Object.fromEntries(
    Array.from(counts, ([id, count]) => [id, Math.round((4 * count) / lowestCount) / 4])
  )
}

describe('weights', () => {
  test('practice, a rating of 4 and any other song are drawn 2 : 1.5 : 1', async () => {
    await addListEntries(phone, [songA])
    await editListEntry(phone, songA, { practice: true })
    await savePerformance(phone, { songRef: songB, rating: 4, sungAt: '2020-01-01T12:00:00.000Z' })
    await savePerformance(phone, { songRef: songC, rating: 3, sungAt: '2020-01-01T12:00:00.000Z' })
    expect(measurePickRatios()).toEqual({ a: 2, b: 1.5, c: 1 })
  })

  test('a song in both My List and History counts once, with its highest weight', async () => {
    await addListEntries(phone, [songA, songB, songC])
    await editListEntry(phone, songA, { practice: true })
    for (const songRef of [songA, songB]) {
      await savePerformance(phone, { songRef, rating: 5, sungAt: '2020-01-01T12:00:00.000Z' })
      await savePerformance(phone, { songRef, rating: 2, sungAt: '2020-02-01T12:00:00.000Z' })
    }
    expect(measurePickRatios()).toEqual({ a: 2, b: 1.5, c: 1 })
  })
})

describe('the pool', () => {
  test('an empty pool costs no pick', async () => {
    expect(await phone.autoPick.openPick()).toEqual({ outcome: 'noSongs' })
    expect(getPickCount()).toBe(0)
  })

  test('a song is sung today whether it was logged or only marked', async () => {
    await addListEntries(phone, [songA, songB])
    await addSetlistItems(phone, [songA])
    await editSetlistItem(phone, songA, { sung: true })
    await savePerformance(phone, { songRef: songB })
    expect(await phone.autoPick.openPick()).toEqual({ outcome: 'allSung' })
  })

  test('no song repeats until every song has been drawn', async () => {
    await phone.premium.purchasePlan('monthly')
    await addListEntries(phone, createSongRefs('abcde'))
    for (let round = 0; round < 4; round += 1) {
      const songIds = (await drawPicks(5)).map(({ songRef }) => songRef.id)
      expect(songIds.sort()).toEqual(['a', 'b', 'c', 'd', 'e'])
    }
  })

  test('Another never returns the song on screen', async () => {
    await phone.premium.purchasePlan('monthly')
    await addListEntries(phone, [songA, songB])
    expect(joinSongIds(await drawPicks(20))).toMatch(/^((ab){10}|(ba){10})$/)
  })

  test('Another costs nothing when there is no other song', async () => {
    await addListEntries(phone, [songA])
    await phone.autoPick.openPick()
    expect(await phone.autoPick.drawAnotherPick()).toEqual({ outcome: 'noOtherSong' })
    expect(getPickCount()).toBe(1)
  })
})

describe('the free limit', () => {
  beforeEach(() => addListEntries(phone, createSongRefs('abcde')))

  test('refuses the fourth pick, also when all four are requested at once', async () => {
    const outcomes = (await drawPicks(4)).map(({ outcome }) => outcome)
    expect(outcomes).toEqual(['picked', 'picked', 'picked', 'limitReached'])
  })

  test('survives a relaunch', async () => {
    await drawPicks(3)
    phone = await launchPhone(phone.services)
    expect(await phone.autoPick.drawAnotherPick()).toEqual({ outcome: 'limitReached' })
  })

  test('ends with a purchase', async () => {
    await drawPicks(3)
    await phone.premium.purchasePlan('monthly')
    expect(await phone.autoPick.drawAnotherPick()).toMatchObject({ outcome: 'picked' })
  })

  test('reopening shows the last pick again at no cost', async () => {
    const { songRef } = (await drawPicks(3)).at(-1)
    expect(await phone.autoPick.openPick()).toMatchObject({ songRef })
    expect(getPickCount()).toBe(3)
  })

  test.each([
    ['sung', (songRef) => savePerformance(phone, { songRef })],
    ['accepted', () => phone.autoPick.acceptPick()]
  ])('reopening draws a new song once the pick is %s', async (_, finishPick) => {
    const { songRef } = await phone.autoPick.openPick()
    await finishPick(songRef)
    expect((await phone.autoPick.openPick()).songRef).not.toEqual(songRef)
    expect(getPickCount()).toBe(2)
  })
})

describe('Clear', () => {
  beforeEach(async () => {
    await addListEntries(phone, [songA, songB, songC])
    await addSetlistItems(phone, [songB, songA])
    await drawPicks(2)
  })

  test('empties the setlist and resets the pick count', async () => {
    await phone.autoPick.clearSession()
    expect(listTodaysItems(phone)).toEqual([])
    expect(getPickCount()).toBe(0)
  })

  test('Undo restores both', async () => {
    await phone.autoPick.restoreSession(await phone.autoPick.clearSession())
    expect(joinSongIds(listTodaysItems(phone))).toBe('ba')
    expect(getPickCount()).toBe(2)
  })
})
