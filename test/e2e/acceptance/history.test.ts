import { test } from 'vitest'
import {
  expectHidden,
  expectText,
  expectVisible,
  findButton,
  findSongRow,
  logSong,
  openTab,
  swipeLeft,
  tapButton
} from '../support/actions'
import { setUpApp } from '../support/app'
import { expectRowTitles, openHistory, sortHistory } from '../support/history'

const app = setUpApp()

test('check 1: a fresh install shows an empty History with a link to Log', async () => {
  const page = await app.openFreshApp()
  await tapButton(page, 'Skip')
  await openTab(page, 'History')
  await expectText(page, 'No songs yet. Log your first song')

  await tapButton(page, 'Log a song')

  await expectVisible(page.getByRole('tab', { name: 'Log', selected: true }))
})

test('check 5: a song rated 5 appears in Signature songs', async () => {
  const page = await openHistory(app, [{ title: 'Imagine', rating: 4 }])
  await logSong(page, 'Lemon', { rating: 5, score: '91.5' })

  await openTab(page, 'Signature songs')

  await expectRowTitles(page, ['Lemon'])
  await expectText(page, 'Best 91.500')
})

test('check 6: sorting by score gives 92, 88, then no score', async () => {
  const page = await openHistory(app, [
    { title: 'Lemon', score: 88 },
    { title: 'Imagine', score: null },
    { title: 'Let It Be', score: 92 }
  ])

  await sortHistory(page, 'Score')

  await expectRowTitles(page, ['Let It Be', 'Lemon', 'Imagine'])
})

test('check 7: a mood counts its two songs, and deleting it leaves them untagged', async () => {
  const page = await openHistory(app, [{ title: 'Imagine', tagNames: ['upbeat'] }])
  await logSong(page, 'Lemon', { newTag: 'upbeat' })
  await tapButton(page, 'Mood lists')
  await expectVisible(page.getByRole('radio', { name: 'upbeat, 2 songs' }))

  await tapButton(page, 'Delete')

  await expectText(page, 'No moods yet')
  await tapButton(page, 'Back')
  await expectRowTitles(page, ['Lemon', 'Imagine'])
  for (const title of ['Lemon', 'Imagine']) {
    await findSongRow(page, title).click()
    await expectText(page, 'Edit performance')
    await expectHidden(page.getByRole('checkbox', { name: 'upbeat' }))
    await tapButton(page, 'Back')
  }
})

test('check 8: a swipe adds the song to My List with its last used key', async () => {
  const page = await openHistory(app, [
    { title: 'Lemon', keyShift: -3 },
    { title: 'Lemon', keyShift: 2, memo: 'Older performance' }
  ])

  await swipeLeft(findButton(page, /Older performance/))
  await tapButton(page, 'My List')

  await expectText(page, 'Added to My List')
  await openTab(page, 'My List')
  await expectVisible(findButton(page, 'Key −3 (planned). Details of Lemon'))
})
