import type { Language } from '@keyhako/core'
import type { TFunction } from 'i18next'
import type { Locator, Page } from 'playwright-core'
import type { AppData } from '../../../mobile/src/data/app-data'
import { createI18n } from '../../../mobile/src/i18n/i18n'
import { API_PROXY_PATH } from '../../preview/paths'
import type { TemporaryServer } from '../../server/temporary-server'

type Role = Parameters<Page['getByRole']>[0]

/** One walk through the app, from launch. */
export interface Scenario {
  name: string
  /** Saves data on a phone that is past onboarding. Without it, the app is a fresh install. */
  preparePhone?(phone: AppData): Promise<void>
  /** Runs before the app loads. */
  preparePage?(page: Page): Promise<unknown>
  runSteps(driver: Driver): Promise<void>
}

interface DriverOptions {
  page: Page
  api: TemporaryServer
  language: Language
  /** Called at each screen, sheet or state of a scenario. */
  inspectScreen(name: string): Promise<void>
}

/** Finds controls by the start of their accessible name, in the open sheet if there is one. */
export interface Driver extends Omit<DriverOptions, 'language'> {
  t: TFunction
  tapControl(name: string, role?: Role): Promise<void>
  /** Opens a bottom tab or a segment. A count at the end of `name` is ignored. */
  openTab(name: string): Promise<void>
  openSongDetail(title: string): Promise<void>
  fillField(name: string, text: string, role?: Role): Promise<void>
  swipeRow(title: string): Promise<void>
  waitForText(text: string): Promise<void>
  closeSheet(): Promise<void>
  goBack(): Promise<void>
  goOffline(): Promise<void>
}

export const API_URL_PATTERN = `**${API_PROXY_PATH}/**`

const SWIPE_DISTANCE = 160
const COUNT_SUFFIX = / · \d+$/

export function createDriver({ page, api, language, inspectScreen }: DriverOptions): Driver {
  const { t } = createI18n(language)
  // A sheet comes after the app in the document.
  const topLayer = page.locator('#app, [role="dialog"]').last()

  function findControl(name: string, role: Role): Locator {
    const pattern = new RegExp(`^${escapePattern(name)}`)
    return topLayer.getByRole(role, { name: pattern }).first()
  }

  const tapControl: Driver['tapControl'] = (name, role = 'button') =>
    findControl(name, role).click()

  function openSongDetail(title: string): Promise<void> {
    const pattern = escapePattern(t('key.badgeLabel', { title, key: 'KEY' })).replace('KEY', '.*')
    return page
      .getByRole('button', { name: new RegExp(pattern) })
      .first()
      .click()
  }

  async function swipeRow(title: string): Promise<void> {
    const row = findControl(title, 'button')
    await row.hover()
    const { x, y, width, height } = (await row.boundingBox())!
    await page.mouse.move(x + width - 1, y + height / 2)
    await page.mouse.down()
    await page.mouse.move(x + width - SWIPE_DISTANCE, y + height / 2, { steps: 8 })
    await page.mouse.up()
  }

  return {
    page,
    api,
    t,
    inspectScreen,
    tapControl,
    openSongDetail,
    swipeRow,
    openTab: (name) => tapControl(name.replace(COUNT_SUFFIX, ''), 'tab'),
    fillField: (name, text, role = 'textbox') => findControl(name, role).fill(text),
    waitForText: (text) => topLayer.getByText(text).filter({ visible: true }).first().waitFor(),
    closeSheet: () => tapControl(t('common.close')),
    goBack: () => tapControl(t('common.back')),
    async goOffline() {
      await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'))
    }
  }
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
}
