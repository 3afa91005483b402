import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest'
import { launchChromium } from '../../../dev/chromium'
import { copyStorageToBrowser, createPhonePage } from '../../../dev/preview/browser-phone'
import { servePreview } from '../../../dev/preview/built-preview'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { launchPhone } from '../../shared/phone'

/** Chromium itself logs each failed request, and its software WebGL driver logs notices. */
const BROWSER_NOTICE_PATTERN = /Failed to load resource|GL Driver Message|software WebGL/

/** Starts the API, the preview and Chromium for one test file. */
export function setUpApp({ chromiumArguments = [], serverOverrides = {} } = {}) {
  let browser
  let preview
  const app = { api: undefined, openFreshApp, openApp }

  beforeAll(async () => {
    app.api = await startTemporaryServer(serverOverrides)
    preview = await servePreview(inject('previewDirectory'), app.api.url)
    browser = await launchChromium(chromiumArguments)
  })

  afterAll(async () => {
    await browser?.close()
    await preview?.stopServer()
    await app.api?.stopServer()
  })

  /** The page closes after the test, which fails if the app threw or wrote to the console. */
  async function createPage(contextOptions) {
    const page = await createPhonePage(browser, contextOptions)
    const problems = []
    page.on('pageerror', (error) => problems.push(error.stack))
    page.on('console', (message) => {
      if (!BROWSER_NOTICE_PATTERN.test(message.text())) problems.push(message.text())
    })
    onTestFinished(async () => {
      await page.context().close()
      expect(problems).toEqual([])
    })
    return page
  }

  /** Opens a fresh install, on the onboarding screen. `beforeLoad(page)` can add routes or scripts. */
  async function openFreshApp({ beforeLoad, ...contextOptions } = {}) {
    const page = await createPage(contextOptions)
    await beforeLoad?.(page)
    await page.goto(preview.url)
    return page
  }

  /** Opens the Log tab with the catalogue downloaded. `prepare(phone)` first saves data through the real stores. */
  async function openApp({ prepare, beforeLoad, ...contextOptions } = {}) {
    const phone = await launchPhone({ apiBaseUrl: app.api.url })
    await phone.preferences.updateValue({ hasCompletedOnboarding: true })
    await phone.catalog.refreshCatalog()
    await prepare?.(phone)
    return openFreshApp({
      ...contextOptions,
      async beforeLoad(page) {
        await copyStorageToBrowser(page, preview.url, phone.services)
        await beforeLoad?.(page)
      }
    })
  }

  return app
}
