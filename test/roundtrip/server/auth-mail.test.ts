import { afterAll, beforeAll, expect, test } from 'vitest'
import { createSmtpMailer } from '../../../server/src/auth/smtp-mailer'
import { startSmtpInbox } from '../../shared/smtp-inbox'
import { createEmail, startAuthServer } from './auth-support'

const MAIL_FROM = 'Keyhako <codes@example.com>'

let inbox, api
beforeAll(async () => {
  inbox = await startSmtpInbox()
  api = await startAuthServer({
    mailer: createSmtpMailer({ url: inbox.url, from: MAIL_FROM, timeoutMs: 3000 })
  })
})
afterAll(async () => {
  await api.stopServer()
  await inbox.stopServer()
})

test('the mail goes from MAIL_FROM to exactly one recipient', async () => {
  const email = "o'neil+karaoke@example.com"
  await api.requestCode({ email })
  const { recipients, source } = inbox.getLatestMessage(email)
  expect(recipients).toEqual([email])
  expect(source).toContain(`From: ${MAIL_FROM}`)
})

test('a Japanese mail arrives as UTF-8 with a code that works', async () => {
  const email = createEmail()
  await api.requestCode({ email, language: 'ja' })
  const [, encodedBody] = inbox.getLatestMessage(email).source.split('\r\n\r\n')
  const [, code] = /認証コード: (\d{6})/.exec(Buffer.from(encodedBody, 'base64').toString())
  expect((await api.submitCode({ email, code })).statusCode).toBe(200)
})

test('failed deliveries answer 503 and do not count toward the address limit', async () => {
  for (let attempt = 0; attempt < 6; attempt++) {
    const response = await api.requestCode({ email: 'rejected@example.com' })
    expect([response.statusCode, response.json().code]).toEqual([503, 'delivery_failed'])
  }
})

test('requests to a stalled mail server time out without holding a database connection', async () => {
  const pool = api.services.database.$client
  const requestCount = pool.options.max + 2
  const responses = Promise.all(
    Array.from({ length: requestCount }, () =>
      api.requestCode({ email: `stalled-${createEmail()}` })
    )
  )
  await expect.poll(() => inbox.stalledRecipients.length, { timeout: 10_000 }).toBe(requestCount)
  expect(pool.idleCount).toBe(pool.totalCount)
  for (const response of await responses) expect(response.json().code).toBe('delivery_failed')
})
