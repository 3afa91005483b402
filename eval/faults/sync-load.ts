import { setTimeout } from 'node:timers/promises'
import type { PullResponse, PushResponse } from '@keyhako/core'
import {
  createSyntheticPerformances,
  getRandomInteger,
  type SyntheticAccount
} from '../support/sync-fixtures'
import { sendTimedCall, type CallResult } from './timed-call'

export interface LoadResult {
  calls: CallResult[]
  acknowledgedRowCount: number
  /** The acknowledged rows that a pull from the start, or the ongoing pulls, did not deliver. */
  lostRowCount: number
}

export interface SyncLoad {
  /** Resolves once every account has had another push acknowledged. */
  waitForProgress(): Promise<void>
  stopLoad(): Promise<LoadResult>
}

const RETRY_DELAY_MS = 50
const PROGRESS_TIMEOUT_MS = 30_000

/** One account's phone, which pushes new rows and pulls from its own cursor. */
class SyncClient {
  readonly calls: CallResult[] = []
  readonly acknowledgedIds: string[] = []
  readonly pulledIds = new Set<string>()
  private cursor = ''

  constructor(
    private readonly serverUrl: string,
    private readonly account: SyntheticAccount
  ) {}

  async pushRows(): Promise<void> {
    const performances = createSyntheticPerformances(1 + getRandomInteger(20))
    const reply = await this.sendCall<PushResponse>('/sync', { changes: { performances } })
    if (reply) this.acknowledgedIds.push(...performances.map(({ id }) => id))
  }

  async pullRows(): Promise<void> {
    const page = await this.sendCall<PullResponse>(`/sync?since=${this.cursor}`)
    if (!page) return
    for (const { id } of page.changes.performances) this.pulledIds.add(id)
    this.cursor = page.lastPulledAt
    if (page.hasMore) await this.pullRows()
  }

  async countLostRows(): Promise<number> {
    const newClient = new SyncClient(this.serverUrl, this.account)
    await Promise.all([this.pullRows(), newClient.pullRows()])
    return this.acknowledgedIds.filter(
      (id) => !this.pulledIds.has(id) || !newClient.pulledIds.has(id)
    ).length
  }

  private async sendCall<Reply>(path: string, body?: object): Promise<Reply | undefined> {
    const { headers } = this.account
    const { reply, ...call } = await sendTimedCall<Reply>(this.serverUrl + path, { headers, body })
    this.calls.push(call)
    if (!reply) await setTimeout(RETRY_DELAY_MS)
    return reply
  }
}

export function startSyncLoad(serverUrl: string, accounts: SyntheticAccount[]): SyncLoad {
  const clients = accounts.map((account) => new SyncClient(serverUrl, account))
  let isRunning = true

  async function repeatCall(sendCall: () => Promise<void>): Promise<void> {
    while (isRunning) await sendCall()
  }
  const loops = clients.flatMap((client) => [
    repeatCall(() => client.pushRows()),
    repeatCall(() => client.pullRows())
  ])

  return {
    async waitForProgress() {
      await Promise.all(clients.map(waitForAcknowledgement))
    },
    async stopLoad() {
      isRunning = false
      await Promise.all(loops)
      const lostRowCounts = await Promise.all(clients.map((client) => client.countLostRows()))
      return {
        calls: clients.flatMap((client) => client.calls),
        acknowledgedRowCount: clients.flatMap((client) => client.acknowledgedIds).length,
        lostRowCount: lostRowCounts.reduce((sum, rowCount) => sum + rowCount, 0)
      }
    }
  }
}

async function waitForAcknowledgement({ acknowledgedIds }: SyncClient): Promise<void> {
  const initialCount = acknowledgedIds.length
  const deadline = performance.now() + PROGRESS_TIMEOUT_MS
  while (acknowledgedIds.length === initialCount) {
    if (performance.now() > deadline) {
      throw new Error(`No push was acknowledged within ${PROGRESS_TIMEOUT_MS} ms`)
    }
    await setTimeout(10)
  }
}
