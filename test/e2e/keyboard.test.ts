import { expect, test } from 'vitest'
import { saveRange } from '../shared/phone'
import { expectText, expectVisible, findButton, findSongRow, openTab } from './support/actions'
import { setUpApp } from './support/app'

const MAX_TAB_PRESSES = 30

const app = setUpApp()

function hasFocus(control) {
  return control.evaluate((element) => element.matches(':focus'))
}

/** Presses Tab until `control` has the focus, and expects the focus to change how it looks. */
async function tabTo(control) {
  const page = control.page()
  await control.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await control.boundingBox()
  const clip = { x: x - 2, y: y - 2, width: width + 4, height: height + 4 }
  const unfocusedImage = await page.screenshot({ clip })

  for (
    let pressCount = 0;
    pressCount < MAX_TAB_PRESSES && !(await hasFocus(control));
    pressCount++
  ) {
    await page.keyboard.press('Tab')
  }
  expect(await hasFocus(control), `${control} has the focus`).toBe(true)
  expect(unfocusedImage.equals(await page.screenshot({ clip })), `${control} looks unfocused`).toBe(
    false
  )
}

test('a song is logged by keyboard alone, with the focus visible', async () => {
  const page = await app.openApp({ prepare: (phone) => saveRange(phone, { low: 43, high: 68 }) })
  const { keyboard } = page

  await tabTo(page.getByRole('searchbox'))
  await keyboard.type('Lemon')
  await tabTo(findSongRow(page, 'Lemon'))
  await keyboard.press('Enter')
  await tabTo(findButton(page, 'Raise the key'))
  await keyboard.press('Enter')
  await tabTo(page.getByRole('radio', { name: '4 stars' }))
  await keyboard.press('Enter')
  await tabTo(page.getByRole('textbox', { name: 'Machine score' }))
  await keyboard.type('88.5')
  await tabTo(findButton(page, 'Save'))
  await keyboard.press('Enter')

  await expectText(page, '88.500')
  await expectVisible(page.getByRole('img', { name: '4 stars' }))
  await expectVisible(findButton(page, 'Key −2. Details of Lemon'))
})

test('an inactive tab cannot take the focus', async () => {
  const page = await app.openApp()
  await openTab(page, 'History')

  const logSearchField = page.getByRole('searchbox', { includeHidden: true })
  await logSearchField.focus()
  expect(await hasFocus(logSearchField)).toBe(false)
})
