import { fileURLToPath } from 'node:url'
import { expect, test } from 'vitest'
import { findSongRef, savePerformance, saveRange } from '../shared/phone'
import {
  expectText,
  expectVisible,
  fillField,
  findButton,
  findSongRow,
  openTab,
  tapButton
} from './support/actions'
import { setUpApp } from './support/app'

const SHIFT_JIS_PATH = fileURLToPath(
  new URL('../shared/cases/import/japanese-excel.csv', import.meta.url)
)

const { openApp } = setUpApp()

async function openProfileRow(page, name) {
  await openTab(page, 'Profile')
  await tapButton(page, name)
}

async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose a file')
  ])
  await chooser.setFiles(file)
}

test('a workbook is refused with its cause, and its Shift_JIS CSV is imported', async () => {
  const page = await openApp()
  await openProfileRow(page, 'Import')
  await chooseFile(page, {
    name: 'songs.xlsx',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK\x03\x04')
  })
  await expectText(page, 'save the sheet as CSV')

  await chooseFile(page, SHIFT_JIS_PATH)
  await expectText(page, 'Found in the catalogue: 4 of 4 songs.')
  await tapButton(page, 'Confirm import')
  await tapButton(page, 'Open History')
  expect(await findSongRow(page, 'チェリー').textContent()).toContain('90.577')
})

test('pasted rows take a corrected column and an answer about the dates', async () => {
  const page = await openApp()
  await openProfileRow(page, 'Import')
  await openTab(page, 'Paste rows')
  await fillField(
    page,
    'Rows to import',
    'Song\tResult\tDate\nLemon\t88.5\t01/02/2020\nCreep\t105\t03/04/2020'
  )
  await tapButton(page, 'Preview')
  expect(await findButton(page, 'Confirm import').isDisabled()).toBe(true)

  await page.getByRole('radio', { name: '1 Feb 2020 (day first)' }).click()
  await tapButton(page, /^Result/)
  await page.getByRole('radio', { name: 'Score' }).click()
  await openTab(page, 'Problems · 1')
  await expectText(page, 'Line 3 · Score')

  await tapButton(page, 'Confirm import')
  await tapButton(page, 'Open History')
  await expectText(page, '1 Feb 2020')
  expect(await findSongRow(page, 'Lemon').textContent()).toContain('88.5')
})

test('an import can be undone after leaving the screen', async () => {
  const page = await openApp()
  await openProfileRow(page, 'Import')
  await chooseFile(page, SHIFT_JIS_PATH)
  await tapButton(page, 'Confirm import')
  await tapButton(page, 'Open History')
  await expectVisible(findSongRow(page, 'チェリー'))

  await openProfileRow(page, 'Import')
  await tapButton(page, /^Last import/)
  await tapButton(page, 'Undo import')
  await expectText(page, 'Import undone')
  await tapButton(page, 'Back')
  await openTab(page, 'History')
  await expectText(page, 'No songs yet. Log your first song')
})

test('an export brings the history and, when chosen, the range to a second phone', async () => {
  const firstPage = await openApp({
    async prepare(phone) {
      await saveRange(phone, { low: 48, high: 67 })
      await savePerformance(phone, { songRef: findSongRef('Lemon'), memo: 'サビが高い' })
    }
  })
  await openProfileRow(firstPage, /^Export/)
  const [download] = await Promise.all([
    firstPage.waitForEvent('download'),
    tapButton(firstPage, 'Save file')
  ])

  const secondPage = await openApp({ prepare: (phone) => saveRange(phone, { low: 50, high: 72 }) })
  await openProfileRow(secondPage, 'Import')
  await chooseFile(secondPage, await download.path())
  await secondPage.getByRole('radio', { name: 'Change to C3 – G4' }).click()
  await tapButton(secondPage, 'Confirm import')
  await tapButton(secondPage, 'Open History')
  await expectText(secondPage, 'サビが高い')
  await openTab(secondPage, 'Profile')
  await expectText(secondPage, 'C3 – G4')
})
