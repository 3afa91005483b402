import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'

let api
beforeAll(async () => {
  api = await startTemporaryServer()
})
afterAll(() => api.stopServer())

test('GET /health answers 200 while PostgreSQL answers', async () => {
  const response = await api.server.inject('/health')
  expect(response.statusCode).toBe(200)
})

test('an unknown path answers with an error code', async () => {
  const response = await api.server.inject('/missing')
  expect(response.json().code).toBe('not_found')
})
