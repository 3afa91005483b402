import { beforeEach, expect, test, vi } from 'vitest'
import { findSongRef, savePerformance, saveRange } from '../shared/phone'
import { signInPhone } from '../shared/sign-in'
import {
  expectHidden,
  expectText,
  expectVisible,
  findButton,
  findKeyBadge,
  findSongRow,
  findText,
  goOffline,
  goOnline,
  openTab,
  tapButton,
  typeSearch
} from './support/actions'
import { setUpApp } from './support/app'

const VOICE = { low: 43, high: 68 }
const MODEL_REPLY = JSON.stringify({
  suggestions: [
    { title: 'Let It Be', artist: 'The Beatles', reason: 'The first synthetic reason.' },
    { title: 'Synthetic Song', artist: 'Synthetic Artist', reason: 'The second synthetic reason.' }
  ]
})

const completePrompt = vi.fn(async () => MODEL_REPLY)
const app = setUpApp({ serverOverrides: { languageModel: { completePrompt } } })
beforeEach(() => void completePrompt.mockReset())

const runSql = (statement, id) => app.api.services.database.$client.query(statement, [id])

async function openAiPicksWithBatch() {
  const page = await app.openApp({
    async prepare(phone) {
      await saveRange(phone, VOICE)
      await signInPhone(phone, app.api)
      await phone.suggestions.setConsent(true)
      await phone.suggestions.refreshSuggestions('en')
    }
  })
  await openTab(page, 'Discover')
  await openTab(page, 'AI picks')
  return page
}

test('Fits you filters unsung songs by artist and original key, and lists one at ±0', async () => {
  const page = await app.openApp({
    async prepare(phone) {
      await saveRange(phone, { low: 43, high: 72 })
      await savePerformance(phone, { songRef: findSongRef('Yesterday') })
    }
  })
  await openTab(page, 'Discover')
  await openTab(page, 'Fits you')
  await tapButton(page, 'Artist')
  await typeSearch(page, 'beatles')
  await page.getByRole('radio', { name: 'The Beatles' }).click()
  await page.getByRole('checkbox', { name: 'Original key' }).click()

  await tapButton(page, 'Add to My List: Let It Be')

  await expectHidden(findSongRow(page, 'Yesterday'))
  await openTab(page, 'My List')
  await expectVisible(findButton(page, 'Key ±0 (planned). Details of Let It Be'))
})

test('AI picks go to My List, an unknown song as one custom song', async () => {
  const page = await openAiPicksWithBatch()
  await expectVisible(findButton(page, 'Synthetic Song Synthetic Artist Not in our catalogue'))
  await tapButton(page, 'Open Synthetic Song')
  await expectVisible(findButton(page, 'Log this song'))
  await tapButton(page, 'Back')

  await tapButton(page, 'Add to My List: Synthetic Song')
  await tapButton(page, 'Add to My List: Let It Be')

  await openTab(page, 'My List')
  await expectVisible(page.getByRole('tab', { name: 'To sing · 2' }))
  await expectVisible(findKeyBadge(page, 'Synthetic Song'))
  await expectVisible(findButton(page, /\(planned\)\. Details of Let It Be$/))
})

test('the last AI picks stay readable offline and when the model fails', async () => {
  const page = await openAiPicksWithBatch()

  await goOffline(page)
  await tapButton(page, 'Refresh · 2 left')
  await expectText(page, 'Offline – last updated')
  await expectText(page, 'The first synthetic reason.')

  await goOnline(page)
  await expectHidden(findText(page, 'Offline – last updated'))
  completePrompt.mockResolvedValue('not JSON')
  await tapButton(page, 'Refresh · 2 left')
  await expectText(page, 'Suggestions unavailable, try later')
  await expectText(page, 'The first synthetic reason.')
})

test('after consent is withdrawn, a refresh asks again and sends nothing', async () => {
  const page = await openAiPicksWithBatch()
  completePrompt.mockClear()
  await tapButton(page, 'Stop sharing with AI')
  await expectText(page, 'Nothing more will be sent')

  await tapButton(page, 'Refresh · 2 left')

  await expectText(page, 'It never gets your memos')
  expect(completePrompt).not.toHaveBeenCalled()
})

test('a song changed and one deleted with SQL reach a running app, and History keeps the title', async () => {
  const [changedRef, deletedRef] = ['Lemon', 'Imagine'].map(findSongRef)
  const page = await app.openApp({
    async prepare(phone) {
      await savePerformance(phone, { songRef: changedRef })
      await savePerformance(phone, { songRef: deletedRef })
    }
  })
  await typeSearch(page, 'Imagine Lennon')
  await expectVisible(findSongRow(page, 'Imagine'))

  await runSql("update catalog_songs set title = 'Lemon (edited)' where id = $1", changedRef.id)
  await runSql('delete from catalog_songs where id = $1', deletedRef.id)
  await page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')))

  await expectHidden(findSongRow(page, 'Imagine'))
  await openTab(page, 'History')
  await expectText(page, 'Lemon (edited)')
  await expectText(page, /^Imagine$/)
})
