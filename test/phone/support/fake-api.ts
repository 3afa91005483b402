// Replaces XMLHttpRequest, so that axios runs but nothing connects.
import { readStarterCatalog } from '../../shared/starter-catalog'

const TIMESTAMP = '2026-04-01T00:00:00.000Z'
const DATE = '2026-04-01'
const ROW_ID = '00000000-0000-4000-8000-000000000001'

const songs = readStarterCatalog()

/** Null is a reply with no content. A path that is absent fails, as it does with no signal. */
const REPLIES_BY_PATH = {
  '/catalog': { songs, updatedAt: TIMESTAMP, hasMore: false },
  '/popular': {
    periodStart: DATE,
    entries: [{ rank: 1, catalogSongId: songs[0].id, periodStart: DATE }]
  },
  '/auth/methods': { phone: true },
  '/auth/request-code': null,
  '/auth/sign-in': {
    token: 'token',
    profile: {
      id: ROW_ID,
      rangeLow: 50,
      rangeHigh: 70,
      rangeSource: 'manual',
      premium: false,
      premiumUntil: null,
      aiUsedToday: 0,
      aiDay: null,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP
    }
  },
  '/ai/suggestions': {
    suggestions: [
      {
        ...songs[0],
        id: ROW_ID,
        batchId: ROW_ID,
        catalogSongId: songs[0].id,
        reason: 'A synthetic reason',
        createdAt: TIMESTAMP
      }
    ],
    remaining: 2,
    aiUsedToday: 1,
    aiDay: DATE
  }
}

export const apiState = { isOnline: false, requestedUrls: [] as string[] }

class FakeXmlHttpRequest {
  url = ''
  status = 0
  responseText = ''
  onloadend: (() => void) | null = null
  onerror: ((event: object) => void) | null = null

  open(_method: string, url: string) {
    this.url = url
    apiState.requestedUrls.push(url)
  }

  send() {
    const reply = apiState.isOnline ? REPLIES_BY_PATH[new URL(this.url).pathname] : undefined
    setImmediate(() => {
      if (reply === undefined) return this.onerror?.({})
      this.status = reply === null ? 204 : 200
      this.responseText = reply === null ? '' : JSON.stringify(reply)
      this.onloadend?.()
    })
  }

  setRequestHeader() {}
  abort() {}
}

Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest })
