import type { Locator, Page } from 'playwright-core'
import type { ScreenTimer } from './screen-timer'

// A step's result is the first frame in which the elements that match its selector have changed.
export const SONG_ROWS = '[aria-label*="Details of "]'
export const SEARCH_FIELD = '[role="searchbox"]'
const HEADINGS = '[role="heading"]'
const CHECKBOXES = '[role="checkbox"]'
const RADIOS = '[role="radio"]'
const BACK_BUTTON = '[aria-label="Back"]'
const STATUS = '[role="status"]'
const SHEET = '[role="dialog"]'

export const SCROLL_STEP = 'History: a frame while scrolling'

/** Each letter narrows the results, in romaji and in Latin names alike. */
const QUERY = 'bak'
const CUSTOM_TITLE = 'Timed song'

const findButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).first()
const findTab = (page: Page, name: string): Locator => page.getByRole('tab', { name })
const findCheckbox = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name }).first()
const findRadio = (page: Page, name: string): Locator => page.getByRole('radio', { name })
const goBack = (page: Page): Promise<void> => findButton(page, 'Back').click()

async function timeHistory(timer: ScreenTimer): Promise<void> {
  const { page } = timer
  await timer.timeTap('History: open', findTab(page, 'History'), SONG_ROWS)
  await timer.timeScrolling(SCROLL_STEP, SONG_ROWS)
  await findButton(page, /^Sort by/).click()
  await timer.timeTap('History: sort by score', findRadio(page, 'Score'), SONG_ROWS)
  await timer.timeTap('History: filter by mood', findCheckbox(page, 'upbeat'), SONG_ROWS)
  await timer.timeTap('History: clear the filter', findCheckbox(page, 'upbeat'), SONG_ROWS)
  await timer.timeTap('History: open search', findButton(page, 'Search history'), SEARCH_FIELD)
  await timer.timeTyping('History: keystroke', QUERY, `${SONG_ROWS}, ${HEADINGS}`)
  await timer.timeTap('History: close search', findButton(page, 'Close search'), SONG_ROWS)
  await timer.timeTap('Signature songs: open', findTab(page, 'Signature songs'), SONG_ROWS)
  await timer.timeTap('Progress: open', findButton(page, /^Progress/), HEADINGS)
  await goBack(page)
  await timer.timeTap('Mood lists: open', findButton(page, 'Mood lists'), RADIOS)
  await timer.timeTap('Mood lists: choose a mood', page.getByRole('radio').last(), SONG_ROWS)
  await goBack(page)
}

async function timeLogging(timer: ScreenTimer): Promise<void> {
  const { page } = timer
  await timer.timeTap('Log: return to the tab', findTab(page, 'Log'), SONG_ROWS)
  await timer.timeTyping('Log: keystroke', QUERY, SONG_ROWS)
  await timer.timeTap('Song detail: open', findButton(page, /Details of /), HEADINGS)
  await timer.timeTap('Log form: open', findButton(page, 'Log this song'), RADIOS)
  await timer.timeTap('Log form: rate', findRadio(page, '4 star'), RADIOS)
  await page.getByRole('textbox', { name: 'Memo' }).fill('Timed save')
  await timer.timeTap('Log form: save', findButton(page, 'Save'), SONG_ROWS)
  await timer.timeTap('History: edit a row', findButton(page, /Timed save/), RADIOS)
  await timer.timeTap('History: delete', findButton(page, /^Delete/), SONG_ROWS)
  await timer.timeTap('History: undo', findButton(page, 'Undo'), SONG_ROWS)
}

async function timeCustomSong(timer: ScreenTimer): Promise<void> {
  const { page } = timer
  await findTab(page, 'Log').click()
  await timer.timeTap('Custom song: open', findButton(page, 'Add custom song'), HEADINGS)
  await page.getByRole('textbox', { name: 'Title' }).fill(CUSTOM_TITLE)
  await timer.timeTap('Custom song: add', findButton(page, 'Add song'), RADIOS)
  await findButton(page, new RegExp(`^${CUSTOM_TITLE}`)).click()
  await timer.timeTap('Custom song: open edit', findButton(page, 'Edit custom song'), HEADINGS)
  await goBack(page)
  await timer.timeTap('Custom song: open link', findButton(page, /^Link to/), HEADINGS)
  for (let depth = 3; depth > 0; depth -= 1) await goBack(page)
}

async function timeLists(timer: ScreenTimer): Promise<void> {
  const { page } = timer
  await timer.timeTap('My List: open', findTab(page, 'My List'), SONG_ROWS)
  await findButton(page, /^Move /).click()
  await timer.timeTap('My List: move', findButton(page, 'Move down'), `${SHEET} ${STATUS}`)
  await findButton(page, 'Done').click()
  await timer.timeTap('Add to My List: open', findButton(page, 'Add songs'), SONG_ROWS)
  await goBack(page)
  await timer.timeTap('Setlist: open', findTab(page, "Today's setlist"), SONG_ROWS)
  await timer.timeTap('Setlist: tick', findCheckbox(page, 'Sung: '), RADIOS)
  await goBack(page)
  await timer.timeTap('Auto pick', findButton(page, 'Auto pick'), SHEET)
  await findButton(page, 'Close').click()
}

async function timeDiscover(timer: ScreenTimer): Promise<void> {
  const { page } = timer
  await timer.timeTap('Discover: open', findTab(page, 'Discover'), SONG_ROWS)
  await timer.timeTap('Fits you: open', findTab(page, 'Fits you'), SONG_ROWS)
  await timer.timeTap('Fits you: filter', findCheckbox(page, 'Original key'), SONG_ROWS)
  await timer.timeTap('Fits you: open artists', findButton(page, 'Artist'), RADIOS)
  await timer.timeTyping('Fits you: artist keystroke', QUERY, SHEET)
  await findButton(page, 'Close').click()
  await timer.timeTap('AI picks: open', findTab(page, 'AI picks'), HEADINGS)
}

async function timeProfile(timer: ScreenTimer): Promise<void> {
  const { page } = timer
  await timer.timeTap('Profile: open', findTab(page, 'Profile'), HEADINGS)
  await findButton(page, 'Set again').click()
  await timer.timeTap('Quick setup: open', findButton(page, 'Quick setup'), CHECKBOXES)
  await timer.timeTap('Quick setup: tick', page.getByRole('checkbox').nth(4), CHECKBOXES)
  await page.getByRole('checkbox').nth(4).click()
  await goBack(page)
  for (const name of ['Record', 'Enter manually']) {
    await findButton(page, 'Set again').click()
    await timer.timeTap(`${name}: open`, findButton(page, name), BACK_BUTTON)
    await goBack(page)
  }
  await timer.timeTap('Premium: open', findButton(page, /^Premium/), HEADINGS)
  await findButton(page, 'Close').click()
  for (const name of ['Sign in', 'Diagnostics', 'Import']) {
    await timer.timeTap(`${name}: open`, findButton(page, new RegExp(`^${name}`)), HEADINGS)
    await goBack(page)
  }
  await timer.timeTap('Export: open', findButton(page, /^Export/), HEADINGS)
  await timer.timeTap('Export: save the file', findButton(page, 'Save file'), STATUS)
}

/** Starts on the Log tab with an empty search field. */
export async function timeScreens(timer: ScreenTimer): Promise<void> {
  for (const timeArea of [
    timeHistory,
    timeLogging,
    timeCustomSong,
    timeLists,
    timeDiscover,
    timeProfile
  ]) {
    await timeArea(timer)
  }
}
