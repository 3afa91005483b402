import { PLAN_PRODUCT_IDS } from '@keyhako/core'
import { Platform } from 'react-native'
import { createStoreBilling } from '../../../mobile/src/platform/billing/store-billing'
import { createFakeNativeBilling, type StoreState } from '../support/fake-native-billing'
import { flushTasks } from '../support/flush-tasks'

const NOW = new Date('2027-01-08T12:00:00.000Z')
const EXPIRES_AT = '2028-01-08T12:00:00.000Z'

const REGULAR_PHASE = { displayPrice: '¥2,900', isFree: false, period: 'P1Y', periodCount: 0 }
const REGULAR_OFFER = {
  productId: PLAN_PRODUCT_IDS.yearly,
  offerToken: 'regular',
  isEligible: true,
  phases: [REGULAR_PHASE]
}
const PURCHASE = {
  id: 'purchase-1',
  productId: PLAN_PRODUCT_IDS.yearly,
  receipt: 'receipt-1',
  isPending: false,
  expiresAtMs: Date.parse(EXPIRES_AT)
}
const PENDING_PURCHASE = { ...PURCHASE, isPending: true }
const SUBSCRIPTION = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  receipt: 'receipt-1',
  planId: 'yearly',
  expiresAt: EXPIRES_AT
}

function createTrialOffer(phaseOverrides = {}) {
  const phase = { displayPrice: '¥0', isFree: true, period: 'P1W', periodCount: 1 }
  const phases = [{ ...phase, ...phaseOverrides }, REGULAR_PHASE]
  return { ...REGULAR_OFFER, offerToken: 'trial', phases }
}

async function startBilling(state: Partial<StoreState> = {}) {
  const store = createFakeNativeBilling({ offers: [REGULAR_OFFER], ...state })
  const device = { addForegroundListener: jest.fn() }
  const billing = createStoreBilling(store, { clock: { getNow: () => NOW }, device })
  const [emitForeground] = device.addForegroundListener.mock.lastCall
  await flushTasks()
  return { store, billing, emitForeground }
}

describe('getPlans', () => {
  test("lists the monthly plan first, with the store's prices", async () => {
    const phases = [{ ...REGULAR_PHASE, displayPrice: '¥380', period: 'P1M' }]
    const monthlyOffer = { ...REGULAR_OFFER, productId: PLAN_PRODUCT_IDS.monthly, phases }
    const { billing } = await startBilling({ offers: [REGULAR_OFFER, monthlyOffer] })

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '¥380', trial: null },
      { id: 'yearly', displayPrice: '¥2,900', trial: null }
    ])
  })

  test.each([
    ['P3D', 1, { count: 3, unit: 'day' }],
    ['P1W', 1, { count: 1, unit: 'week' }],
    ['P1W3D', 1, { count: 10, unit: 'day' }],
    ['P1M', 2, { count: 2, unit: 'month' }],
    ['P1Y', 1, { count: 1, unit: 'year' }]
  ])('reads a trial of %s × %i', async (period, periodCount, trial) => {
    const offers = [REGULAR_OFFER, createTrialOffer({ period, periodCount })]
    const { billing } = await startBilling({ offers })

    expect(await billing.getPlans()).toEqual([{ id: 'yearly', displayPrice: '¥2,900', trial }])
  })

  test.each([
    ['a trial that the account has used', { ...createTrialOffer(), isEligible: false }],
    ['a paid introductory price', createTrialOffer({ isFree: false, displayPrice: '¥100' })]
  ])('ignores %s', async (_name, offer) => {
    const { billing } = await startBilling({ offers: [offer, REGULAR_OFFER] })

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '¥2,900', trial: null }
    ])
  })

  test('rejects if the store has neither product', async () => {
    const { billing } = await startBilling({ offers: [] })

    await expect(billing.getPlans()).rejects.toThrow(PLAN_PRODUCT_IDS.monthly)
  })
})

describe('purchase', () => {
  test('buys the trial offer that getPlans shows', async () => {
    const { store, billing } = await startBilling({ offers: [REGULAR_OFFER, createTrialOffer()] })
    store.purchaseProduct.mockResolvedValue({ isCancelled: false, purchase: PURCHASE })
    await billing.purchase('yearly')

    expect(store.purchaseProduct).toHaveBeenCalledWith(PLAN_PRODUCT_IDS.yearly, 'trial')
  })

  test.each([
    ['a payment', false, PURCHASE, { outcome: 'purchased', subscription: SUBSCRIPTION }],
    ['a cancellation', true, null, { outcome: 'cancelled' }],
    ['a purchase that awaits approval', false, null, { outcome: 'pending' }],
    ['a purchase that awaits payment', false, PENDING_PURCHASE, { outcome: 'pending' }]
  ])('reports %s', async (_name, isCancelled, purchase, expected) => {
    const { store, billing } = await startBilling()
    store.purchaseProduct.mockResolvedValue({ isCancelled, purchase })

    expect(await billing.purchase('yearly')).toEqual(expected)
  })

  test('rejects if the store fails', async () => {
    const { store, billing } = await startBilling()
    store.purchaseProduct.mockRejectedValue(new Error('Card declined'))

    await expect(billing.purchase('yearly')).rejects.toThrow('Card declined')
  })
})

describe('an unfinished purchase', () => {
  test('is finished at launch', async () => {
    const { store } = await startBilling({ unfinishedPurchases: [PURCHASE] })

    expect(store.state.unfinishedPurchases).toEqual([])
  })

  test('is finished after it is bought', async () => {
    const { store, billing } = await startBilling()
    store.state.unfinishedPurchases = [PURCHASE]
    store.purchaseProduct.mockResolvedValue({ isCancelled: false, purchase: PURCHASE })
    await billing.purchase('yearly')
    await flushTasks()

    expect(store.state.unfinishedPurchases).toEqual([])
  })

  test('is not finished while it is pending', async () => {
    const { store } = await startBilling({ unfinishedPurchases: [PENDING_PURCHASE] })

    expect(store.finishPurchase).not.toHaveBeenCalled()
  })

  test('is finished when its pending payment completes', async () => {
    const { store } = await startBilling({ unfinishedPurchases: [PENDING_PURCHASE] })
    store.state.unfinishedPurchases = [PURCHASE]
    store.emitPurchasesChanged()
    await flushTasks()

    expect(store.state.unfinishedPurchases).toEqual([])
  })

  test('is retried on return to the foreground after a failure', async () => {
    const { store, emitForeground } = await startBilling()
    store.state.unfinishedPurchases = [PURCHASE]
    store.finishPurchase.mockRejectedValueOnce(new Error('No network'))
    store.emitPurchasesChanged()
    await flushTasks()
    emitForeground(true)
    await flushTasks()

    expect(store.state.unfinishedPurchases).toEqual([])
  })
})

describe('status', () => {
  const WITHOUT_EXPIRY = { ...SUBSCRIPTION, expiresAt: null }

  test.each([
    ['no purchase', [], null],
    ['an active subscription', [PURCHASE], SUBSCRIPTION],
    ['a pending purchase', [PENDING_PURCHASE], null],
    ['an unknown product', [{ ...PURCHASE, productId: 'other' }], null],
    ['a purchase with no expiry', [{ ...PURCHASE, expiresAtMs: null }], WITHOUT_EXPIRY],
    ['a grace period', [{ ...PURCHASE, expiresAtMs: NOW.getTime() - 1 }], WITHOUT_EXPIRY]
  ])('reads %s', async (_name, currentPurchases, expected) => {
    const { billing } = await startBilling({ currentPurchases })

    expect(await billing.status()).toEqual(expected)
  })

  test('rejects if the store cannot be reached', async () => {
    const { store, billing } = await startBilling()
    store.getCurrentPurchases.mockRejectedValue(new Error('Disconnected'))

    await expect(billing.status()).rejects.toThrow('Disconnected')
  })

  test('never prompts for the store password', async () => {
    const { store, billing } = await startBilling()
    await billing.status()

    expect(store.syncPurchases).not.toHaveBeenCalled()
  })
})

test('restore returns the subscription that synchronization finds', async () => {
  const { store, billing } = await startBilling()
  store.syncPurchases.mockImplementation(async () => {
    store.state.currentPurchases = [PURCHASE]
  })

  expect(await billing.restore()).toEqual(SUBSCRIPTION)
})
