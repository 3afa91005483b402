import { expect, test } from 'vitest'
import { createSignedInUser } from '../../../shared/accounts'
import {
  getDayTime,
  getPremiumUntilDay,
  NO_PREMIUM,
  setUpBillingFixture
} from './support/billing-fixture'

const fixture = setUpBillingFixture()

function createPlanChange(fields = {}) {
  const oldPurchase = fixture.google.createPurchase(getDayTime(365))
  const linkedPurchaseToken = oldPurchase.receipt
  const newPurchase = fixture.google.createPurchase(getDayTime(30), {
    linkedPurchaseToken,
    ...fields
  })
  return { oldPurchase, newPurchase }
}

test.each([
  ['ACTIVE', getPremiumUntilDay(30)],
  ['IN_GRACE_PERIOD', getPremiumUntilDay(30)],
  ['CANCELED', getPremiumUntilDay(30)],
  ['PENDING', NO_PREMIUM],
  ['PAUSED', NO_PREMIUM],
  ['ON_HOLD', NO_PREMIUM],
  ['EXPIRED', NO_PREMIUM],
  ['PENDING_PURCHASE_CANCELED', NO_PREMIUM],
  ['UNSPECIFIED', NO_PREMIUM]
])('state %s results in %o', async (state, expected) => {
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`
  const purchase = fixture.google.createPurchase(getDayTime(30), { subscriptionState })
  expect((await fixture.postReceipt(purchase)).json()).toEqual(expected)
})

test('a past expiryTime grants nothing', async () => {
  const purchase = fixture.google.createPurchase(getDayTime(-1))
  expect((await fixture.postReceipt(purchase)).json()).toEqual(NO_PREMIUM)
})

test('a deferred change of plan grants the period of the current product', async () => {
  const lineItems = [
    { productId: 'app.keyhako.premium.monthly' },
    { productId: 'app.keyhako.premium.yearly', expiryTime: '2030-01-11T00:00:00.000000000Z' }
  ]
  const purchase = fixture.google.createPurchase(getDayTime(10), { lineItems })
  expect((await fixture.postReceipt(purchase)).json()).toEqual(getPremiumUntilDay(10))
})

test('a purchase of another product is refused', async () => {
  const purchase = fixture.google.createPurchase(getDayTime(30))
  purchase.resource.lineItems[0].productId = 'app.keyhako.other'
  expect((await fixture.postReceipt(purchase)).json().code).toBe('invalid_receipt')
})

test('an unknown token is refused', async () => {
  const response = await fixture.postReceipt({ store: 'google', receipt: 'unknown' })
  expect(response.json().code).toBe('invalid_receipt')
})

test.each(['TOKEN?a', 'TOKEN#a', './TOKEN', 'TOKEN\n', 'TOKEN '])(
  'the spelling %j cannot redeem a token a second time',
  async (template) => {
    const purchase = fixture.google.createPurchase(getDayTime(30))
    const receipt = template.replace('TOKEN', purchase.receipt)
    const response = await fixture.postReceipt({ store: 'google', receipt })
    expect(response.json().code).toBe('invalid_receipt')
    expect(purchase.requestCount).toBe(0)
  }
)

test('a paid purchase is acknowledged', async () => {
  const purchase = fixture.google.createPurchase(getDayTime(30))
  await fixture.postReceipt(purchase)
  expect(purchase.resource.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED')
})

test('a pending purchase is not acknowledged', async () => {
  const subscriptionState = 'SUBSCRIPTION_STATE_PENDING'
  const purchase = fixture.google.createPurchase(getDayTime(30), { subscriptionState })
  await fixture.postReceipt(purchase)
  expect(purchase.resource.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING')
})

test('a failed acknowledgement still grants premium, and is retried the next day', async () => {
  const purchase = fixture.google.createPurchase(getDayTime(30))
  purchase.failsAcknowledgement = true
  expect((await fixture.postReceipt(purchase)).json()).toEqual(getPremiumUntilDay(30))

  purchase.failsAcknowledgement = false
  await fixture.runRecheck(getDayTime(1))
  expect(purchase.resource.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED')
})

test('a change of plan replaces the linked purchase', async () => {
  const { oldPurchase, newPurchase } = createPlanChange()
  await fixture.postReceipt(oldPurchase)
  expect((await fixture.postReceipt(newPurchase)).json()).toEqual(getPremiumUntilDay(30))
})

test('a change of plan under another account ends premium on the first', async () => {
  const { oldPurchase, newPurchase } = createPlanChange()
  await fixture.postReceipt(oldPurchase)
  const response = await fixture.postReceipt(newPurchase, await createSignedInUser(fixture.api))
  expect(response.json()).toEqual(getPremiumUntilDay(30))
  expect(await fixture.readPremium()).toEqual(NO_PREMIUM)
})

test('another account cannot redeem a linked token that was never submitted', async () => {
  const { oldPurchase, newPurchase } = createPlanChange()
  await fixture.postReceipt(newPurchase)
  const response = await fixture.postReceipt(oldPurchase, await createSignedInUser(fixture.api))
  expect(response.json().code).toBe('receipt_in_use')
})

test('resubmitting a replaced token does not restore its period', async () => {
  const { oldPurchase, newPurchase } = createPlanChange()
  await fixture.postReceipt(newPurchase)
  expect((await fixture.postReceipt(oldPurchase)).json()).toEqual(getPremiumUntilDay(30))
})

test('an unpaid change of plan leaves the linked purchase in force', async () => {
  const subscriptionState = 'SUBSCRIPTION_STATE_PENDING'
  const { oldPurchase, newPurchase } = createPlanChange({ subscriptionState })
  await fixture.postReceipt(oldPurchase)
  expect((await fixture.postReceipt(newPurchase)).json()).toEqual(getPremiumUntilDay(365))
})

test('the access token is reused', async () => {
  const purchase = fixture.google.createPurchase(getDayTime(30))
  await fixture.postReceipt(purchase)
  const tokenCount = fixture.google.getAccessTokenCount()
  await fixture.postReceipt(purchase)
  expect(fixture.google.getAccessTokenCount()).toBe(tokenCount)
})
