import { expect } from 'vitest'

const API_URL_PATTERN = '**/api/**'

/** A string must match the whole accessible name. */
export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: true })
}

export function tapButton(scope, name) {
  return findButton(scope, name).click()
}

/** A song's row, whose accessible name starts with its title. */
export function findSongRow(scope, title) {
  return scope.getByRole('button', { name: new RegExp(`^${escapePattern(title)}( |$)`) }).first()
}

/** The key badge of a song's row, which opens the song's details. */
export function findKeyBadge(scope, title) {
  return scope
    .getByRole('button', { name: new RegExp(`Details of ${escapePattern(title)}$`) })
    .first()
}

/** Opens a bottom tab or a segment. */
export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

/** Text on the focused screen. Covered screens and inactive tabs stay in the page, hidden from assistive technology. */
export function findText(page, text) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first()
}

export function expectVisible(locator) {
  return expect(locator.waitFor()).resolves.toBeUndefined()
}

export function expectHidden(locator) {
  return expect(locator.waitFor({ state: 'hidden' })).resolves.toBeUndefined()
}

export function expectText(page, text) {
  return expectVisible(findText(page, text))
}

export function typeSearch(page, query) {
  return page.getByRole('searchbox').fill(query)
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text)
}

export function pickOption(scope, name, label) {
  return scope.getByRole('combobox', { name, exact: true }).selectOption({ label })
}

export function tapStars(page, rating) {
  return page.getByRole('radio', { name: `${rating} star` }).click()
}

/** Logs a song from the Log tab, and ends on History. */
export async function logSong(page, title, { rating = 3, score, newTag } = {}) {
  await openTab(page, 'Log')
  await typeSearch(page, title)
  await findSongRow(page, title).click()
  await tapStars(page, rating)
  if (score !== undefined) await fillField(page, 'Machine score', score)
  if (newTag !== undefined) {
    await tapButton(page, 'New mood')
    await fillField(page, 'New mood', newTag)
  }
  await tapButton(page, 'Save')
  await expectVisible(page.getByRole('tab', { name: 'History', selected: true }))
}

export async function swipeLeft(locator) {
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  const { mouse } = locator.page()
  await mouse.move(x + width - 5, y + height / 2)
  await mouse.down()
  await mouse.move(x + width - 200, y + height / 2, { steps: 12 })
  await mouse.up()
}

/** Cuts the API off. The page itself can still be reloaded, as an installed app can be relaunched. */
export function goOffline(page) {
  return page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'))
}

export async function goOnline(page) {
  await page.unroute(API_URL_PATTERN)
  await page.evaluate(() => globalThis.dispatchEvent(new Event('online')))
}

function escapePattern(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
}
