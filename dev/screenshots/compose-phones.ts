import type { Browser } from 'playwright-core'

const PAGE_CSS = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 20px; background: #050403 }
  img { border: 1px solid #3a342b; border-radius: 36px }`

/** Returns one PNG of `screenshots` side by side, each in a phone's frame. */
export async function composePhones(browser: Browser, screenshots: Buffer[]): Promise<Buffer> {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`
  )
  const page = await browser.newPage()
  await page.setContent(`<!doctype html><style>${PAGE_CSS}</style>${images.join('')}`)
  const composite = await page.locator('body').screenshot()
  await page.close()
  return composite
}
