import { test } from 'vitest'
import { findSongRef, savePerformance, saveRange } from '../shared/phone'
import {
  expectHidden,
  expectText,
  expectVisible,
  findButton,
  findKeyBadge,
  openTab,
  tapButton
} from './support/actions'
import { setUpApp } from './support/app'
import { getTimestampDaysAgo, openHistory } from './support/history'

const app = setUpApp({ chromiumArguments: ['--disable-3d-apis'] })

test('Progress and Song detail show their figures without WebGL', async () => {
  const page = await openHistory(app, [
    { title: 'Imagine', machine: 'JOYSOUND', score: 97 },
    ...[
      { keyShift: -3, rating: 5, score: 90.5, sungAt: getTimestampDaysAgo(120) },
      { keyShift: -3, rating: 4, score: 86, sungAt: getTimestampDaysAgo(160) },
      { keyShift: 0, rating: 2, score: 80, sungAt: getTimestampDaysAgo(200) }
    ].map((fields) => ({ ...fields, title: 'Lemon', machine: 'DAM' }))
  ])

  await tapButton(page, 'Progress')
  await expectVisible(page.getByRole('img', { name: /^From 80\.0 .* to 90\.5/ }))
  await expectText(page, '+10.5')
  await page.getByRole('checkbox', { name: 'JOYSOUND' }).click()
  await expectText(page, '97.0')
  await expectText(page, '4 months ago')

  await findKeyBadge(page, 'Lemon').click()
  await expectText(page, 'Your best key: −3')
  await expectText(page, 'Your scores on DAM')
})

test('History hints at a range offer, and accepting it saves the range', async () => {
  const page = await app.openApp({
    async prepare(phone) {
      await saveRange(phone, { low: 43, high: 68 })
      for (const songRef of ['Lemon', 'チェリー', 'Let It Be'].map(findSongRef)) {
        const { originalHigh } = phone.catalog.state.getState().songsById.get(songRef.id)
        await savePerformance(phone, { songRef, rating: 5, keyShift: 69 - originalHigh })
      }
    }
  })
  await openTab(page, 'History')
  await tapButton(page, 'Progress. Your range may have changed')
  await expectText(page, '3 songs you rated 4 or 5 stars reached A4.')
  await expectVisible(findButton(page, 'Keep G#4'))

  await tapButton(page, 'Raise to A4')

  await expectHidden(findButton(page, 'Keep G#4'))
  await tapButton(page, 'Back')
  await openTab(page, 'Profile')
  await expectText(page, 'G2 – A4')
})
