import { signInResponseSchema } from '@keyhako/core'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import {
  MINUTES_PER_DAY,
  createEmail,
  getBearerHeaders,
  getWrongCode,
  startAuthServer
} from './auth-support'
import { createProfile, createSyncClient } from './sync-support'

let api
beforeAll(async () => {
  api = await startAuthServer()
})
afterAll(() => api.stopServer())

const getLatestMessage = () => api.services.outbox.getMessages()[0]

describe('signing in', () => {
  test('a new address gets a token and a profile without a range', async () => {
    const reply = await api.signIn(createEmail())
    expect(signInResponseSchema.parse(reply).profile).toMatchObject({
      rangeLow: null,
      rangeHigh: null,
      premium: false,
      updatedAt: '1970-01-01T00:00:00.000Z'
    })
    expect(await api.getPullStatus(reply.token)).toBe(200)
  })

  test('a second sign-in returns the same account with its synced range', async () => {
    const email = createEmail()
    const { token, profile } = await api.signIn(email)
    await createSyncClient(api.url, { headers: getBearerHeaders(token) }).pushChanges({
      profile: createProfile()
    })
    expect((await api.signIn(email)).profile).toEqual({ ...profile, ...createProfile() })
  })

  test('case, width and surrounding spaces do not make a second account', async () => {
    const { profile } = await api.signIn('aki@example.com')
    await api.requestCode({ email: ' Ａｋｉ＠Example.COM ' })
    const response = await api.submitCode({
      email: 'AKI@example.com',
      code: getLatestMessage().code
    })
    expect(response.json().profile.id).toBe(profile.id)
  })

  test('a code request gets the same reply whether or not the account exists', async () => {
    const knownEmail = createEmail()
    await api.signIn(knownEmail)
    for (const email of [knownEmail, createEmail()]) {
      expect(await api.requestCode({ email })).toMatchObject({ statusCode: 204, body: '' })
    }
  })

  test.each([
    [undefined, 'sign-in code'],
    ['ja', '認証コード']
  ])('language %s selects the mail text', async (language, expectedText) => {
    await api.requestCode({ email: createEmail(), language })
    expect(getLatestMessage().text).toContain(expectedText)
  })

  test('a phone number signs in by SMS', async () => {
    await api.requestCode({ phone: '+1 (202) 555-0143' })
    const { channel, to, code } = getLatestMessage()
    expect([channel, to]).toEqual(['sms', '+12025550143'])
    expect((await api.submitCode({ phone: to, code })).statusCode).toBe(200)
  })

  test('GET /auth/methods offers phone sign-in when there is an Sms service', async () => {
    expect((await api.server.inject('/auth/methods')).json()).toEqual({ phone: true })
  })

  test('GET /dev/outbox lists the latest message first', async () => {
    const email = createEmail()
    const code = await api.receiveCode(email)
    expect((await api.server.inject('/dev/outbox')).json().messages[0]).toMatchObject({
      to: email,
      code
    })
  })

  test.each([
    {},
    { email: 7 },
    { email: ['a@example.com'] },
    { email: 'a@example.com,b@example.com' },
    { email: 'a@example.com', phone: '+12025550143' },
    { phone: '090-1234-5678' }
  ])('a code request for %j is invalid', async (payload) => {
    const response = await api.requestCode(payload)
    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request'])
  })
})

describe('a code', () => {
  test('is rejected when it is wrong', async () => {
    const email = createEmail()
    const response = await api.submitCode({
      email,
      code: getWrongCode(await api.receiveCode(email))
    })
    expect([response.statusCode, response.json().code]).toEqual([401, 'invalid_code'])
  })

  test('still works after a wrong attempt', async () => {
    const email = createEmail()
    const code = await api.receiveCode(email)
    await api.submitCode({ email, code: getWrongCode(code) })
    expect((await api.submitCode({ email, code })).statusCode).toBe(200)
  })

  test('does not work for another address', async () => {
    const code = await api.receiveCode(createEmail())
    expect((await api.submitCode({ email: createEmail(), code })).statusCode).toBe(401)
  })

  test('does not work twice', async () => {
    const email = createEmail()
    const code = await api.receiveCode(email)
    await api.submitCode({ email, code })
    expect((await api.submitCode({ email, code })).statusCode).toBe(401)
  })

  test('is replaced by the next code', async () => {
    const email = createEmail()
    const code = await api.receiveCode(email)
    await api.receiveCode(email)
    expect((await api.submitCode({ email, code })).statusCode).toBe(401)
  })

  test.each([
    [9, 200],
    [10, 401]
  ])('submitted after %i minutes gets %i', async (minutes, expectedStatus) => {
    const email = createEmail()
    const code = await api.receiveCode(email)
    api.advanceMinutes(minutes)
    expect((await api.submitCode({ email, code })).statusCode).toBe(expectedStatus)
  })
})

describe('a session', () => {
  const signOut = (token) =>
    fetch(`${api.url}/auth/sign-out`, {
      method: 'POST',
      headers: getBearerHeaders(token)
    })

  test("ends on sign-out, and the account's other session continues", async () => {
    const email = createEmail()
    const first = await api.signIn(email)
    const second = await api.signIn(email)
    expect((await signOut(first.token)).status).toBe(204)
    expect(await api.getPullStatus(first.token)).toBe(401)
    expect(await api.getPullStatus(second.token)).toBe(200)
  })

  test('expires after 180 idle days', async () => {
    const { token } = await api.signIn(createEmail())
    api.advanceMinutes(181 * MINUTES_PER_DAY)
    expect(await api.getPullStatus(token)).toBe(401)
  })

  test('is renewed by use', async () => {
    const { token } = await api.signIn(createEmail())
    api.advanceMinutes(179 * MINUTES_PER_DAY)
    await api.getPullStatus(token)
    api.advanceMinutes(179 * MINUTES_PER_DAY)
    expect(await api.getPullStatus(token)).toBe(200)
  })
})
