import { expect } from 'vitest'
import { findButton, openTab } from './actions'

export async function openSetlist(page) {
  await openTab(page, 'My List')
  await openTab(page, "Today's setlist")
}

export function findSungCheckbox(page, title) {
  return page.getByRole('checkbox', { name: `Sung: ${title}`, exact: true })
}

/** The titles of the rendered rows from top to bottom. A recycling list keeps no order in the DOM. */
export function listRowTitles(page) {
  return page
    .getByRole('button', { name: /^Move / })
    .evaluateAll((handles) =>
      handles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((handle) => handle.ariaLabel.replace('Move ', ''))
    )
}

export function expectRowTitles(page, titles) {
  return expect.poll(() => listRowTitles(page)).toEqual(titles)
}

/** Drags a row's handle to the page coordinate `targetY`, and keeps the mouse button down. */
export async function startRowDrag(page, title, targetY) {
  const handle = findButton(page, `Move ${title}`)
  await handle.hover()
  const { x, width } = await handle.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width / 2, targetY, { steps: 12 })
}

export async function dragRowOnto(page, title, targetTitle) {
  const { y, height } = await findButton(page, `Move ${targetTitle}`).boundingBox()
  await startRowDrag(page, title, y + height / 2)
  await page.mouse.up()
}
