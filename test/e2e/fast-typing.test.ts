import { test } from 'vitest'
import { expectVisible, findSongRow, typeSearch } from './support/actions'
import { setUpApp } from './support/app'

const app = setUpApp()

/** Runs in the page. react-native-web sends each layout event from a zero-delay timer. */
function delayLayoutEvents() {
  const { setTimeout } = globalThis
  globalThis.setTimeout = (callback, delayMs, ...rest) =>
    setTimeout(callback, delayMs || 40, ...rest)
}

test('results that shrink before their layout events arrive raise no error', async () => {
  const page = await app.openApp({ beforeLoad: (page) => page.addInitScript(delayLayoutEvents) })
  for (const [index, title] of ['Lemon', 'Pretender', 'Let It Be', 'Imagine'].entries()) {
    await typeSearch(page, '')
    await page.keyboard.type(title, { delay: 10 * (index + 1) })
    await expectVisible(findSongRow(page, title))
  }
})
