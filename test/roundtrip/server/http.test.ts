import { readFileSync } from 'node:fs'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { createSignedInUser } from '../../shared/accounts'

let api
beforeAll(async () => {
  api = await startTemporaryServer()
})
afterAll(() => api.stopServer())

async function sendRequest(method, path, contentType, body?) {
  const { headers } = await createSignedInUser(api)
  return fetch(api.url + path, {
    method,
    body,
    headers: { ...headers, 'content-type': contentType }
  })
}

test('GET /health answers 200 while PostgreSQL answers', async () => {
  const response = await api.server.inject('/health')
  expect(response.statusCode).toBe(200)
})

test('an unknown path answers with an error code', async () => {
  const response = await sendRequest('POST', '/missing', 'application/json')
  expect((await response.json()).code).toBe('not_found')
})

test.each([
  ['POST', '/auth/sign-out', 'application/json'],
  ['POST', '/auth/sign-out', 'application/x-www-form-urlencoded'],
  ['DELETE', '/account', 'application/json']
])('%s %s accepts an empty body labelled %s', async (method, path, contentType) => {
  expect((await sendRequest(method, path, contentType)).status).toBe(204)
})

test('a call that needs a body answers 400 without one', async () => {
  expect((await sendRequest('POST', '/sync', 'application/json')).status).toBe(400)
})

test('a plain text body answers 415', async () => {
  expect((await sendRequest('POST', '/sync', 'text/plain', '{"changes":{}}')).status).toBe(415)
})

test('a suggestion request of nested brackets answers 413', async () => {
  const body = '['.repeat(200_000) + ']'.repeat(200_000)
  expect((await sendRequest('POST', '/ai/suggestions', 'application/json', body)).status).toBe(413)
})

test('no cache may store the reply to a sign-in', async () => {
  const response = await sendRequest('POST', '/auth/sign-in', 'application/json', '{}')
  expect(response.headers.get('cache-control')).toBe('no-store')
})

test('an HTML page cannot be framed by another site', async () => {
  const { headers } = await api.server.inject('/delete-account')
  expect(headers['content-security-policy']).toContain("frame-ancestors 'self'")
})

test('the OpenAPI document has exactly the calls in docs/API.md', async () => {
  const manual = readFileSync(new URL('../../../docs/API.md', import.meta.url), 'utf8')
  const { paths } = (await api.server.inject('/openapi.json')).json()
  const calls = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`)
  )
  expect(calls.sort()).toEqual(manual.match(/(?<=^\| `)[A-Z]+ [\w/-]+/gm).sort())
})
