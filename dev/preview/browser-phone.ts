import type { Browser, BrowserContextOptions, Page } from 'playwright-core'
import type { MemoryServices } from '../memory-services'
import { APP_DATABASE_NAME, TOKEN_KEY } from './services/storage-names'

const PHONE_VIEWPORT = { width: 390, height: 844 }
const BLANK_PAGE_NAME = 'blank'

/** Opens a blank page at phone size, in a new browser context. */
export async function createPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {}
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    ...options
  })
  return context.newPage()
}

/** Copies the storage and token of `services` into the browser, before the app first loads there. */
export async function copyStorageToBrowser(
  page: Page,
  previewUrl: string,
  services: MemoryServices
): Promise<void> {
  const blankUrl = previewUrl + BLANK_PAGE_NAME
  await page.route(
    blankUrl,
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 }
  )
  await page.goto(blankUrl)
  await page.evaluate(writeBrowserStorage, {
    databaseName: APP_DATABASE_NAME,
    entriesJson: JSON.stringify(Array.from(services.storage.values)),
    tokenKey: TOKEN_KEY,
    token: await services.tokenStore.readToken()
  })
}

interface BrowserStorageContents {
  databaseName: string
  entriesJson: string
  tokenKey: string
  token: string | null
}

/** Runs in the page. AsyncStorage keeps its values in an IndexedDB store named "entries". */
async function writeBrowserStorage({
  databaseName,
  entriesJson,
  tokenKey,
  token
}: BrowserStorageContents): Promise<void> {
  if (token !== null) localStorage.setItem(tokenKey, token)
  const request = indexedDB.open(databaseName, 1)
  request.addEventListener('upgradeneeded', () => {
    const store = request.result.createObjectStore('entries')
    for (const [key, value] of JSON.parse(entriesJson) as [string, string][]) store.put(value, key)
  })
  await new Promise((resolve) => request.addEventListener('success', resolve))
  request.result.close()
}
