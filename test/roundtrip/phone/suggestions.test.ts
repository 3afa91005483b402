import { planListSuggestedSong } from '@keyhako/core'
import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest'
import { createManualClock } from '../../../dev/memory-services'
import { createBillingStandIns } from '../../../dev/server/billing-stand-ins'
import { buildStandInReply } from '../../../dev/server/suggestion-stand-ins'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { consumeRateLimit } from '../../../server/src/auth/rate-limits'
import { launchPhone } from '../../shared/phone'
import { signInPhone } from '../../shared/sign-in'

const MAX_REQUESTS_PER_HOUR = 60

const clock = createManualClock()
const localStoreClient = createBillingStandIns().storeClients.apple
const verifyReceipt = vi.fn(localStoreClient.verifyReceipt)
const completePrompt = vi.fn(async ({ data }) => buildStandInReply(data))

let api
beforeAll(async () => {
  api = await startTemporaryServer({
    languageModel: { completePrompt },
    storeClients: { apple: { ...localStoreClient, verifyReceipt } },
    getNow: clock.getNow
  })
})
beforeEach(() => {
  verifyReceipt.mockReset()
  completePrompt.mockReset()
})
afterAll(() => api.stopServer())

const getState = (phone) => phone.suggestions.state.getState()
const getAccount = (phone) => phone.account.state.getState().signedInAccount
const refreshSuggestions = (phone) => phone.suggestions.refreshSuggestions('en')

async function launchWithConsent() {
  const phone = await launchPhone({ apiBaseUrl: api.url, clock })
  await signInPhone(phone, api)
  await phone.suggestions.setConsent(true)
  return phone
}

async function launchAfterRefreshes(refreshCount) {
  const phone = await launchWithConsent()
  for (let count = 0; count < refreshCount; count += 1) await refreshSuggestions(phone)
  return phone
}

/** Changes the account on the server only, as another phone would. */
function updateUser(phone, assignments) {
  return api.services.database.$client.query(`update users set ${assignments} where id = $1`, [
    getAccount(phone).id
  ])
}

test('a guest is asked to sign in', async () => {
  expect(await refreshSuggestions(await launchPhone({ apiBaseUrl: api.url }))).toBe('signIn')
})

test('nothing is sent once consent is withdrawn', async () => {
  const phone = await launchWithConsent()
  await phone.suggestions.setConsent(false)

  expect(await refreshSuggestions(phone)).toBe('consent')
  expect(completePrompt).not.toHaveBeenCalled()
})

test("another account gets neither the first one's batch nor its consent", async () => {
  const phone = await launchAfterRefreshes(1)
  await phone.account.signOut()
  await signInPhone(phone, api)
  expect(getState(phone)).toMatchObject({ suggestions: [], hasConsent: false })
})

test('a double tap uses one refresh', async () => {
  const phone = await launchWithConsent()
  await Promise.all([refreshSuggestions(phone), refreshSuggestions(phone)])
  expect(getAccount(phone).aiUsedToday).toBe(1)
})

test('a song added to My List is not suggested again', async () => {
  const phone = await launchAfterRefreshes(1)
  const { suggestions } = getState(phone)
  await phone.libraryStore.saveRows((context) => planListSuggestedSong(context, suggestions[0]))
  completePrompt.mockResolvedValue(JSON.stringify({ suggestions }))

  await refreshSuggestions(phone)

  const listTitles = (batch) => batch.map(({ title }) => title)
  expect(listTitles(getState(phone).suggestions)).toEqual(listTitles(suggestions.slice(1)))
})

test('the last batch survives a relaunch and an offline refresh', async () => {
  const phone = await launchAfterRefreshes(1)
  const offlinePhone = await launchPhone({ ...phone.services, apiBaseUrl: '' })

  await refreshSuggestions(offlinePhone)

  expect(getState(offlinePhone).failure.cause).toBe('offline')
  expect(getState(offlinePhone).suggestions).toHaveLength(10)
})

test('malformed output keeps the last batch and uses no quota', async () => {
  const phone = await launchAfterRefreshes(1)
  const { suggestions } = getState(phone)
  completePrompt.mockResolvedValue('not JSON')

  await refreshSuggestions(phone)

  expect(getState(phone)).toMatchObject({ suggestions, failure: { cause: 'unavailable' } })
  expect(getAccount(phone).aiUsedToday).toBe(1)
})

test('a reply that arrives after a change of account is dropped', async () => {
  const phone = await launchWithConsent()
  completePrompt.mockImplementationOnce(async ({ data }) => {
    await phone.account.signOut()
    await signInPhone(phone, api)
    return buildStandInReply(data)
  })

  await refreshSuggestions(phone)

  expect(getState(phone)).toMatchObject({ suggestions: [], failure: null })
  expect(getAccount(phone).aiUsedToday).toBe(0)
})

test('a fourth free refresh requires premium, even offline', async () => {
  const { services } = await launchAfterRefreshes(3)
  expect(await refreshSuggestions(await launchPhone({ ...services, apiBaseUrl: '' }))).toBe(
    'premium'
  )
})

test('the free quota returns on the next day', async () => {
  const phone = await launchAfterRefreshes(3)
  clock.advanceTime(addDays(clock.getNow(), 1) - clock.getNow())

  await refreshSuggestions(phone)

  expect(getAccount(phone).aiUsedToday).toBe(1)
})

test('a free quota spent on another phone requires premium, and corrects the count', async () => {
  const phone = await launchAfterRefreshes(1)
  await updateUser(phone, 'ai_used_today = 3')

  expect(await refreshSuggestions(phone)).toBe('premium')
  expect(getAccount(phone).aiUsedToday).toBe(3)
})

test('a spent premium quota is a failure, not the paywall', async () => {
  const phone = await launchAfterRefreshes(1)
  await phone.premium.purchasePlan('monthly')
  await updateUser(phone, 'ai_used_today = 30')

  expect(await refreshSuggestions(phone)).toBeNull()
  expect(getState(phone).failure.cause).toBe('quotaSpent')
})

test('a throttled refresh says when to try again', async () => {
  const phone = await launchWithConsent()
  for (let count = 0; count < MAX_REQUESTS_PER_HOUR; count += 1) {
    await consumeRateLimit(api.services, 'suggestionsPerUser', getAccount(phone).id)
  }

  expect(await refreshSuggestions(phone)).toBeNull()
  expect(getState(phone).failure).toEqual({
    cause: 'rateLimited',
    retryTime: addHours(clock.getNow(), 1)
  })
})

test('a receipt that has not reached the server is sent before the refresh', async () => {
  const phone = await launchAfterRefreshes(3)
  verifyReceipt.mockRejectedValueOnce(new Error('The store is unreachable'))
  await phone.premium.purchasePlan('monthly')

  await refreshSuggestions(phone)

  expect(getAccount(phone).aiUsedToday).toBe(4)
})

test('a buyer whose receipt cannot be verified yet is not sent to the paywall', async () => {
  const phone = await launchAfterRefreshes(3)
  verifyReceipt.mockRejectedValue(new Error('The store is unreachable'))
  await phone.premium.purchasePlan('monthly')

  expect(await refreshSuggestions(phone)).toBeNull()
  expect(getState(phone).failure.cause).toBe('purchaseUnconfirmed')
})

test('a refund that the phone has not heard of leads to the paywall', async () => {
  const phone = await launchAfterRefreshes(3)
  await phone.premium.purchasePlan('monthly')
  await updateUser(phone, 'premium = false, premium_until = null')

  expect(await refreshSuggestions(phone)).toBe('premium')
})
