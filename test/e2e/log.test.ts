import { planAddSetlistItems, planSaveCustomSong } from '@keyhako/core'
import { expect, test } from 'vitest'
import { findSongRef, savePerformance, saveRange } from '../shared/phone'
import {
  expectText,
  expectVisible,
  fillField,
  findButton,
  findKeyBadge,
  findSongRow,
  openTab,
  tapButton,
  tapStars
} from './support/actions'
import { setUpApp } from './support/app'

const app = setUpApp()

/** Opens the Log form of a song that was sung once before, at −2. */
async function openLogForm() {
  const page = await app.openApp({
    prepare: (phone) =>
      savePerformance(phone, { songRef: findSongRef('Lemon'), keyShift: -2, score: 80 })
  })
  await findSongRow(page, 'Lemon').click()
  return page
}

const readMemo = (page) => page.getByRole('textbox', { name: 'Memo' }).inputValue()

test('a song sung before is logged in three taps, once, even with a double tap on Save', async () => {
  const page = await openLogForm()
  await tapStars(page, 4)
  await findButton(page, 'Save').evaluate((button) => {
    button.click()
    button.click()
  })

  await expectText(page, /^Saved$/)
  await page.reload()
  await expectText(page, 'sung twice')
  await expectVisible(findButton(page, /^Key −2 \(last time\)/))
})

test('each invalid field shows its error and keeps its text', async () => {
  const page = await openLogForm()
  const longMemo = '🎤'.repeat(501)
  await fillField(page, 'Machine score', '101')
  await fillField(page, 'Memo', longMemo)

  await tapButton(page, 'Save')

  await expect
    .poll(() => page.getByRole('alert').allInnerTexts())
    .toEqual([
      'Tap a star to rate it.',
      'A score runs from 0 to 100.',
      'Keep it to 500 characters.'
    ])
  expect(await readMemo(page)).toBe(longMemo)
})

test('a failed write is shown, and the form keeps its text', async () => {
  const page = await openLogForm()
  await tapStars(page, 4)
  await fillField(page, 'Memo', 'Keep me')
  await page.evaluate(() => {
    globalThis.IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError')
    }
  })

  await tapButton(page, 'Save')

  await expectText(page, "Couldn't save")
  expect(await readMemo(page)).toBe('Keep me')
})

test('going back with typed text asks first', async () => {
  const page = await openLogForm()
  await fillField(page, 'Memo', 'Keep me')
  await tapButton(page, 'Back')
  await tapButton(page, 'Keep editing')
  expect(await readMemo(page)).toBe('Keep me')
})

test('a full-width score that beats the last one is noted as a new best', async () => {
  const page = await openLogForm()
  await tapStars(page, 5)
  await fillField(page, 'Machine score', '８８，５')
  await tapButton(page, 'Save')
  await expectText(page, 'Saved. A new best for Lemon')
  await expectText(page, '88.500')
})

test('a corrected custom song is linked to the catalogue with its history', async () => {
  const page = await app.openApp({
    async prepare(phone) {
      const song = {
        id: phone.services.createId(),
        title: 'Imagen',
        artist: 'John Lennon',
        originalLow: null,
        originalHigh: null
      }
      await saveRange(phone, { low: 43, high: 68 })
      await phone.libraryStore.saveRows((context) => planSaveCustomSong(context, song))
      await savePerformance(phone, {
        songRef: { kind: 'custom', id: song.id },
        memo: 'Before the link'
      })
    }
  })
  await findKeyBadge(page, 'Imagen').click()
  await tapButton(page, 'Edit custom song')
  await fillField(page, 'Title', 'imagine')
  await tapButton(page, 'Save')

  await tapButton(page, 'Link')

  await expectText(page, 'Linked to Imagine')
  await tapButton(page, 'Back')
  await openTab(page, 'History')
  await expectVisible(findButton(page, /^Imagine .*Before the link/))
})

test('Song detail returns its key to the form underneath, which keeps its text', async () => {
  const page = await openLogForm()
  await fillField(page, 'Memo', 'Keep me')
  await tapButton(page, 'Raise the key')
  await findSongRow(page, 'Lemon').click()

  await tapButton(page, 'Use key −2')

  await expectVisible(findButton(page, 'Key −2. Choose another'))
  expect(await readMemo(page)).toBe('Keep me')
})

test("a setlist row's badge carries today's key through Song detail to the form", async () => {
  const addition = { songRef: findSongRef('Lemon'), key: { keyShift: -6, octaveShift: 0 } }
  const page = await app.openApp({
    async prepare(phone) {
      await saveRange(phone, { low: 43, high: 68 })
      await phone.libraryStore.saveRows((context) => planAddSetlistItems(context, [addition]))
    }
  })
  await findKeyBadge(page, 'Lemon').click()
  await tapButton(page, 'Log this song')
  await expectVisible(findButton(page, 'Key −6. Choose another'))
})
