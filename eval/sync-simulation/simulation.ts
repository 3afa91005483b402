import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'
import type { TemporaryServer } from '../../dev/server/temporary-server'
import { startFaultProxy, type ProxyRequest, type ProxyResponse } from './fault-proxy'
import { Oracle, type OracleRow } from './oracle'
import { planRandomEdit } from './random-edits'
import { createRandomSource, type RandomSource } from './random-source'
import { SimulatedAccount } from './simulated-account'
import { SimulatedPhone, StorageFaultError } from './simulated-phone'

const PHONE_COUNT = 3
const STEP_COUNT = 120
const MAX_CONVERGENCE_ROUND_COUNT = 6
const UNDO_PROBABILITY = 0.1
const LATE_DELIVERY_PROBABILITY = 0.1
const CONCURRENT_STEP_PROBABILITY = 0.3

const STEP_WEIGHTS = { edit: 66, sync: 24, kill: 5, failedWrite: 3, signOut: 1, expireSession: 1 }
const DELIVERY_WEIGHTS = { delivered: 15, lostRequest: 1, lostReply: 2, delayed: 1, repeated: 1 }

export type EventCounts = Record<string, number>

/** Runs one seed, adding what happened to `eventCounts`. It rejects if any check fails. */
export async function runSimulation(
  api: TemporaryServer,
  seed: number,
  eventCounts: EventCounts = {}
): Promise<void> {
  const random = createRandomSource(seed)
  const proxies = await Promise.all(Array.from({ length: PHONE_COUNT }, () => startFaultProxy(api)))
  const phones = proxies.map((proxy) => new SimulatedPhone(proxy, random))
  const account = new SimulatedAccount(api.services)
  const simulation = new Simulation(phones, account, random, eventCounts)
  try {
    await simulation.runWithFaults()
    await simulation.convergeAndVerify()
  } finally {
    proxies.forEach((proxy) => proxy.stopProxy())
  }
}

/** One step runs at a time, or inside another phone's request, so the seed decides every order. */
class Simulation {
  private readonly oracle = new Oracle()
  private readonly delayedRequests: ProxyRequest[] = []
  private isNetworkFaulty = true

  constructor(
    private readonly phones: SimulatedPhone[],
    private readonly account: SimulatedAccount,
    private readonly random: RandomSource,
    private readonly eventCounts: EventCounts
  ) {}

  async runWithFaults(): Promise<void> {
    for (const phone of this.phones) {
      phone.proxy.handleRequest = (request) => this.deliverRequest(phone, request)
      await phone.launchApp()
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await this.runRandomStep()
      if (this.random.getNumber() < LATE_DELIVERY_PROBABILITY)
        await this.delayedRequests.shift()?.forwardRequest()
    }
  }

  /** Ends the faults, and syncs every phone until a whole round changes nothing on the server. */
  async convergeAndVerify(): Promise<void> {
    this.isNetworkFaulty = false
    for (const phone of this.phones) {
      phone.appProcess.nextFault = null
      // This sync may only discover that the session has expired.
      await this.syncPhone(phone)
    }

    let previousRows: OracleRow[] | undefined
    let serverRows = await this.account.readRows()
    for (let roundCount = 0; !isDeepStrictEqual(serverRows, previousRows); roundCount += 1) {
      assert(roundCount < MAX_CONVERGENCE_ROUND_COUNT, 'The phones keep rewriting rows')
      for (const phone of this.phones) await this.syncPhone(phone)
      previousRows = serverRows
      serverRows = await this.account.readRows()
    }

    for (const phone of this.phones) {
      await phone.launchApp()
      const { libraryStore } = phone.data
      const phoneRows = libraryStore.listRecords().map(({ table, row }) => ({ table, ...row }))
      assert.deepEqual(
        indexById(phoneRows),
        indexById(serverRows),
        'A phone differs from the server'
      )
      assert.equal(libraryStore.state.getState().pendingCount, 0, 'pendingCount is not 0')
    }
    this.oracle.verifyRows(serverRows)
  }

  private async runRandomStep(): Promise<void> {
    const phone = this.random.pickItem(this.phones)!
    const step = phone.isSyncing ? 'edit' : this.random.pickWeighted(STEP_WEIGHTS)
    // With no time between steps, two phones' edits tie.
    const elapsedMs = this.random.pickItem([0, 0, 0, 1, 60_000])!
    this.phones.forEach(({ services }) => services.clock.advanceTime(elapsedMs))
    try {
      await this.runStep(phone, step)
    } catch (error) {
      if (!(error instanceof StorageFaultError)) throw error
    }
    if (phone.appProcess.isKilled && !phone.isSyncing) {
      this.countEvent('relaunches after a kill')
      await phone.launchApp()
    }
  }

  private async runStep(phone: SimulatedPhone, step: keyof typeof STEP_WEIGHTS): Promise<void> {
    switch (step) {
      case 'edit':
        return this.editRows(phone)
      case 'sync':
        return this.syncPhone(phone)
      case 'signOut':
        return phone.data.account.signOut()
      case 'expireSession':
        return this.account.expireSession((await phone.services.tokenStore.readToken()) ?? '')
      default:
        phone.appProcess.nextFault = { kind: step, writeCount: this.random.getInteger(8) }
    }
  }

  private async editRows({ data: { libraryStore } }: SimulatedPhone): Promise<void> {
    const changes = await libraryStore.saveRows((context) => planRandomEdit(context, this.random))
    if (changes.length === 0) return
    this.countEvent('saves')
    this.oracle.recordSave(changes)
    if (this.random.getNumber() < UNDO_PROBABILITY) {
      this.oracle.recordSave(await libraryStore.undoChanges(changes))
    }
  }

  private async syncPhone(phone: SimulatedPhone): Promise<void> {
    const { account } = phone.data
    if (!account.state.getState().signedInAccount) {
      this.countEvent('sign-ins')
      const signIn = await this.account.openSession()
      if (await account.completeSignIn(signIn, {})) {
        this.oracle.hasChosenRange = true
        const range = this.random.pickItem(['phone', 'account'] as const)
        assert.equal(await account.completeSignIn(signIn, { range }), null)
      }
    }
    phone.isSyncing = true
    await account.sync.syncNow()
    phone.isSyncing = false
  }

  private async deliverRequest(
    phone: SimulatedPhone,
    request: ProxyRequest
  ): Promise<ProxyResponse | null> {
    if (!request.route.endsWith(' /sync') || phone.appProcess.isKilled) return null
    if (!this.isNetworkFaulty) return request.forwardRequest()

    const delivery = this.random.pickWeighted(DELIVERY_WEIGHTS)
    this.countEvent(`requests: ${delivery}`)
    await this.runConcurrentSteps()
    if (delivery === 'delayed' || delivery === 'repeated') this.delayedRequests.push(request)
    if (delivery === 'delayed' || delivery === 'lostRequest') return null
    const response = await request.forwardRequest()
    await this.runConcurrentSteps()
    return delivery === 'lostReply' ? null : response
  }

  private async runConcurrentSteps(): Promise<void> {
    while (this.random.getNumber() < CONCURRENT_STEP_PROBABILITY) await this.runRandomStep()
  }

  private countEvent(name: string): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1
  }
}

function indexById(rows: OracleRow[]): Record<string, OracleRow> {
  return Object.fromEntries(rows.map((row) => [row.id, row]))
}
