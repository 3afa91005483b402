import { setImmediate as flushPromises } from 'node:timers/promises'
import { getRetryDelayMs } from '@keyhako/core'
import { expect, test } from 'vitest'
import { createMemoryServices } from '../../../dev/memory-services'
import { openAccountStore } from '../../../mobile/src/data/account/account-store'
import { RequestError } from '../../../mobile/src/data/api-client'
import { openBaseStores } from '../../../mobile/src/data/base-stores'
import { findSongRef, savePerformance } from '../../shared/phone'
import { createChanges, createId, createRecord, createTimestamp } from './support'

const HOUR_MS = 3_600_000
const ACCOUNT_FIELDS = {
  id: createId(1),
  premium: false,
  premiumUntil: null,
  aiUsedToday: 0,
  aiDay: null,
  createdAt: createTimestamp(0)
}
const RESPONSES = {
  GET: {
    changes: createChanges(),
    lastPulledAt: createTimestamp(0),
    hasMore: false,
    epoch: 'first',
    account: ACCOUNT_FIELDS
  },
  POST: { newer: createChanges(), refused: [] }
}

/** Starts automatic sync over an API stub that records the methods of its /sync requests. */
async function startPhone({ isSignedIn = true, isOnline = true } = {}) {
  const network = { isOnline, methods: [] }
  const api = {
    setSession() {},
    async fetchJson({ method }) {
      network.methods.push(method)
      if (!network.isOnline) throw new RequestError('offline')
      return RESPONSES[method]
    }
  }
  const services = createMemoryServices({ getRandomNumber: () => 0 })
  const stores = { ...(await openBaseStores(services)), api }
  const account = await openAccountStore(stores)
  const profile = { ...createRecord('profile', 0).row, ...ACCOUNT_FIELDS }
  const signIn = () => account.completeSignIn({ address: 'a@example.com', token: 't', profile }, {})
  if (isSignedIn) await signIn()

  return {
    network,
    device: services.device,
    signIn,
    stopSync: account.startAutomaticSync(),
    logSong: () => savePerformance(stores, { songRef: findSongRef('Lemon') }),
    /** Advances the clock, and returns the requests made since the previous call. */
    async collectRequests(durationMs = 0) {
      await flushPromises()
      services.clock.advanceTime(durationMs)
      await flushPromises()
      return network.methods.splice(0)
    }
  }
}

async function startIdlePhone(options) {
  const phone = await startPhone(options)
  await phone.collectRequests()
  return phone
}

test('a signed-in phone syncs once on launch', async () => {
  const phone = await startPhone()
  expect(await phone.collectRequests(HOUR_MS)).toEqual(['GET'])
})

test('a guest makes no sync request', async () => {
  const phone = await startPhone({ isSignedIn: false })
  await phone.logSong()
  phone.device.emitReconnect()
  expect(await phone.collectRequests(HOUR_MS)).toEqual([])
})

test('signing in starts a sync', async () => {
  const phone = await startIdlePhone({ isSignedIn: false })
  await phone.signIn()
  expect(await phone.collectRequests()).toEqual(['GET'])
})

test('a burst of changes is pushed once, a second later', async () => {
  const phone = await startIdlePhone()
  await phone.logSong()
  await phone.logSong()
  expect(await phone.collectRequests(999)).toEqual([])
  expect(await phone.collectRequests(1)).toEqual(['GET', 'POST'])
})

test.each([
  ['a return to the foreground', (device) => device.emitForeground(true)],
  ['a reconnect', (device) => device.emitReconnect()]
])('%s starts a sync', async (_name, emitEvent) => {
  const phone = await startIdlePhone()
  emitEvent(phone.device)
  expect(await phone.collectRequests()).toEqual(['GET'])
})

test('a change is pushed at once when the app goes to the background', async () => {
  const phone = await startIdlePhone()
  await phone.logSong()
  phone.device.emitForeground(false)
  expect(await phone.collectRequests()).toEqual(['GET', 'POST'])
})

test('the delay doubles after each failure', async () => {
  const phone = await startIdlePhone({ isOnline: false })
  for (const delayMs of [4_000, 8_000, 16_000]) {
    expect(await phone.collectRequests(delayMs - 1)).toEqual([])
    expect(await phone.collectRequests(1)).toEqual(['GET'])
  }
})

test('retries end with the first success', async () => {
  const phone = await startIdlePhone({ isOnline: false })
  phone.network.isOnline = true
  await phone.collectRequests(HOUR_MS)
  expect(await phone.collectRequests(HOUR_MS)).toEqual([])
})

test('a stopped scheduler starts no sync', async () => {
  const phone = await startIdlePhone({ isOnline: false })
  phone.stopSync()
  await phone.logSong()
  phone.device.emitReconnect()
  expect(await phone.collectRequests(HOUR_MS)).toEqual([])
})

test('the retry delay is at most five minutes', () => {
  expect(getRetryDelayMs(5_000, 0)).toBe(300_000)
})

test('jitter removes up to half of the retry delay', () => {
  expect([0, 0.5, 0.9999].map((number) => getRetryDelayMs(1, number))).toEqual([4000, 3000, 2000])
})
