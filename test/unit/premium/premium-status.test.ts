import { confirmPurchase, countRemainingAiRefreshes, decidePremiumStatus } from '@keyhako/core'
import { expect, test } from 'vitest'

const NOW = new Date('2027-01-08T12:00:00Z')
const YESTERDAY = '2027-01-07T12:00:00.000Z'
const NEXT_MONTH = '2027-02-08T12:00:00.000Z'

const FREE_ACCOUNT = { id: 'a', premium: false, premiumUntil: null }
const PREMIUM_ACCOUNT = { id: 'a', premium: true, premiumUntil: NEXT_MONTH }
const EXPIRED_ACCOUNT = { id: 'a', premium: true, premiumUntil: YESTERDAY }
const OTHER_ACCOUNT = { ...FREE_ACCOUNT, id: 'b' }
const SUBSCRIPTION = { store: 'apple', receipt: 'first', planId: 'monthly', expiresAt: NEXT_MONTH }

function createPurchase(result, fields = {}) {
  const verification = result && { result, accountId: 'a' }
  return { ...SUBSCRIPTION, confirmedAt: NOW.toISOString(), verification, ...fields }
}

test.each([
  ["the account's premium without a purchase on this phone", PREMIUM_ACCOUNT, null],
  ["the account's premium beside a refused purchase", PREMIUM_ACCOUNT, createPurchase('refused')],
  ["a guest's purchase", null, createPurchase(null)],
  ['a purchase that the server has not seen', FREE_ACCOUNT, createPurchase(null)],
  ['a renewal that the server has not seen', EXPIRED_ACCOUNT, createPurchase('accepted')]
])('%s grants premium until its expiry', (_, account, purchase) => {
  expect(decidePremiumStatus(account, purchase, NOW)).toEqual({
    isPremium: true,
    premiumUntil: NEXT_MONTH,
    expiryTimeMs: Date.parse(NEXT_MONTH),
    purchaseProblem: null
  })
})

test.each([
  ['a guest without a purchase', null, null, null],
  ['an account at its expiry', { ...PREMIUM_ACCOUNT, premiumUntil: NOW.toISOString() }, null, null],
  ['an expired purchase', null, createPurchase(null, { expiresAt: YESTERDAY }), null],
  [
    'an accepted purchase that the server has since ended',
    FREE_ACCOUNT,
    createPurchase('accepted'),
    null
  ],
  ['a refused purchase', FREE_ACCOUNT, createPurchase('refused'), 'refused'],
  ['a refused purchase after sign-out', null, createPurchase('refused'), 'refused'],
  ['an accepted purchase after sign-out', null, createPurchase('accepted'), 'ownerSignedOut'],
  [
    "the previous account's purchase",
    OTHER_ACCOUNT,
    createPurchase('accepted'),
    'ownedByAnotherAccount'
  ],
  ['a receipt in use', FREE_ACCOUNT, createPurchase('inUse'), 'ownedByAnotherAccount']
])('%s grants no premium', (_, account, purchase, purchaseProblem) => {
  expect(decidePremiumStatus(account, purchase, NOW)).toMatchObject({
    isPremium: false,
    purchaseProblem
  })
})

test.each([
  ['monthly', '2026-12-10T12:00:00Z', true],
  ['monthly', '2026-12-06T12:00:00Z', false],
  ['yearly', '2026-01-10T12:00:00Z', true],
  ['yearly', '2026-01-06T12:00:00Z', false]
])(
  'a %s purchase with no expiry, confirmed at %s, has isPremium %s',
  (planId, confirmedAt, isPremium) => {
    const purchase = createPurchase(null, { planId, confirmedAt, expiresAt: null })
    expect(decidePremiumStatus(null, purchase, NOW)).toMatchObject({
      isPremium,
      premiumUntil: null
    })
  }
)

test("an accepted purchase with no expiry ends at the account's expiry", () => {
  const purchase = createPurchase('accepted', {
    expiresAt: null,
    confirmedAt: '2027-01-06T12:00:00Z'
  })
  expect(decidePremiumStatus(EXPIRED_ACCOUNT, purchase, NOW).isPremium).toBe(false)
})

test.each([
  ['statusCheck', 'second', 'accepted', 'accepted'],
  ['guestRestore', 'first', 'accepted', undefined],
  ['guestRestore', 'first', 'refused', 'refused'],
  ['purchase', 'second', 'refused', undefined]
])(
  'a %s with the %s receipt turns the result %s into %s',
  (source, receipt, result, expectedResult) => {
    const purchase = confirmPurchase(
      createPurchase(result),
      { ...SUBSCRIPTION, receipt },
      source,
      NOW
    )
    expect(purchase.verification?.result).toBe(expectedResult)
  }
)

test.each([
  ['a free singer before midnight', 2, false, '2027-01-08T14:59:59Z', 1],
  ['a free singer at midnight', 3, false, '2027-01-08T15:00:00Z', 3],
  ['a singer who has just bought premium', 3, true, '2027-01-08T12:00:00Z', 27],
  ['a singer whose premium lapsed today', 10, false, '2027-01-08T12:00:00Z', 0]
])('the AI refreshes left in Tokyo for %s', (_, aiUsedToday, isPremium, time, expectedCount) => {
  const account = { aiDay: '2027-01-08', aiUsedToday }
  expect(countRemainingAiRefreshes(account, isPremium, new Date(time), 'Asia/Tokyo')).toBe(
    expectedCount
  )
})
