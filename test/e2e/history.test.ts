import { expect, test } from 'vitest'
import {
  expectHidden,
  expectText,
  expectVisible,
  fillField,
  findButton,
  findKeyBadge,
  findSongRow,
  openTab,
  swipeLeft,
  tapButton,
  tapStars,
  typeSearch
} from './support/actions'
import { setUpApp } from './support/app'
import { expectRowTitles, openHistory, sortHistory } from './support/history'

const app = setUpApp()

test('a swiped row closes on a tap or another swipe, deletes with Undo, and answers the keyboard', async () => {
  const titles = ['Lemon', 'Imagine', 'Let It Be']
  const page = await openHistory(
    app,
    titles.map((title) => ({ title }))
  )

  await swipeLeft(findSongRow(page, 'Lemon'))
  await findKeyBadge(page, 'Lemon').click()
  await expectHidden(findButton(page, 'Delete'))

  await swipeLeft(findSongRow(page, 'Lemon'))
  await expectVisible(findButton(page, 'Delete'))
  await swipeLeft(findSongRow(page, 'Imagine'))
  await expectHidden(findButton(page, 'Delete').nth(1))
  await tapButton(page, 'Delete')
  await expectRowTitles(page, ['Lemon', 'Let It Be'])

  await tapButton(page, 'Undo')
  await expectRowTitles(page, titles)

  await findSongRow(page, 'Imagine').press('Enter')
  await expectText(page, 'Edit performance')
})

test('search and mood narrow the list together', async () => {
  const page = await openHistory(app, [
    { title: 'チェリー', tagNames: ['upbeat'] },
    { title: 'Imagine', memo: 'Follows ちぇりー well' },
    { title: 'Lemon', tagNames: ['upbeat'] }
  ])

  await tapButton(page, 'Search history')
  await typeSearch(page, 'ﾁｪﾘｰ')
  await expectRowTitles(page, ['チェリー', 'Imagine'])
  await page.getByRole('checkbox', { name: 'upbeat' }).click()
  await expectRowTitles(page, ['チェリー'])

  await typeSearch(page, 'imagine')
  await tapButton(page, 'Show everything')
  await expectRowTitles(page, ['チェリー', 'Imagine', 'Lemon'])
})

test('a performance saved with an old date comes into view, whatever view was left on', async () => {
  const page = await openHistory(app, Array(25).fill({ title: 'Imagine', tagNames: ['upbeat'] }))
  await sortHistory(page, 'Score')
  await page.getByRole('checkbox', { name: 'upbeat' }).click()
  await openTab(page, 'Signature songs')

  await openTab(page, 'Log')
  await typeSearch(page, 'Lemon')
  await findSongRow(page, 'Lemon').click()
  await tapStars(page, 3)
  await tapButton(page, /^Date/)
  await tapButton(page, 'Previous year')
  await page.getByRole('dialog').getByText('15', { exact: true }).first().click()
  await tapButton(page, 'Done')
  await tapButton(page, 'Save')

  await expectVisible(page.getByRole('tab', { name: 'All', selected: true }))
  const isRowOnScreen = async () => {
    const { y, height } = await findSongRow(page, 'Lemon').boundingBox()
    return y > 0 && y + height < page.viewportSize().height
  }
  await expect.poll(isRowOnScreen, { timeout: 10_000 }).toBe(true)
})

test('renaming a mood to an existing name merges the two, and Undo separates them', async () => {
  const page = await openHistory(app, [
    { title: 'Lemon', tagNames: ['upbeat', 'happy'] },
    { title: 'Imagine', tagNames: ['happy'] }
  ])
  await tapButton(page, 'Mood lists')
  await page.getByRole('radio', { name: 'upbeat, 1 song' }).click()
  await expectRowTitles(page, ['Lemon'])

  await tapButton(page, 'Rename')
  await fillField(page, 'Name', ' ')
  await tapButton(page, 'Save')
  await expectText(page, 'Type a name.')
  await fillField(page, 'Name', 'HAPPY')
  await tapButton(page, 'Merge')
  await expectVisible(page.getByRole('radio', { name: 'happy, 2 songs', checked: true }))
  await expectHidden(page.getByRole('dialog'))

  await tapButton(page, 'Undo')
  await expectVisible(page.getByRole('radio', { name: 'upbeat, 1 song', checked: true }))
})
