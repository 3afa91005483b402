import { getSongRef } from '@keyhako/core'
import { describe, expect, test } from 'vitest'
import { addListEntries, addSetlistItems } from '../shared/lists'
import { findSongRef } from '../shared/phone'
import { readStarterCatalog } from '../shared/starter-catalog'
import {
  expectHidden,
  expectText,
  expectVisible,
  fillField,
  findButton,
  findSongRow,
  openTab,
  swipeLeft,
  tapButton,
  tapStars,
  typeSearch
} from './support/actions'
import { setUpApp } from './support/app'
import {
  dragRowOnto,
  expectRowTitles,
  findSungCheckbox,
  listRowTitles,
  openSetlist,
  startRowDrag
} from './support/lists'

const TITLES = ['Lemon', 'Pretender', 'Your Song']
const SONG_REFS = TITLES.map(findSongRef)
const WEEK_MS = 7 * 86_400_000
const MAX_TAB_PRESSES = 40

const app = setUpApp()

async function planSongs(phone) {
  await addListEntries(phone, SONG_REFS, { keyShift: -3, octaveShift: 0 })
  await addSetlistItems(phone, SONG_REFS)
}

async function pressWithKeyboard(page, buttonName) {
  const button = findButton(page, buttonName)
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await button.evaluate((element) => element.matches(':focus')))
      return page.keyboard.press('Enter')
    await page.keyboard.press('Tab')
  }
  throw new Error(`${MAX_TAB_PRESSES} presses of Tab did not focus the button "${buttonName}"`)
}

describe('My List', () => {
  test('songs are added in a row by search, and by typing', async () => {
    const page = await app.openApp()
    await openTab(page, 'My List')
    await tapButton(page, 'Add songs')
    for (const title of ['Lemon', 'Pretender']) {
      await typeSearch(page, title)
      await findSongRow(page, title).click()
      await expectVisible(findSongRow(page, title).getByText('In My List'))
    }
    await typeSearch(page, 'Our School Song')
    await tapButton(page, 'Add custom song')
    await tapButton(page, 'Add song')
    await expectRowTitles(page, ['Lemon', 'Pretender', 'Our School Song'])
  })

  test('edits to the key, note and practice survive an accidental close, and are saved', async () => {
    const page = await app.openApp({ prepare: planSongs })
    await openTab(page, 'My List')
    await findSongRow(page, 'Lemon').click()
    await tapButton(page, 'Raise the key')
    await fillField(page, 'Note', 'Breathe before the bridge')
    await page.getByRole('checkbox', { name: 'Practice', exact: true }).click()
    await tapButton(page, 'Close')
    await tapButton(page, 'Keep editing')
    await tapButton(page, 'Save')

    await expectHidden(page.getByRole('dialog'))
    await expectText(page, 'Breathe before the bridge')
    await expectVisible(page.getByRole('checkbox', { name: 'Practice: Lemon', checked: true }))
    await expectVisible(findButton(page, 'Key −2 (planned). Details of Lemon'))
  })

  test('a swipe deletes an entry, and its setlist row stays until it is swiped too', async () => {
    const page = await app.openApp({ prepare: planSongs })
    await openTab(page, 'My List')
    await swipeLeft(findSongRow(page, 'Lemon'))
    await tapButton(page, 'Delete')
    await expectRowTitles(page, ['Pretender', 'Your Song'])

    await openSetlist(page)
    await expectVisible(findButton(page, 'Key −3 (planned). Details of Lemon'))
    await swipeLeft(findSongRow(page, 'Lemon'))
    await tapButton(page, 'Remove')
    await expectRowTitles(page, ['Pretender', 'Your Song'])
  })

  test('a row held at the edge scrolls a long list to its end', async () => {
    const songs = readStarterCatalog().slice(0, 25)
    const page = await app.openApp({
      prepare: (phone) => addListEntries(phone, songs.map(getSongRef))
    })
    const [firstTitle, lastTitle] = [songs[0].title, songs.at(-1).title]
    await openTab(page, 'My List')
    const tabBarY = (await page.getByRole('tab', { name: 'My List' }).boundingBox()).y

    await startRowDrag(page, firstTitle, tabBarY)
    const lastHandle = findButton(page, `Move ${lastTitle}`)
    await expect.poll(async () => (await lastHandle.boundingBox()).y).toBeLessThan(tabBarY - 60)
    await page.mouse.up()
    await expect
      .poll(async () => (await listRowTitles(page)).slice(-2))
      .toEqual([lastTitle, firstTitle])
  })

  test('the list is reordered by keyboard alone', async () => {
    const page = await app.openApp({ prepare: planSongs })
    await openTab(page, 'My List')
    await pressWithKeyboard(page, 'Move Lemon')
    await pressWithKeyboard(page, 'Move down')
    await expectText(page, 'Number 2 of 3')
    await pressWithKeyboard(page, 'Done')
    await pressWithKeyboard(page, 'Move Your Song')
    await pressWithKeyboard(page, 'To the top')
    await expectText(page, 'Number 1 of 3')
    await pressWithKeyboard(page, 'Done')
    await expectRowTitles(page, ['Your Song', 'Pretender', 'Lemon'])
  })
})

describe("today's setlist", () => {
  test("marking a row sung opens Log at today's key, and the row then shows the score", async () => {
    const page = await app.openApp({ prepare: planSongs })
    await openSetlist(page)
    await findSongRow(page, 'Lemon').click()
    await tapButton(page, 'Lower the key')
    await expectVisible(findButton(page, 'Key −4. Choose another'))
    await tapButton(page, 'Done')

    await findSungCheckbox(page, 'Lemon').click()
    await expectVisible(findButton(page, 'Key −4. Choose another'))
    await tapStars(page, 4)
    await fillField(page, 'Machine score', '94.118')
    await tapButton(page, 'Save')
    await openTab(page, 'My List')
    await expectText(page, 'Sung · 94.118')
  })

  test('rows carried over and dragged are shared in their new order', async () => {
    const page = await app.openApp({
      permissions: ['clipboard-read', 'clipboard-write'],
      async prepare(phone) {
        phone.services.clock.advanceTime(-WEEK_MS)
        await planSongs(phone)
      }
    })
    await openSetlist(page)
    await tapButton(page, 'Carry over')
    await expectRowTitles(page, TITLES)
    await dragRowOnto(page, 'Your Song', 'Pretender')
    await expectRowTitles(page, ['Lemon', 'Your Song', 'Pretender'])

    await tapButton(page, 'Share setlist')
    const sharedText = await page.evaluate(() => navigator.clipboard.readText())
    expect(sharedText.split('\n')).toEqual([
      expect.stringMatching(/^Setlist for /),
      '1. Lemon / 米津玄師 (key −3)',
      '2. Your Song / Elton John (key −3)',
      '3. Pretender / Official髭男dism (key −3)'
    ])
  })

  test('only a new draw costs a pick, and the fourth opens the paywall until Clear', async () => {
    const page = await app.openApp({ prepare: (phone) => addListEntries(phone, SONG_REFS) })
    const sheet = page.getByRole('dialog')
    await openSetlist(page)
    await tapButton(page, 'Auto pick')
    await tapButton(sheet, new RegExp(TITLES.join('|')))
    await tapButton(page, 'Back')
    await tapButton(sheet, 'Close')
    await tapButton(page, 'Auto pick')
    for (const remainingCount of [2, 1, 0]) {
      await expectText(page, `${remainingCount} of 3 picks left`)
      await tapButton(sheet, 'Another')
    }
    await expectVisible(findButton(page, /^Restore/))

    await page.reload()
    await openSetlist(page)
    await tapButton(page, 'Clear')
    await tapButton(page, 'Auto pick')
    await expectText(page, '2 of 3 picks left')
  })
})
