import { test } from 'vitest'
import {
  expectText,
  fillField,
  findSongRow,
  openTab,
  pickOption,
  tapButton
} from '../support/actions'
import { setUpApp } from '../support/app'

const app = setUpApp()

test('check 2: quick setup with two songs asks for three and saves nothing', async () => {
  const page = await app.openFreshApp()
  await tapButton(page, 'Quick setup')
  await page.getByRole('checkbox').nth(0).click()
  await page.getByRole('checkbox').nth(1).click()

  await tapButton(page, 'Done · 2 ticked')

  await expectText(page, 'tick at least 3')
  await page.reload()
  await tapButton(page, 'Skip')
  await openTab(page, 'Profile')
  await expectText(page, 'No range yet')
})

test('check 3: A3–D5 for a C3–G4 voice is −7, with an octave hint', async () => {
  const page = await app.openFreshApp()
  await tapButton(page, 'Enter manually')
  await pickOption(page, 'Lowest note', 'C3')
  await pickOption(page, 'Highest note', 'G4')
  await tapButton(page, 'Save range')
  await tapButton(page, 'Add custom song')
  await fillField(page, 'Title', 'Test song')
  await pickOption(page, 'Lowest note', 'A3')
  await pickOption(page, 'Highest note', 'D5')
  await tapButton(page, 'Add song')

  await findSongRow(page, 'Test song').click()

  await expectText(page, '−7 fits your top note')
  await expectText(page, 'Or set +4 and sing an octave lower.')
})

test('check 4: with the microphone denied, Record explains and links to manual entry', async () => {
  const page = await app.openFreshApp({ permissions: [] })

  await tapButton(page, 'Record')

  await expectText(page, 'Microphone is off. Enable it in settings or enter manually')
  await tapButton(page, 'Enter manually')
  await expectText(page, 'Manual range')
})
