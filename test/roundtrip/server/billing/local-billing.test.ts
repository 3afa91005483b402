import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { createLocalBilling } from '../../../../dev/local-billing'
import { startTemporaryServer } from '../../../../dev/server/temporary-server'
import { createSignedInUser } from '../../../shared/accounts'

const START_TIME = new Date('2030-01-10T12:00:00Z')

let api, storage, billing, user
let now = START_TIME
const dependencies = { getNow: () => now, createId: randomUUID }

beforeAll(async () => {
  api = await startTemporaryServer({ getNow: () => now })
})
beforeEach(async () => {
  now = START_TIME
  const values = {}
  storage = {
    getMany: async () => values,
    setMany: async (entries) => void Object.assign(values, entries)
  }
  billing = createLocalBilling(storage, dependencies)
  user = await createSignedInUser(api)
})
afterAll(() => api.stopServer())

async function postReceipt(payload) {
  const { headers } = user
  return (
    await api.server.inject({ method: 'POST', url: '/billing/receipt', headers, payload })
  ).json()
}

test('a purchase grants premium on the development server', async () => {
  const { subscription } = await billing.purchase('yearly')
  expect(await postReceipt(subscription)).toEqual({
    premium: true,
    premiumUntil: '2031-01-10T12:00:00.000Z'
  })
})

test('the development server refuses any other receipt', async () => {
  expect((await postReceipt({ store: 'apple', receipt: 'other' })).code).toBe('invalid_receipt')
})

test('a purchase survives a restart', async () => {
  const { subscription } = await billing.purchase('monthly')
  expect(await createLocalBilling(storage, dependencies).restore()).toEqual(subscription)
})

test('a subscription ends at its expiry', async () => {
  const { subscription } = await billing.purchase('monthly')
  now = new Date(subscription.expiresAt)
  expect(await billing.status()).toBeNull()
})

test('the trial is offered only before the first purchase', async () => {
  const listTrialPlanIds = async () =>
    (await billing.getPlans()).filter((plan) => plan.trial).map((plan) => plan.id)
  expect(await listTrialPlanIds()).toEqual(['yearly'])
  await billing.purchase('yearly')
  expect(await listTrialPlanIds()).toEqual([])
})

test('a cancelled purchase grants nothing', async () => {
  billing.setNextOutcome('cancelled')
  expect(await billing.purchase('monthly')).toEqual({ outcome: 'cancelled' })
  expect(await billing.status()).toBeNull()
})

test('a failure applies to one purchase only', async () => {
  billing.setNextOutcome('failed')
  await expect(billing.purchase('monthly')).rejects.toThrow('failed')
  expect((await billing.purchase('monthly')).outcome).toBe('purchased')
})

test('a pending purchase becomes active when approved', async () => {
  billing.setNextOutcome('pending')
  expect(await billing.purchase('yearly')).toEqual({ outcome: 'pending' })
  expect(await billing.status()).toBeNull()
  await billing.approvePendingPurchase()
  expect((await billing.status()).planId).toBe('yearly')
})

test('endSubscription ends premium locally and on the development server', async () => {
  await postReceipt((await billing.purchase('monthly')).subscription)
  const endedReceipt = await billing.endSubscription()
  expect(await billing.status()).toBeNull()
  expect(await postReceipt(endedReceipt)).toEqual({ premium: false, premiumUntil: null })
})
