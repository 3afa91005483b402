import type { Browser } from 'playwright-core'
import { createMemoryServices, type MemoryServices } from '../../dev/memory-services'
import { copyStorageToBrowser, createPhonePage } from '../../dev/preview/browser-phone'
import { openAppData } from '../../mobile/src/data/app-data'
import { loadSyntheticData, type DataSize } from '../support/library-fixtures'
import { ScreenTimer, type Timing } from './screen-timer'
import { SEARCH_FIELD, SONG_ROWS, timeScreens } from './steps'

export const LAUNCH_STEP = 'Launch to a usable Log screen'
export const FIRST_SEARCH_STEP = 'Launch to the first search result'

/** One size of data, and what has been measured with it. */
export interface Scenario {
  services: MemoryServices
  isEmpty: boolean
  timingsByStep: Map<string, Timing[]>
  heapBytes: number[]
}

/** A null `size` gives an app that is past onboarding and holds no songs. */
export async function createScenario(size: DataSize | null, seed: number): Promise<Scenario> {
  const services = createMemoryServices()
  const stores = await openAppData(services)
  if (size) await loadSyntheticData(stores, size, seed)
  else await stores.preferences.updateValue({ hasCompletedOnboarding: true })
  return { services, isEmpty: size === null, timingsByStep: new Map(), heapBytes: [] }
}

/** Launches the app on a fresh copy of the scenario's storage, and adds one sample of each step. */
export async function collectSamples(
  browser: Browser,
  previewUrl: string,
  { services, isEmpty, timingsByStep, heapBytes }: Scenario
): Promise<void> {
  const page = await createPhonePage(browser)
  await copyStorageToBrowser(page, previewUrl, services)
  const timer = await ScreenTimer.attachToPage(page, (name, timing) => {
    timingsByStep.set(name, [...(timingsByStep.get(name) ?? []), timing])
  })

  await timer.timeLaunch(LAUNCH_STEP, previewUrl, isEmpty ? SEARCH_FIELD : SONG_ROWS)
  if (!isEmpty) {
    await timer.timeFirstSearch(FIRST_SEARCH_STEP, 's', SONG_ROWS)
    await timer.timeTap('Log: clear the search', page.getByLabel('Clear search'), SONG_ROWS)
  }
  heapBytes.push(await timer.measureHeapBytes())
  if (!isEmpty) await timeScreens(timer)
  await page.context().close()
}
