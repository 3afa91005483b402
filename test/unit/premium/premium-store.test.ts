import { setImmediate as flushPromises } from 'node:timers/promises'
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'
import { expect, onTestFinished, test, vi } from 'vitest'
import { launchPhone } from '../../shared/phone'

const MAX_TIMEOUT_MS = 2 ** 31 - 1

const getStatus = (phone) => phone.premium.state.getState()
const rejectCall = () => Promise.reject(new Error('The store is unreachable'))

async function launchWithChecks(services = {}) {
  const phone = await launchPhone(services)
  onTestFinished(phone.premium.startSubscriptionChecks())
  await flushPromises()
  return phone
}

async function launchWithPurchase(outcome = 'purchased') {
  const phone = await launchWithChecks()
  phone.services.billing.setNextOutcome(outcome)
  await phone.premium.purchasePlan('monthly')
  await flushPromises()
  return phone
}

async function advanceTime(phone, durationMs) {
  phone.services.clock.advanceTime(durationMs)
  await flushPromises()
}

test.each([
  ['purchased', 'purchased', true],
  ['cancelled', 'cancelled', false],
  ['pending', 'pending', false],
  ['failed', 'purchaseFailed', false]
])("a guest's %s purchase reports %s", async (storeOutcome, expectedOutcome, isPremium) => {
  const phone = await launchPhone()
  phone.services.billing.setNextOutcome(storeOutcome)

  expect(await phone.premium.purchasePlan('yearly')).toBe(expectedOutcome)
  expect(getStatus(phone).isPremium).toBe(isPremium)
})

test('premium survives a relaunch with the store unreachable', async () => {
  const { services } = await launchWithPurchase()
  const phone = await launchWithChecks({ ...services, billing: { status: rejectCall } })
  expect(getStatus(phone).isPremium).toBe(true)
})

test('premium lapses at its expiry while the app stays open and offline', async () => {
  const phone = await launchWithPurchase()
  phone.services.billing.status = rejectCall
  const remainingMs = Date.parse(getStatus(phone).premiumUntil) - phone.services.clock.getNow()

  await advanceTime(phone, remainingMs - 1)
  expect(getStatus(phone).isPremium).toBe(true)
  await advanceTime(phone, 1)
  expect(getStatus(phone).isPremium).toBe(false)
})

test('premium that expired while timers were suspended lapses in the foreground', async () => {
  const phone = await launchWithPurchase()
  const { clock, device } = phone.services
  const laterTime = new Date(clock.getNow().getTime() + 32 * millisecondsInDay)
  clock.getNow = () => laterTime

  device.emitForeground(true)

  expect(getStatus(phone).isPremium).toBe(false)
})

test('a yearly plan starts no timer that would overflow setTimeout', async () => {
  const phone = await launchWithChecks()
  const startTimer = vi.spyOn(phone.services.clock, 'startTimer')

  await phone.premium.purchasePlan('yearly')

  expect(startTimer.mock.lastCall[0]).toBeLessThanOrEqual(MAX_TIMEOUT_MS)
})

test('a subscription that the store stops listing ends at the next check', async () => {
  const phone = await launchWithPurchase()
  await phone.services.billing.endSubscription()

  await phone.premium.checkSubscription()

  expect(getStatus(phone).isPremium).toBe(false)
})

test('a pending purchase that is approved while the app stays open is noticed', async () => {
  const phone = await launchWithPurchase('pending')
  await advanceTime(phone, millisecondsInMinute)
  expect(getStatus(phone)).toMatchObject({ isPremium: false, isPurchasePending: true })

  await phone.services.billing.approvePendingPurchase()
  await advanceTime(phone, millisecondsInMinute)

  expect(getStatus(phone)).toMatchObject({ isPremium: true, isPurchasePending: false })
})

test('a pending purchase that is approved while the app is closed is noticed at launch', async () => {
  const { services } = await launchWithPurchase('pending')
  await services.billing.approvePendingPurchase()
  expect(getStatus(await launchWithChecks(services)).isPremium).toBe(true)
})

test('a slow status reply from before a purchase does not undo it', async () => {
  const phone = await launchPhone()
  let resolveStatus
  phone.services.billing.status = () => new Promise((resolve) => (resolveStatus = resolve))
  const tasks = [phone.premium.checkSubscription(), phone.premium.purchasePlan('monthly')]
  await flushPromises()

  resolveStatus(null)
  await Promise.all(tasks)

  expect(getStatus(phone).isPremium).toBe(true)
})

test('Restore brings premium to a new phone with the same store account', async () => {
  const { services } = await launchWithPurchase()
  const newPhone = await launchPhone({ billing: services.billing })

  expect(await newPhone.premium.restorePurchase()).toBe('restored')
  expect(getStatus(newPhone).isPremium).toBe(true)
})

test('Restore without a subscription reports that there is none', async () => {
  const phone = await launchPhone()
  expect(await phone.premium.restorePurchase()).toBe('nothingToRestore')
})

test('a failed Restore revokes nothing', async () => {
  const phone = await launchWithPurchase()
  phone.services.billing.restore = rejectCall

  expect(await phone.premium.restorePurchase()).toBe('restoreFailed')
  expect(getStatus(phone).isPremium).toBe(true)
})
