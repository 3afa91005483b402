import { test } from 'vitest'
import {
  expectText,
  expectVisible,
  fillField,
  findKeyBadge,
  findSongRow,
  goOffline,
  goOnline,
  openTab,
  pickOption,
  tapButton,
  tapStars,
  typeSearch
} from './support/actions'
import { setUpApp } from './support/app'

const app = setUpApp()

test('a new singer sets a range, logs a song and finds it in History with the API down', async () => {
  const page = await app.openFreshApp()
  await tapButton(page, 'Quick setup')
  await typeSearch(page, 'スピッツ')
  for (const title of ['チェリー', '空も飛べるはず', 'ロビンソン'])
    await page.getByRole('checkbox', { name: title }).click()
  await tapButton(page, 'Done · 3 ticked')
  await tapButton(page, 'Save range')
  await expectText(page, 'Log a song')

  await typeSearch(page, 'ちぇりー')
  await findKeyBadge(page, 'チェリー').click()
  await tapButton(page, 'Log this song')
  await tapStars(page, 4)
  await tapButton(page, 'Save')
  await expectText(page, /^Saved$/)
  await goOffline(page)
  await page.reload()

  await openTab(page, 'History')
  await expectVisible(findSongRow(page, 'チェリー'))
})

test('a first launch with no network allows a custom song, and gets the catalogue later', async () => {
  const page = await app.openFreshApp({ beforeLoad: goOffline })
  await tapButton(page, 'Quick setup')
  await tapButton(page, 'Enter manually')
  await tapButton(page, 'Save range')
  await tapButton(page, 'Add custom song')
  await fillField(page, 'Title', 'Test song')
  await tapButton(page, 'Add song')
  await tapStars(page, 3)
  await tapButton(page, 'Save')
  await expectText(page, /^Saved$/)

  await goOnline(page)

  await openTab(page, 'Log')
  await typeSearch(page, 'lemon')
  await expectVisible(findSongRow(page, 'Lemon'))
})

test('a manual range under 5 semitones is refused beside the pickers', async () => {
  const page = await app.openFreshApp()
  await tapButton(page, 'Enter manually')
  await pickOption(page, 'Highest note', 'E3')
  await tapButton(page, 'Save range')
  await expectText(page, 'at least 5 semitones apart')
})

test('a Japanese phone gets Japanese text and karaoke note names, and both can be changed', async () => {
  const page = await app.openFreshApp({ locale: 'ja-JP' })
  await tapButton(page, '手動で入力')
  await tapButton(page, '音域を保存')
  await openTab(page, 'マイページ')
  await expectText(page, 'mid1C – mid2G')

  await tapButton(page, /^言語/)
  await page.getByRole('radio', { name: 'English' }).click()
  await expectText(page, 'C3 – G4')
  await tapButton(page, /^Note names/)
  await page.getByRole('radio', { name: 'Karaoke' }).click()
  await expectText(page, 'mid1C – mid2G')
})
