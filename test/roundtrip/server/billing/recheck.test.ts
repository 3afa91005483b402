import { addHours } from 'date-fns/addHours'
import { describe, expect, test } from 'vitest'
import { buildServer } from '../../../../server/src/app'
import {
  getDayTime,
  getPremiumUntilDay,
  NO_PREMIUM,
  setUpBillingFixture
} from './support/billing-fixture'
import { APPLE_STATUS } from './support/fake-app-store'

const fixture = setUpBillingFixture()

describe('the recheck', () => {
  test('asks the store once a day', async () => {
    const purchase = await fixture.redeemPurchase('apple')
    for (const hour of [1, 23, 24, 25, 47]) await fixture.runRecheck(addHours(getDayTime(0), hour))
    expect(purchase.requestCount).toBe(1)
  })

  test('finds a renewal at expiry', async () => {
    const expiresAt = addHours(getDayTime(0), 2)
    const purchase = await fixture.redeemPurchase('google', expiresAt)
    purchase.resource.lineItems[0].expiryTime = getDayTime(30).toISOString()
    await fixture.runRecheck(expiresAt)
    expect(await fixture.readPremium()).toEqual(getPremiumUntilDay(30))
  })

  test('ends premium after a refund', async () => {
    const purchase = await fixture.redeemPurchase('apple')
    purchase.status = APPLE_STATUS.revoked
    await fixture.runRecheck(getDayTime(1))
    expect(await fixture.readPremium()).toEqual(NO_PREMIUM)
  })

  test('stops asking about an expired subscription', async () => {
    const purchase = await fixture.redeemPurchase('google')
    purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED'
    await fixture.runRecheck(getDayTime(30))
    await fixture.runRecheck(getDayTime(60))
    expect(purchase.requestCount).toBe(1)
  })

  test('restores premium after a late payment', async () => {
    const purchase = await fixture.redeemPurchase('apple')
    purchase.status = APPLE_STATUS.billingRetry
    await fixture.runRecheck(getDayTime(30))
    expect(await fixture.readPremium()).toEqual(NO_PREMIUM)

    purchase.status = APPLE_STATUS.active
    purchase.transaction.expiresDate = getDayTime(60).getTime()
    await fixture.runRecheck(addHours(getDayTime(30), 1))
    expect(await fixture.readPremium()).toEqual(getPremiumUntilDay(60))
  })

  test('retries within an hour after an outage', async () => {
    const purchase = await fixture.redeemPurchase('apple')
    purchase.sendResponse = (reply) => reply.status(500).send()
    await fixture.runRecheck(getDayTime(1))
    await fixture.runRecheck(addHours(getDayTime(1), 1))
    expect(purchase.requestCount).toBe(2)
  })

  test('asks once for each subscription when several runs overlap', async () => {
    const purchases = await Promise.all(
      Array.from({ length: 18 }, () => fixture.redeemPurchase('google'))
    )
    await Promise.all(Array.from({ length: 3 }, () => fixture.runRecheck(getDayTime(1))))
    expect(purchases.map(({ requestCount }) => requestCount)).toEqual(Array(18).fill(1))
  })
})

test('a running server rechecks the subscriptions that are due', async () => {
  const purchase = await fixture.redeemPurchase('apple')
  purchase.status = APPLE_STATUS.revoked
  fixture.now = getDayTime(1)
  const server = await buildServer(fixture.api.services)
  await server.ready()
  await server.close()
  expect(await fixture.readPremium()).toEqual(NO_PREMIUM)
})
