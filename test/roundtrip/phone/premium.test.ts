import { millisecondsInMinute } from 'date-fns/constants'
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { createBillingStandIns } from '../../../dev/server/billing-stand-ins'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { InvalidReceiptError } from '../../../server/src/billing/invalid-receipt-error'
import { launchPhone } from '../../shared/phone'
import { signInPhone } from '../../shared/sign-in'

const POLL_OPTIONS = { timeout: 20_000 }
const localStoreClient = createBillingStandIns().storeClients.apple
const verifyReceipt = vi.fn(localStoreClient.verifyReceipt)

let api
beforeAll(async () => {
  api = await startTemporaryServer({
    storeClients: { apple: { ...localStoreClient, verifyReceipt } }
  })
})
beforeEach(() => void verifyReceipt.mockReset())
afterAll(() => api.stopServer())

const getStatus = (phone) => phone.premium.state.getState()

async function readServerPremium(userId) {
  const { rows } = await api.services.database.$client.query(
    'select premium from users where id = $1',
    [userId]
  )
  return rows[0].premium
}

async function launchSignedIn(services = {}, address?) {
  const phone = await launchPhone({ apiBaseUrl: api.url, ...services })
  return { phone, ...(await signInPhone(phone, api, address)) }
}

async function launchSubscriber() {
  const subscriber = await launchSignedIn()
  await subscriber.phone.premium.purchasePlan('monthly')
  return subscriber
}

async function launchGuestSubscriber() {
  const phone = await launchPhone({ apiBaseUrl: api.url })
  await phone.premium.purchasePlan('monthly')
  onTestFinished(phone.premium.startSubscriptionChecks())
  return phone
}

test("a guest's receipt reaches the server after sign-in", async () => {
  const { userId } = await signInPhone(await launchGuestSubscriber(), api)
  await expect.poll(() => readServerPremium(userId), POLL_OPTIONS).toBe(true)
})

test('a receipt that the server cannot verify yet keeps premium, and is sent again', async () => {
  const phone = await launchGuestSubscriber()
  verifyReceipt.mockRejectedValueOnce(new Error('The store is unreachable'))
  const { userId } = await signInPhone(phone, api)
  const getLatestEvent = () => phone.diagnostics.state.getState().entries[0]?.event
  await expect.poll(getLatestEvent, POLL_OPTIONS).toBe('premium.receipt')
  expect(getStatus(phone).isPremium).toBe(true)

  phone.services.clock.advanceTime(millisecondsInMinute)

  await expect.poll(() => readServerPremium(userId), POLL_OPTIONS).toBe(true)
})

test('an accepted receipt is not sent again', async () => {
  const { phone } = await launchSubscriber()
  await phone.premium.checkSubscription()
  expect(verifyReceipt).toHaveBeenCalledOnce()
})

test('the receipt is sent again when a sync shows that the server has lost the premium', async () => {
  const { phone, userId } = await launchSubscriber()
  onTestFinished(phone.premium.startSubscriptionChecks())
  await api.services.database.$client.query(
    'update users set premium = false, premium_until = null where id = $1',
    [userId]
  )

  await phone.account.sync.syncNow()

  await expect.poll(() => readServerPremium(userId), POLL_OPTIONS).toBe(true)
})

test("an account's premium works offline on a second phone", async () => {
  const { phone, address } = await launchSubscriber()
  const { phone: secondPhone } = await launchSignedIn({}, address)

  const offlinePhone = await launchPhone({ ...secondPhone.services, apiBaseUrl: '' })
  await offlinePhone.premium.checkSubscription()

  expect(getStatus(offlinePhone)).toMatchObject({
    isPremium: true,
    premiumUntil: getStatus(phone).premiumUntil
  })
})

test.each([
  ['refunded', async () => ({ subscriptionId: 'refunded', activeUntil: null, canRenew: false })],
  ['invalid', () => Promise.reject(new InvalidReceiptError('The signature is invalid'))]
])('a receipt that is %s grants no premium, although the store lists it', async (_, verify) => {
  verifyReceipt.mockImplementation(verify)
  const { phone } = await launchSubscriber()

  await phone.premium.checkSubscription()

  expect(getStatus(phone)).toMatchObject({ isPremium: false, purchaseProblem: 'refused' })
})

test('a receipt bound to another account grants no premium, and says why', async () => {
  const { billing } = (await launchSubscriber()).phone.services
  const { phone } = await launchSignedIn({ billing })

  await phone.premium.restorePurchase()

  expect(getStatus(phone)).toMatchObject({
    isPremium: false,
    purchaseProblem: 'ownedByAnotherAccount'
  })
})

test('Restore fails if only the server can grant premium and it gives no verdict', async () => {
  verifyReceipt.mockRejectedValueOnce(new InvalidReceiptError('The signature is invalid'))
  const { phone } = await launchSubscriber()
  verifyReceipt.mockRejectedValueOnce(new Error('The store is unreachable'))

  expect(await phone.premium.restorePurchase()).toBe('restoreFailed')
})

test("sign-out ends the account's premium on the phone, and sign-in brings it back", async () => {
  const { phone, address } = await launchSubscriber()

  await phone.account.signOut()
  await phone.premium.checkSubscription()
  expect(getStatus(phone)).toMatchObject({ isPremium: false, purchaseProblem: 'ownerSignedOut' })

  await signInPhone(phone, api, address)
  expect(getStatus(phone).isPremium).toBe(true)
})

test('a receipt reply that arrives after a change of account gives the new account nothing', async () => {
  const { phone } = await launchSignedIn()
  verifyReceipt.mockImplementationOnce(async (receipt) => {
    await phone.account.signOut()
    await signInPhone(phone, api)
    return localStoreClient.verifyReceipt(receipt)
  })

  await phone.premium.purchasePlan('monthly')

  expect(getStatus(phone)).toMatchObject({
    isPremium: false,
    purchaseProblem: 'ownedByAnotherAccount'
  })
})
