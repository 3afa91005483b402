import { afterAll, beforeAll, expect, onTestFinished } from 'vitest'
import { createMemoryServices, createMemoryStorage } from '../../../dev/memory-services'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { startFaultProxy } from '../../../eval/sync-simulation/fault-proxy'
import { StorageFaultError, injectWriteFaults } from '../../../eval/sync-simulation/simulated-phone'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'
import { signInPhone } from '../../shared/sign-in'

/** Starts the API for one test file. Each phone reaches it through its own fault proxy. */
export function setUpPhones() {
  const fixture = { api: undefined, launchGuest, launchSignedInPhone }
  beforeAll(async () => {
    fixture.api = await startTemporaryServer()
  })
  afterAll(() => fixture.api?.stopServer())

  /** A handler in `phone.routes`, such as `routes['POST /sync']`, replaces that route's delivery. */
  async function launchGuest(serviceOverrides) {
    const proxy = await startFaultProxy(fixture.api)
    onTestFinished(proxy.stopProxy)
    const routes = { 'GET /catalog': dropRequest }
    proxy.handleRequest = (request) => routes[request.route]?.(request) ?? request.forwardRequest()
    return { ...(await launchPhone({ ...serviceOverrides, apiBaseUrl: proxy.url })), routes }
  }

  /** The phone has completed its first sync. */
  async function launchSignedInPhone(address, serviceOverrides) {
    const phone = await launchGuest(serviceOverrides)
    const identity = await signInPhone(phone, fixture.api, address)
    await syncPhones(phone)
    return { ...phone, ...identity }
  }

  return fixture
}

export const dropRequest = async () => null
export const dropReply = (request) => request.forwardRequest().then(() => null)

export async function syncPhones(...phones) {
  for (const phone of phones) await phone.account.sync.syncNow()
}

export const saveMemo = (phone, memo, fields) =>
  savePerformance(phone, { songRef: findSongRef('Lemon'), memo, ...fields })

export function listMemos(phone) {
  const performances = phone.getLibrary().listPerformances()
  return performances.map((performance) => performance.memo).sort()
}

export const getPendingCount = (phone) => phone.libraryStore.state.getState().pendingCount
export const getAccountStatus = (phone) => phone.account.state.getState().status

/** Makes every write to the phone's storage fail, until the returned function is called. */
export function fillDisk({ services: { storage } }) {
  const { setMany } = storage
  storage.setMany = () => Promise.reject(new Error('database or disk is full'))
  return () => Object.assign(storage, { setMany })
}

/**
 * Runs `action` once for each of its writes, on a copy of `phone` that is killed at that write.
 * Returns the copies, relaunched.
 */
export async function killAtEachWrite(phone, action) {
  const relaunchedPhones = []
  for (let writeCount = 0; ; writeCount += 1) {
    const services = await copyServices(phone.services)
    const appProcess = { isKilled: false, nextFault: { kind: 'kill', writeCount } }
    await action(await launchPhone(injectWriteFaults(services, appProcess))).catch((error) =>
      expect(error).toBeInstanceOf(StorageFaultError)
    )
    if (!appProcess.isKilled) break
    relaunchedPhones.push(await launchPhone(services))
  }
  expect(relaunchedPhones.length).toBeGreaterThan(2)
  return relaunchedPhones
}

async function copyServices({ apiBaseUrl, storage, tokenStore }) {
  const services = createMemoryServices({
    apiBaseUrl,
    storage: createMemoryStorage(new Map(storage.values))
  })
  await services.tokenStore.writeToken(await tokenStore.readToken())
  return services
}
