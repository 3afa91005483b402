import type { Language } from '@keyhako/core'
import type { Browser, Page } from 'playwright-core'
import { openAppData } from '../../mobile/src/data/app-data'
import { createMemoryServices } from '../memory-services'
import { copyStorageToBrowser, createPhonePage } from '../preview/browser-phone'
import type { TemporaryServer } from '../server/temporary-server'
import { createDriver, type Scenario } from './scenarios'

export interface CaptureEnvironment {
  browser: Browser
  api: TemporaryServer
  previewUrl: string
}

export interface PhoneScreen {
  width: number
  height: number
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number }
}

interface Screenshot {
  name: string
  png: Buffer
}

/** Long enough for a sheet, a toast or a swipe to come to rest. */
const ANIMATION_MS = 350
const HIDE_PREVIEW_TOOLS_CSS = '#preview-tools { display: none !important }'

/** Runs `scenario`, and returns a screenshot of each screen that it inspects. */
export async function captureScenario(
  environment: CaptureEnvironment,
  scenario: Scenario,
  language: Language,
  { insets, ...viewport }: PhoneScreen
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = []
  const page = await createPhonePage(environment.browser, { viewport, locale: language })
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })

  async function inspectScreen(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_MS)
    screenshots.push({ name, png: await page.screenshot({ style: HIDE_PREVIEW_TOOLS_CSS }) })
  }

  try {
    await openScenario(page, environment, scenario)
    await scenario.runSteps(createDriver({ page, api: environment.api, language, inspectScreen }))
  } finally {
    await page.context().close()
  }
  return screenshots
}

async function openScenario(
  page: Page,
  { api, previewUrl }: CaptureEnvironment,
  { preparePhone, preparePage }: Scenario
): Promise<void> {
  if (preparePhone) {
    const services = createMemoryServices({ apiBaseUrl: api.url })
    const phone = await openAppData(services)
    await phone.preferences.updateValue({ hasCompletedOnboarding: true })
    await phone.catalog.refreshCatalog()
    await preparePhone(phone)
    await copyStorageToBrowser(page, previewUrl, services)
  }
  await preparePage?.(page)
  await page.goto(previewUrl)
}
