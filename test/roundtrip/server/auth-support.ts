import { randomUUID } from 'node:crypto'
import { startTemporaryServer } from '../../../dev/server/temporary-server'

export const MINUTES_PER_DAY = 24 * 60

export const createEmail = () => `${randomUUID()}@example.com`
export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000')
export const getBearerHeaders = (token) => ({ authorization: `Bearer ${token}` })

/** Starts a server with a manual clock, and returns it with functions for the sign-in calls. */
export async function startAuthServer(overrides = {}, options = {}) {
  let nowMs = Date.now()
  const api = await startTemporaryServer({ getNow: () => new Date(nowMs), ...overrides }, options)

  const postJson = (url, payload, caller) =>
    api.server.inject({ method: 'POST', url, payload, ...caller })
  const requestCode = (payload, caller?) => postJson('/auth/request-code', payload, caller)
  const submitCode = (payload, caller?) => postJson('/auth/sign-in', payload, caller)

  async function receiveCode(email) {
    await requestCode({ email })
    return api.services.outbox.getLatestCode(email)
  }

  async function signIn(email) {
    return (await submitCode({ email, code: await receiveCode(email) })).json()
  }

  async function getPullStatus(token) {
    return (await api.server.inject({ url: '/sync', headers: getBearerHeaders(token) })).statusCode
  }

  function advanceMinutes(minutes) {
    nowMs += minutes * 60_000
  }
  return { ...api, requestCode, submitCode, receiveCode, signIn, getPullStatus, advanceMinutes }
}
