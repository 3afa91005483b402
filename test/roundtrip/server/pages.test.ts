import { randomUUID } from 'node:crypto'
import { PAGE_PATHS } from '@keyhako/core'
import { eq } from 'drizzle-orm'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { buildServer } from '../../../server/src/app'
import { users } from '../../../server/src/auth/tables'
import { createSignedInUser } from '../../shared/accounts'

let api
beforeAll(async () => {
  api = await startTemporaryServer()
})
afterAll(() => api.stopServer())

async function injectWithServices(overrides, request) {
  const server = await buildServer({ ...api.services, ...overrides })
  onTestFinished(() => server.close())
  return server.inject(request)
}

function createFormRequest(fields, url = PAGE_PATHS.deleteAccount) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' }
  return { method: 'POST', url, headers, payload: new URLSearchParams(fields).toString() }
}

async function submitForm(fields) {
  return (await api.server.inject(createFormRequest(fields))).body
}

async function requestDeletionCode(address) {
  await submitForm({ address })
  return api.services.outbox.getLatestCode(address)
}

async function createAccount(address = `${randomUUID()}@example.com`) {
  await createSignedInUser(api, { address })
  return address
}

async function hasAccount(address) {
  return (await api.services.database.$count(users, eq(users.address, address))) > 0
}

describe.each(Object.values(PAGE_PATHS))('GET %s', (path) => {
  test.each([
    ['', 'fr', 'en'],
    ['', 'ja-JP', 'ja'],
    ['', 'en;q=0.5, ja;q=0.9', 'ja'],
    ['?lang=en', 'ja', 'en'],
    ['?lang=ja', 'en', 'ja'],
    ['?lang=xx', 'ja', 'ja']
  ])('with query %j and Accept-Language %j is in %s', async (query, accepted, expected) => {
    const headers = { 'accept-language': accepted }
    const response = await api.server.inject({ url: path + query, headers })
    expect(response.headers['content-type']).toBe('text/html; charset=utf-8')
    expect(response.body).toContain(`<html lang="${expected}">`)
  })

  test('names the operator, as text', async () => {
    const operator = { name: 'A & <B>', email: 'help@example.com' }
    const { body } = await injectWithServices({ operator }, path)
    expect(body).toContain('A &amp; &lt;B&gt;')
    expect(body).toContain('mailto:help@example.com')
  })

  test('omits the operator section without its settings', async () => {
    expect((await api.server.inject(path)).body).not.toContain('Operator and contact')
  })
})

describe('the account deletion form', () => {
  test.each(['singer@example.com', '+819012345678'])(
    'deletes only the account %s',
    async (address) => {
      await createAccount(address)
      const otherAddress = await createAccount()
      const code = await requestDeletionCode(address)
      expect(await submitForm({ address, code })).toContain('Your account is deleted')
      expect([await hasAccount(address), await hasAccount(otherAddress)]).toEqual([false, true])
    }
  )

  test('accepts full-width characters, capitals and spaces', async () => {
    await createAccount('typed@example.com')
    const address = ' Ｔyped＠Example.com '
    await submitForm({ address })
    const code = api.services.outbox.getLatestCode('typed@example.com')
    await submitForm({ address, code: `${code.slice(0, 3)} ${code.slice(3)}` })
    expect(await hasAccount('typed@example.com')).toBe(false)
  })

  test('says that a subscription continues', async () => {
    const { body } = await api.server.inject(PAGE_PATHS.deleteAccount)
    expect(body).toContain('until you cancel it in the App Store or Google Play')
  })

  test.each([
    ['an empty', () => ''],
    ['a short', (code) => code.slice(1)],
    ['a wrong', (code) => (code === '000000' ? '000001' : '000000')]
  ])('keeps the account after %s code', async (_name, changeCode) => {
    const address = await createAccount()
    const code = changeCode(await requestDeletionCode(address))
    expect(await submitForm({ address, code })).toContain('That code is wrong')
    expect(await hasAccount(address)).toBe(true)
  })

  test('shares the attempt limit of sign-in', async () => {
    const address = await createAccount()
    const payload = { email: address, code: '000000' }
    for (let attempt = 0; attempt < 5; attempt++) {
      await api.server.inject({ method: 'POST', url: '/auth/sign-in', payload })
    }
    const code = await requestDeletionCode(address)
    expect(await submitForm({ address, code })).toContain('Too many tries')
    expect(await hasAccount(address)).toBe(true)
  })

  test('does not reveal before the code whether the account exists', async () => {
    const address = 'private@example.com'
    const pageWithoutAccount = await submitForm({ address })
    await createAccount(address)
    expect(await submitForm({ address })).toBe(pageWithoutAccount)
  })

  test('reports after the code that an address has no account', async () => {
    const address = 'unregistered@example.com'
    const code = await requestDeletionCode(address)
    expect(await submitForm({ address, code })).toContain('No account found')
    expect(await hasAccount(address)).toBe(false)
  })

  test('keeps a malformed address in the field, as text', async () => {
    const page = await submitForm({ address: '"><b>' })
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"')
    expect(page).toContain('Enter an e-mail address')
  })

  test('refuses a phone number on a server without SMS', async () => {
    const request = createFormRequest({ address: '+819012345678' })
    const { body } = await injectWithServices({ sms: undefined }, request)
    expect(body).toContain('Enter an e-mail address, like')
  })

  test('reports a mail failure on the page', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('SMTP is down')) }
    const request = createFormRequest({ address: 'undeliverable@example.com' })
    expect((await injectWithServices({ mailer }, request)).body).toContain('Something went wrong')
  })

  test("sends the code in the page's language", async () => {
    const url = `${PAGE_PATHS.deleteAccount}?lang=ja`
    await api.server.inject(createFormRequest({ address: 'ja@example.com' }, url))
    expect(api.services.outbox.getMessages()[0].text).toContain('認証コード')
  })

  test('does not make the JSON routes accept forms', async () => {
    const request = createFormRequest({ email: 'form@example.com' }, '/auth/request-code')
    expect((await api.server.inject(request)).statusCode).toBe(415)
  })
})
