import { randomUUID } from 'node:crypto'
import { suggestionResponseSchema } from '@keyhako/core'
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest'
import { buildStandInReply } from '../../../dev/server/suggestion-stand-ins'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { buildServer } from '../../../server/src/app'
import { createSignedInUser } from '../../shared/accounts'

/** 21:00 on 8 January in Tokyo. */
const START_TIME = new Date('2027-01-08T12:00:00Z')
const BASE_REQUEST = { performances: [], range: { low: 48, high: 67 }, timeZone: 'Asia/Tokyo' }
const PREMIUM = { premium: true, premiumUntil: new Date('2027-02-01') }

const completePrompt = vi.fn()
let api
let now

beforeAll(async () => {
  now = START_TIME
  api = await startTemporaryServer({ languageModel: { completePrompt }, getNow: () => now })
})
beforeEach(() => {
  now = START_TIME
  completePrompt.mockReset().mockImplementation(async ({ data }) => buildStandInReply(data))
})
afterEach(() => vi.useRealTimers())
afterAll(() => api.stopServer())

const runSql = (text, values?) => api.services.database.$client.query(text, values)
const createUser = (aiUsedToday = 0, fields = {}) =>
  createSignedInUser(api, { aiUsedToday, aiDay: '2027-01-08', ...fields })

async function requestSuggestions({ headers }, fields = {}, server = api.server) {
  const payload = { ...BASE_REQUEST, ...fields }
  return server.inject({ method: 'POST', url: '/ai/suggestions', headers, payload })
}

async function readQuota({ userId }) {
  const { rows } = await runSql(
    `select ai_used_today as used, (select count(*)::int from ai_reservations where user_id = $1) as reserved
    from users where id = $1`,
    [userId]
  )
  return rows[0]
}

/** Blocks the model's next call. Resolves, once that call has started, to a function that ends it. */
function blockNextModelCall() {
  return new Promise((resolveStarted) => {
    completePrompt.mockImplementationOnce(
      ({ data }, signal) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(signal.reason))
          resolveStarted((content = buildStandInReply(data)) => resolve(content))
        })
    )
  })
}

describe('suggestions', () => {
  test('an empty history and no range give ten catalogue songs', async () => {
    const response = await requestSuggestions(await createSignedInUser(api), { range: null })
    const { suggestions, ...usage } = suggestionResponseSchema.parse(response.json())
    expect(suggestions.filter((song) => song.catalogSongId)).toHaveLength(10)
    expect(usage).toEqual({ remaining: 2, aiUsedToday: 1, aiDay: '2027-01-08' })
  })

  test('a memo in the request does not reach the model', async () => {
    const performance = {
      title: 'Yesterday',
      artist: 'The Beatles',
      rating: null,
      tags: ['closer']
    }
    await requestSuggestions(await createUser(), {
      performances: [{ ...performance, memo: 'private' }]
    })
    const [prompt] = completePrompt.mock.lastCall
    expect(prompt.data.history).toEqual([['Yesterday', 'The Beatles', null, ['closer']]])
    expect(JSON.stringify(prompt)).not.toContain('private')
  })

  test('a song that the operator adds is matched by the next request', async () => {
    const user = await createUser()
    const song = { title: 'Added Later', artist: 'Test Artist', reason: 'New' }
    completePrompt.mockResolvedValue(JSON.stringify({ suggestions: [song] }))
    const before = (await requestSuggestions(user)).json()
    await runSql("insert into catalog_songs (id, title, artist) values ('added', $1, $2)", [
      song.title,
      song.artist
    ])
    const after = (await requestSuggestions(user)).json()
    expect(before.suggestions).toMatchObject([{ catalogSongId: null }])
    expect(after.suggestions).toMatchObject([{ catalogSongId: 'added' }])
  })

  test('10,000 catalogue ids and 10,000 custom songs fit in one request', async () => {
    const excludedCatalogIds = Array.from({ length: 10_000 }, () => randomUUID())
    const excludedCustomSongs = excludedCatalogIds.map((id) => ({
      title: `テスト用の曲 ${id}`,
      artist: 'テスト用の歌手'
    }))
    const response = await requestSuggestions(await createUser(), {
      excludedCatalogIds,
      excludedCustomSongs
    })
    expect(response.statusCode).toBe(200)
  })

  test.each([
    ['timeZone', 'Mars/Olympus'],
    ['range', { low: 67, high: 48 }],
    ['performances', Array(31).fill({ title: 'A', artist: 'B', rating: 3, tags: [] })],
    ['excludedCatalogIds', Array(10_001).fill(0)]
  ])('an invalid %s answers 400 and names the field', async (field, value) => {
    const response = await requestSuggestions(await createUser(), { [field]: value })
    expect(response.statusCode).toBe(400)
    expect(response.json().message).toContain(field)
  })

  test('a guest gets 401', async () => {
    expect((await requestSuggestions({ headers: {} })).statusCode).toBe(401)
  })

  test('a server without a model answers 503', async () => {
    const server = await buildServer({ ...api.services, languageModel: null })
    const response = await requestSuggestions(await createUser(), {}, server)
    await server.close()
    expect([response.statusCode, response.json().code]).toEqual([503, 'suggestions_unavailable'])
  })
})

describe('failures', () => {
  test('malformed output is retried, and one refresh is charged', async () => {
    completePrompt.mockResolvedValueOnce('Sure! Here are some songs')
    const response = await requestSuggestions(await createUser())
    expect(response.json().remaining).toBe(2)
    expect(completePrompt).toHaveBeenCalledTimes(2)
  })

  test('output that is malformed twice answers 503 and uses no quota', async () => {
    const user = await createUser()
    completePrompt.mockResolvedValue(null)
    expect((await requestSuggestions(user)).json().code).toBe('suggestions_unavailable')
    expect(completePrompt).toHaveBeenCalledTimes(2)
    expect(await readQuota(user)).toEqual({ used: 0, reserved: 0 })
  })

  test('an overloaded model answers 503, is not retried and uses no quota', async () => {
    const user = await createUser()
    completePrompt.mockRejectedValue(new Error('The server at LLM_BASE_URL answered HTTP 429'))
    expect((await requestSuggestions(user)).statusCode).toBe(503)
    expect(completePrompt).toHaveBeenCalledTimes(1)
    expect(await readQuota(user)).toEqual({ used: 0, reserved: 0 })
  })

  test('failed calls, which use no quota, are rate limited', async () => {
    const user = await createUser()
    const hourlyLimit = 60
    completePrompt.mockRejectedValue(new Error('fetch failed'))
    for (let index = 0; index < hourlyLimit; index++) await requestSuggestions(user)
    expect((await requestSuggestions(user)).json().code).toBe('rate_limited')
    expect(completePrompt).toHaveBeenCalledTimes(hourlyLimit)
  })

  test('both attempts share one 13 s deadline', async () => {
    const user = await createUser()
    const [firstCall, secondCall] = [blockNextModelCall(), blockNextModelCall()]
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    const response = requestSuggestions(user)
    const finishFirstCall = await firstCall
    vi.advanceTimersByTime(9_000)
    finishFirstCall(null)
    await secondCall
    vi.advanceTimersByTime(4_000)
    expect((await response).statusCode).toBe(503)
    expect(await readQuota(user)).toEqual({ used: 0, reserved: 0 })
  })

  test('a caller who disconnects uses no quota', async () => {
    const user = await createUser()
    const modelCall = blockNextModelCall()
    const controller = new AbortController()
    const response = fetch(`${api.url}/ai/suggestions`, {
      method: 'POST',
      headers: { ...user.headers, 'content-type': 'application/json' },
      body: JSON.stringify(BASE_REQUEST),
      signal: controller.signal
    })
    await modelCall
    controller.abort()
    await expect(response).rejects.toThrow()
    await expect.poll(() => readQuota(user), { timeout: 5_000 }).toEqual({ used: 0, reserved: 0 })
  })

  test('the reservation that a killed server leaves expires without a charge', async () => {
    const user = await createUser(2)
    await runSql('insert into ai_reservations values ($1, $2, $3)', [
      user.userId,
      randomUUID(),
      now
    ])
    expect((await requestSuggestions(user)).statusCode).toBe(200)
    expect(await readQuota(user)).toEqual({ used: 3, reserved: 0 })
  })

  test('nothing is charged and no connection is held while the model runs', async () => {
    const user = await createUser()
    const modelCall = blockNextModelCall()
    const response = requestSuggestions(user)
    const finishCall = await modelCall
    const { totalCount, idleCount } = api.services.database.$client
    const quota = await readQuota(user)
    finishCall()
    await response
    expect(idleCount).toBe(totalCount)
    expect(quota).toEqual({ used: 0, reserved: 1 })
  })
})

describe('quota', () => {
  test('a free singer’s fourth refresh is refused until local midnight', async () => {
    const response = await requestSuggestions(await createUser(3))
    expect([response.statusCode, response.json().code]).toEqual([429, 'free_quota_exceeded'])
    expect(response.headers['retry-after']).toBe(String(3 * 3600))
    expect(completePrompt).not.toHaveBeenCalled()
  })

  test('a premium singer gets a 30th refresh and no 31st', async () => {
    const user = await createUser(29, PREMIUM)
    expect((await requestSuggestions(user)).json().remaining).toBe(0)
    expect((await requestSuggestions(user)).json().code).toBe('premium_quota_exceeded')
  })

  test('expired premium has the free limit', async () => {
    const user = await createUser(3, { premium: true, premiumUntil: START_TIME })
    expect((await requestSuggestions(user)).json().code).toBe('free_quota_exceeded')
  })

  test('the count resets at local midnight', async () => {
    const user = await createUser(3)
    now = new Date('2027-01-08T15:00:00Z')
    expect((await requestSuggestions(user)).json()).toMatchObject({
      remaining: 2,
      aiDay: '2027-01-09'
    })
  })

  test('a time zone that is a day behind does not reset the count', async () => {
    const user = await createUser(3, { aiDay: '2027-01-09' })
    const response = await requestSuggestions(user, { timeZone: 'America/Los_Angeles' })
    expect(response.json().code).toBe('free_quota_exceeded')
  })

  test('twenty simultaneous requests make three model calls', async () => {
    const user = await createSignedInUser(api)
    const responses = await Promise.all(Array.from({ length: 20 }, () => requestSuggestions(user)))
    expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(3)
    expect(completePrompt).toHaveBeenCalledTimes(3)
    expect(await readQuota(user)).toEqual({ used: 3, reserved: 0 })
  })

  test('a request during the last refresh is rate limited, not sent to the paywall', async () => {
    const user = await createUser(2)
    const modelCall = blockNextModelCall()
    const firstResponse = requestSuggestions(user)
    const finishCall = await modelCall
    const secondResponse = await requestSuggestions(user)
    finishCall()
    await firstResponse
    expect(secondResponse.json().code).toBe('rate_limited')
  })

  test('a request that outlives its reservation cannot exceed the quota', async () => {
    const user = await createUser(2)
    const modelCall = blockNextModelCall()
    const stalledResponse = requestSuggestions(user)
    const finishCall = await modelCall
    now = new Date(START_TIME.getTime() + 15_000)
    await requestSuggestions(user)
    finishCall()
    expect((await stalledResponse).statusCode).toBe(503)
    expect(await readQuota(user)).toEqual({ used: 3, reserved: 0 })
  })

  test('a refresh begun before midnight is not charged to the next day', async () => {
    const user = await createUser()
    now = new Date('2027-01-08T14:59:59Z')
    const modelCall = blockNextModelCall()
    const earlyResponse = requestSuggestions(user)
    const finishCall = await modelCall
    now = new Date('2027-01-08T15:00:01Z')
    await requestSuggestions(user)
    finishCall()
    expect((await earlyResponse).json()).toMatchObject({ aiDay: '2027-01-09', aiUsedToday: 1 })
  })
})
