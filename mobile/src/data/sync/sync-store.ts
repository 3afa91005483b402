import { planRetryRefusedRows } from '@keyhako/core'
import memoizeOne from 'memoize-one'
import { ZodError } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Session, SessionStore } from '../account/session-store'
import { RequestError } from '../api-client'
import type { BaseStores } from '../base-stores'
import type { PersistedValue } from '../storage/persisted-value'
import { createSerialQueue } from '../storage/serial-queue'
import { getSyncContext } from './sync-context'
import { openSyncCursor, type SyncCursor } from './sync-cursor'
import { SyncRunner, type SyncProgress } from './sync-runner'

type SyncFailure = 'offline' | 'server' | 'storage'

interface SyncState {
  isSyncing: boolean
  /** Set only while a transfer takes more than one request. */
  progress: SyncProgress | null
  /** Why the latest sync failed. */
  failure: SyncFailure | null
}

export interface SyncStore {
  state: StoreApi<SyncState>
  cursor: PersistedValue<SyncCursor>
  /** Resolves after a sync that started after the call. A failure is reported in `state`. */
  syncNow(): Promise<void>
  /** Marks the refused rows pending again. */
  retryRefusedRows(): Promise<void>
}

export async function openSyncStore(
  stores: BaseStores,
  sessionStore: SessionStore
): Promise<SyncStore> {
  const { personalValues, libraryStore, diagnostics } = stores
  const cursor = await openSyncCursor(personalValues)
  const state = createStore<SyncState>(() => ({ isSyncing: false, progress: null, failure: null }))
  const getRunner = memoizeOne(
    (session: Session) =>
      new SyncRunner(stores, sessionStore, cursor, session, (progress) =>
        state.setState({ progress })
      )
  )
  const enqueueTask = createSerialQueue()
  let queuedSync: Promise<void> | null = null

  async function runQueuedSync(): Promise<void> {
    queuedSync = null
    const session = sessionStore.getSession()
    let failure: SyncFailure | null = null
    if (session) {
      state.setState({ isSyncing: true })
      try {
        await getRunner(session).runSync()
      } catch (error) {
        if (sessionStore.getSession() === session) {
          diagnostics.logError('sync.run', error)
          failure = classifyFailure(error)
        }
      }
    }
    state.setState({ isSyncing: false, progress: null, failure })
  }

  return {
    state,
    cursor,
    syncNow: () => (queuedSync ??= enqueueTask(runQueuedSync)),
    retryRefusedRows: () =>
      libraryStore.writeRecords(() => planRetryRefusedRows(getSyncContext(libraryStore)))
  }
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ZodError) return 'server'
  if (!(error instanceof RequestError)) return 'storage'
  return error.code === 'offline' ? 'offline' : 'server'
}
