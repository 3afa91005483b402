import { describe, expect, onTestFinished, test } from 'vitest'
import { buildServer } from '../../../../server/src/app'
import { users } from '../../../../server/src/auth/tables'
import { createSignedInUser } from '../../../shared/accounts'
import {
  getDayTime,
  getPremiumUntilDay,
  NO_PREMIUM,
  setUpBillingFixture
} from './support/billing-fixture'

const fixture = setUpBillingFixture()

const STORE_FAILURES = [
  ['HTTP 500', (reply) => reply.status(500).send()],
  ['HTTP 429', (reply) => reply.status(429).send()],
  ['HTTP 401', (reply) => reply.status(401).send()],
  ['an HTML body', (reply) => reply.send('<html>Maintenance</html>')],
  ['an empty object', (reply) => reply.send({})],
  ['a connection reset', (reply) => void reply.hijack().raw.destroy()]
]

describe.each(['apple', 'google'])('a subscription from %s', (store) => {
  test('needs a session', async () => {
    const purchase = await fixture[store].createPurchase(getDayTime(30))
    expect((await fixture.postReceipt(purchase, { headers: {} })).statusCode).toBe(401)
  })

  test('can be submitted again by its owner', async () => {
    const purchase = await fixture.redeemPurchase(store)
    expect((await fixture.postReceipt(purchase)).json()).toEqual(getPremiumUntilDay(30))
  })

  test('is refused for a second account', async () => {
    const purchase = await fixture.redeemPurchase(store)
    const otherUser = await createSignedInUser(fixture.api)
    expect((await fixture.postReceipt(purchase, otherUser)).json().code).toBe('receipt_in_use')
    expect(await fixture.readPremium(otherUser)).toEqual(NO_PREMIUM)
  })

  test('goes to exactly one of several concurrent accounts', async () => {
    const purchase = await fixture[store].createPurchase(getDayTime(30))
    const users = await Promise.all(
      Array.from({ length: 6 }, () => createSignedInUser(fixture.api))
    )
    const responses = await Promise.all(users.map((user) => fixture.postReceipt(purchase, user)))
    const statusCodes = responses.map((response) => response.statusCode)
    const accounts = await Promise.all(users.map((user) => fixture.readPremium(user)))
    expect(statusCodes.toSorted()).toEqual([200, 409, 409, 409, 409, 409])
    expect(accounts.map(({ premium }) => premium)).toEqual(statusCodes.map((code) => code === 200))
  })

  test("can be redeemed again after its owner's account is deleted", async () => {
    const purchase = await fixture.redeemPurchase(store)
    const { headers } = fixture.user
    await fixture.api.server.inject({ method: 'DELETE', url: '/account', headers })
    const response = await fixture.postReceipt(purchase, await createSignedInUser(fixture.api))
    expect(response.json()).toEqual(getPremiumUntilDay(30))
  })

  test.each(STORE_FAILURES)('is not granted on %s', async (_name, sendResponse) => {
    const purchase = await fixture[store].createPurchase(getDayTime(30))
    purchase.sendResponse = sendResponse
    expect((await fixture.postReceipt(purchase)).json().code).toBe('service_unavailable')
    expect(await fixture.readPremium()).toEqual(NO_PREMIUM)
  })

  test.each([...STORE_FAILURES, ['HTTP 404', (reply) => reply.status(404).send()]])(
    'is not revoked on %s',
    async (_name, sendResponse) => {
      const purchase = await fixture.redeemPurchase(store)
      purchase.sendResponse = sendResponse
      await fixture.runRecheck(getDayTime(1))
      expect(purchase.requestCount).toBe(1)
      expect(await fixture.readPremium()).toEqual(getPremiumUntilDay(30))
    }
  )

  test('times out if the store never responds', async () => {
    const purchase = await fixture[store].createPurchase(getDayTime(30))
    purchase.sendResponse = (reply) => void reply.hijack()
    const context = { now: fixture.now, signal: AbortSignal.timeout(100) }
    const client = fixture.api.services.storeClients[store]
    await expect(client.verifyReceipt(purchase.receipt, context)).rejects.toThrow('timeout')
  })
})

describe('the receipt route', () => {
  test('keeps the latest expiry of several subscriptions', async () => {
    await fixture.redeemPurchase('google', getDayTime(365))
    await fixture.redeemPurchase('apple', getDayTime(-1))
    expect(await fixture.readPremium()).toEqual(getPremiumUntilDay(365))
  })

  test.each([
    [{ store: 'other', receipt: 'a' }, 'invalid_request'],
    [{ store: 'apple', receipt: '' }, 'invalid_request'],
    [{ store: 'apple', receipt: 'a'.repeat(20_000) }, 'payload_too_large']
  ])('refuses malformed body %#', async (body, expectedCode) => {
    expect((await fixture.postReceipt(body)).json().code).toBe(expectedCode)
  })

  test('limits the rate of one account', async () => {
    const body = { store: 'apple', receipt: 'invalid' }
    await Promise.all(Array.from({ length: 30 }, () => fixture.postReceipt(body)))
    expect((await fixture.postReceipt(body)).json().code).toBe('rate_limited')
  })

  async function postReceiptWithClients(storeClients) {
    const server = await buildServer({ ...fixture.api.services, storeClients })
    onTestFinished(() => server.close())
    return server.inject({
      method: 'POST',
      url: '/billing/receipt',
      headers: fixture.user.headers,
      payload: { store: 'google', receipt: 'token' }
    })
  }

  test('answers 503 for a store without settings', async () => {
    expect((await postReceiptWithClients({})).statusCode).toBe(503)
  })

  test('answers 401 if the account is deleted while the store is answering', async () => {
    async function verifyReceipt() {
      await fixture.api.services.database.delete(users)
      return { subscriptionId: 'token', activeUntil: getDayTime(30), canRenew: true }
    }
    expect((await postReceiptWithClients({ google: { verifyReceipt } })).statusCode).toBe(401)
  })
})
