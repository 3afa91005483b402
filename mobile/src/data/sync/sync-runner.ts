import {
  MAX_PUSH_ROWS,
  changesSchema,
  createPushRequest,
  formatTimestamp,
  planApplyPull,
  planApplyPushResponse,
  planMergeDuplicates,
  planPushEverything,
  planWithdrawDeletions,
  pullResponseSchema,
  pushResponseSchema,
  selectPushBatch,
  type RowRecord,
  type SyncContext
} from '@keyhako/core'
import { z } from 'zod'
import type { Session, SessionStore } from '../account/session-store'
import type { ApiRequest } from '../api-client'
import type { BaseStores } from '../base-stores'
import type { PersistedValue } from '../storage/persisted-value'
import { ROW_PREFIX } from '../storage/record-storage'
import { splitIntoWriteBatches } from '../write-batches'
import { getSyncContext } from './sync-context'
import { INITIAL_CURSOR, type SyncCursor } from './sync-cursor'

const BATCH_SIZE_DIVISOR = 4

/** Validating a whole page of performances takes several frames, so `applyChanges` does it in batches. */
const pageSchema = pullResponseSchema.extend({
  changes: changesSchema.extend({ performances: z.array(z.unknown()).default([]) })
})
type Page = z.infer<typeof pageSchema>

export interface SyncProgress {
  direction: 'pull' | 'push'
  /** The rows transferred so far. */
  rowCount: number
}

/** Syncs for one session. Once that session has ended, it sends and writes nothing. */
export class SyncRunner {
  private batchSize = MAX_PUSH_ROWS
  /** Starts true, because a kill may have interrupted a merge. */
  private mayHaveDuplicates = true

  constructor(
    private readonly stores: BaseStores,
    private readonly sessionStore: SessionStore,
    private readonly cursor: PersistedValue<SyncCursor>,
    private readonly session: Session,
    private readonly onProgress: (progress: SyncProgress) => void
  ) {}

  /** Pulls first, so that a new epoch is seen, and a deletion withdrawn, before anything is pushed. */
  async runSync(): Promise<void> {
    await this.prepareCursor()
    await this.pullRows()
    await this.writeRecords(planWithdrawDeletions)
    await this.pushRows()
    while (this.mayHaveDuplicates && (await this.writeRecords(planMergeDuplicates)) > 0) {
      await this.pushRows()
    }
    this.mayHaveDuplicates = false
    await this.updateCursor({ lastSyncedAt: formatTimestamp(this.stores.services.clock.getNow()) })
  }

  private async prepareCursor(): Promise<void> {
    if (this.cursor.state.getState().accountId !== this.session.accountId) await this.resetSync()

    // Pulling everything again brings back the server's copy of a row that was damaged here.
    const quarantinedRowCount = this.stores.storage.countQuarantined(ROW_PREFIX)
    if (quarantinedRowCount !== this.cursor.state.getState().quarantinedRowCount) {
      await this.updateCursor({ lastPulledAt: null, quarantinedRowCount })
    }
  }

  /** The marks are written first, so that after a kill the stale cursor causes another reset. */
  private async resetSync(): Promise<void> {
    await this.writeRecords(planPushEverything)
    await this.updateCursor({ ...INITIAL_CURSOR, accountId: this.session.accountId })
    this.mayHaveDuplicates = true
  }

  private async pullRows(): Promise<void> {
    let rowCount = 0
    let hasMore = true
    while (hasMore) {
      const { epoch, lastPulledAt } = this.cursor.state.getState()
      const page = await this.fetchPage(lastPulledAt)
      if (epoch !== null && page.epoch !== epoch) {
        this.stores.diagnostics.logInfo('sync.epochChanged')
        await this.resetSync()
        continue
      }

      rowCount += await this.applyChanges(page.changes)
      this.mayHaveDuplicates ||= rowCount > 0
      if (page.lastPulledAt !== lastPulledAt) {
        await this.updateCursor({ epoch: page.epoch, lastPulledAt: page.lastPulledAt })
      }
      hasMore = page.hasMore
      if (hasMore && rowCount > 0) this.onProgress({ direction: 'pull', rowCount })
    }
  }

  /** Returns the number of records written. */
  private async applyChanges({ performances, ...otherTables }: Page['changes']): Promise<number> {
    const batches = splitIntoWriteBatches(performances).map((rows) => ({ performances: rows }))
    let recordCount = 0
    // The other tables go last, because the performances decide whether a song's deletion is adopted.
    for (const batch of [...batches, otherTables]) {
      const changes = changesSchema.parse(batch)
      recordCount += await this.writeRecords((context) => planApplyPull(context, changes))
    }
    return recordCount
  }

  private async fetchPage(since: string | null): Promise<Page> {
    const { state, updateAccountFields } = this.sessionStore
    const { signedInAccount } = state.getState()
    const page = await this.fetchJson(
      { method: 'GET', path: '/sync', query: { since } },
      pageSchema
    )
    // Fields that changed meanwhile, as after a purchase, may be newer than this page's.
    if (state.getState().signedInAccount === signedInAccount)
      await updateAccountFields(page.account)
    return page
  }

  private async pushRows(): Promise<void> {
    let rowCount = 0
    for (let batch = this.selectBatch(); batch.length > 0; batch = this.selectBatch()) {
      if (rowCount > 0) this.onProgress({ direction: 'push', rowCount })
      await this.pushBatch(batch)
      rowCount += batch.length
      this.mayHaveDuplicates ||= batch.some(({ table }) => table !== 'performances')
    }
    this.batchSize = MAX_PUSH_ROWS
  }

  private selectBatch(): RowRecord[] {
    return selectPushBatch(getSyncContext(this.stores.libraryStore), this.batchSize)
  }

  private async pushBatch(batch: RowRecord[]): Promise<void> {
    const response = await this.fetchJson(
      { method: 'POST', path: '/sync', body: createPushRequest(batch) },
      pushResponseSchema
    ).catch((error: unknown) => {
      // On a slow connection, a batch of the same size would time out on every retry.
      this.batchSize = Math.ceil(this.batchSize / BATCH_SIZE_DIVISOR)
      throw error
    })
    for (const records of splitIntoWriteBatches(batch)) {
      await this.writeRecords((context) => planApplyPushResponse(context, records, response))
    }
  }

  private async fetchJson<Reply>(request: ApiRequest, schema: z.ZodType<Reply>): Promise<Reply> {
    this.assertSessionIsCurrent()
    return this.stores.api.fetchJson(request, schema)
  }

  /** Returns the number of records written. */
  private async writeRecords(planRecords: (context: SyncContext) => RowRecord[]): Promise<number> {
    const { libraryStore } = this.stores
    let records: RowRecord[] = []
    await libraryStore.writeRecords(() => {
      this.assertSessionIsCurrent()
      records = planRecords(getSyncContext(libraryStore))
      return records
    })
    return records.length
  }

  private updateCursor(fields: Partial<SyncCursor>): Promise<void> {
    return this.cursor.updateValue(() => {
      this.assertSessionIsCurrent()
      return fields
    })
  }

  private assertSessionIsCurrent(): void {
    if (this.sessionStore.getSession() !== this.session) throw new Error('The session has ended')
  }
}
