import { expect, test } from 'vitest'
import { addListEntries } from '../../shared/lists'
import { findSongRef } from '../../shared/phone'
import { expectText, openTab, tapButton } from '../support/actions'
import { setUpApp } from '../support/app'
import { expectRowTitles, findSungCheckbox } from '../support/lists'

const app = setUpApp()

test('check 9: auto pick never returns the song marked sung', async () => {
  const titles = ['Lemon', 'Pretender', 'Your Song']
  const page = await app.openApp({
    prepare: (phone) => addListEntries(phone, titles.map(findSongRef))
  })
  await openTab(page, 'My List')
  await tapButton(page, 'Select')
  await tapButton(page, 'Select all')
  await tapButton(page, "Add to today's setlist")
  await expectRowTitles(page, titles)
  await findSungCheckbox(page, 'Pretender').click()
  await tapButton(page, 'Back')

  const pickedTitles = []
  for (const buttonName of ['Auto pick', 'Another', 'Another']) {
    await tapButton(page, buttonName)
    await expectText(page, `${2 - pickedTitles.length} of 3 picks left`)
    const sheetText = await page.getByRole('dialog').innerText()
    pickedTitles.push(titles.find((title) => sheetText.includes(title)))
  }
  // No song repeats until the pool is used up, so three picks cover the whole pool.
  expect(new Set(pickedTitles)).toEqual(new Set(['Lemon', 'Your Song']))
})
