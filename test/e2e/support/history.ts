import { expect } from 'vitest'
import { findSongRef, savePerformance } from '../../shared/phone'
import { openTab, tapButton } from './actions'

const DAY_MS = 24 * 60 * 60 * 1000

export function getTimestampDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString()
}

/** Opens History with `performances`, each a `title` and any fields. By default they are a day apart, newest first. */
export async function openHistory(app, performances, contextOptions = {}) {
  const page = await app.openApp({
    ...contextOptions,
    async prepare(phone) {
      for (const [index, { title, ...fields }] of performances.entries()) {
        const sungAt = getTimestampDaysAgo(index + 1)
        await savePerformance(phone, { songRef: findSongRef(title), sungAt, ...fields })
      }
    }
  })
  await openTab(page, 'History')
  return page
}

/** Expects the song rows, from top to bottom. Recycled rows are not in document order. */
export function expectRowTitles(page, titles) {
  const readTitles = () =>
    page
      .getByRole('button', { name: /Details of / })
      .evaluateAll((badges) =>
        badges
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y
          )
          .map((badge) => badge.ariaLabel.split('Details of ')[1])
      )
  return expect.poll(readTitles, { timeout: 10_000 }).toEqual(titles)
}

export async function sortHistory(page, orderName) {
  await tapButton(page, /^Sort by/)
  await page.getByRole('radio', { name: orderName }).click()
}
