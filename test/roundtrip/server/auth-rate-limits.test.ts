import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { getCallerNetwork } from '../../../server/src/auth/caller'
import { MINUTES_PER_DAY, createEmail, getWrongCode, startAuthServer } from './auth-support'

// The addresses below are from the documentation ranges, and appear only in injected requests.
const PROXY_ADDRESS = '192.0.2.1'

let api
beforeAll(async () => {
  api = await startAuthServer({}, { trustProxy: PROXY_ADDRESS })
})
beforeEach(() => api.advanceMinutes(MINUTES_PER_DAY))
afterAll(() => api.stopServer())

/** Sends `requestCount` requests at once, and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index))
  )
  const counts = {}
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1
  return counts
}

function requestCodeFrom(forwardedFor, remoteAddress = PROXY_ADDRESS) {
  return api.requestCode(
    { email: createEmail() },
    { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } }
  )
}

async function submitWrongCodes(email, attemptCount) {
  const code = getWrongCode(await api.receiveCode(email))
  return countStatuses(attemptCount, () => api.submitCode({ email, code }))
}

describe('by address', () => {
  test('5 codes are sent, whichever callers ask', async () => {
    const email = createEmail()
    const counts = await countStatuses(8, (index) =>
      api.requestCode({ email }, { remoteAddress: `203.0.113.${index}` })
    )
    expect(counts).toEqual({ 204: 5, 429: 3 })
  })

  test('a request succeeds once Retry-After has passed', async () => {
    const email = createEmail()
    await countStatuses(5, () => api.requestCode({ email }))
    api.advanceMinutes(5)
    const response = await api.requestCode({ email })
    expect(response.headers['retry-after']).toBe('600')
    expect(response.json()).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 600 })
    api.advanceMinutes(10)
    expect((await api.requestCode({ email })).statusCode).toBe(204)
  })

  test('only 5 of many concurrent attempts are checked', async () => {
    expect(await submitWrongCodes(createEmail(), 20)).toEqual({ 401: 5, 429: 15 })
  })

  test('a new code does not reset the count of failed attempts', async () => {
    const email = createEmail()
    await submitWrongCodes(email, 5)
    expect((await api.signIn(email)).code).toBe('rate_limited')
  })

  test('20 attempts are checked in a day', async () => {
    const email = createEmail()
    for (let windowIndex = 0; windowIndex < 4; windowIndex++) {
      expect(await submitWrongCodes(email, 5)).toEqual({ 401: 5 })
      api.advanceMinutes(15)
    }
    expect(await submitWrongCodes(email, 1)).toEqual({ 429: 1 })
  })

  test('a successful sign-in resets the count of failed attempts', async () => {
    const email = createEmail()
    await submitWrongCodes(email, 4)
    await api.signIn(email)
    expect(await submitWrongCodes(email, 5)).toEqual({ 401: 5 })
  })
})

describe('by caller', () => {
  test('30 users on one network each resend, mistype twice and sign in', async () => {
    const counts = await countStatuses(30, async () => {
      const email = createEmail()
      await submitWrongCodes(email, 2)
      return api.submitCode({ email, code: await api.receiveCode(email) })
    })
    expect(counts).toEqual({ 200: 30 })
  })

  test('callers behind the trusted proxy have separate limits', async () => {
    expect(await countStatuses(101, () => requestCodeFrom('203.0.113.1'))).toEqual({
      204: 100,
      429: 1
    })
    expect((await requestCodeFrom('203.0.113.2')).statusCode).toBe(204)
  })

  test('X-Forwarded-For from an untrusted caller is ignored', async () => {
    const counts = await countStatuses(101, (index) =>
      requestCodeFrom(`203.0.113.${index}`, '198.51.100.1')
    )
    expect(counts).toEqual({ 204: 100, 429: 1 })
  })

  test('addresses in one IPv6 prefix share a limit', async () => {
    const counts = await countStatuses(101, (index) => requestCodeFrom(`2001:db8::${index}`))
    expect(counts).toEqual({ 204: 100, 429: 1 })
  })

  test('attempts spread over many addresses are limited', async () => {
    const counts = await countStatuses(201, () =>
      api.submitCode({ email: createEmail(), code: '000000' })
    )
    expect(counts).toEqual({ 401: 200, 429: 1 })
  })

  test.each([
    ['203.0.113.7', '203.0.113.7'],
    ['203.0.113.7:50123', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['2001:DB8:1:2ff:3:4:5:6', '2001:db8:1:200::'],
    ['[2001:db8::1]:50123', '2001:db8::'],
    ['fe80::1%eth0', 'fe80::'],
    ['not an address', 'unknown']
  ])('the network of %s is %s', (ipAddress, expectedNetwork) => {
    expect(getCallerNetwork(ipAddress)).toBe(expectedNetwork)
  })
})
