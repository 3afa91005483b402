import { pullResponseSchema } from '@keyhako/core'
import type { BaseStores } from '../base-stores'
import { shareInFlight } from '../share-in-flight'
import type { SyncStore } from '../sync/sync-store'
import type { SessionStore } from './session-store'

/** No row is stored after this cursor, so pulling from it only checks the session. */
const FINAL_CURSOR = '2999-12-31T23:59:59Z'

/**
 * Only 'deleted' erases the phone. With 'unconfirmed' the request was sent and may have worked. With
 * 'signedOut' the session had ended before the request.
 */
export type DeletionOutcome = 'deleted' | 'failed' | 'unconfirmed' | 'signedOut'

/** Both methods reject if the phone's storage fails, and can then be called again. */
export interface DeletionActions {
  /** Deletes the account on the server, and then erases the phone. */
  deleteAccount(): Promise<DeletionOutcome>
  /** For a guest. */
  erasePhoneData(): Promise<void>
}

export function createDeletionActions(
  { api, libraryStore, personalValues, diagnostics }: BaseStores,
  sessionStore: SessionStore,
  { cursor }: SyncStore
): DeletionActions {
  let isRequestInFlight = false

  // A later sync that succeeds proves that an unconfirmed deletion did not happen.
  cursor.state.subscribe((current, previous) => {
    if (current.lastSyncedAt !== previous.lastSyncedAt && !isRequestInFlight) {
      void sessionStore.setActiveStatus('signedIn')
    }
  })

  /** In this order a kill leaves no row without its owner, and no cursor past a missing row. */
  async function erasePhoneData(): Promise<void> {
    await cursor.eraseValue()
    await libraryStore.eraseRows()
    await personalValues.eraseValues()
  }

  async function requestDeletion(): Promise<DeletionOutcome> {
    isRequestInFlight = true
    try {
      // With the session known to be valid, a later 401 can only mean that the account is gone.
      const query = { since: FINAL_CURSOR }
      await api.fetchJson({ method: 'GET', path: '/sync', query }, pullResponseSchema)
      await sessionStore.setActiveStatus('deletionRequested')
      await api.sendCommand({ method: 'DELETE', path: '/account' })
      return 'deleted'
    } catch (error) {
      diagnostics.logError('account.delete', error)
      return classifyFailure()
    } finally {
      isRequestInFlight = false
    }
  }

  function classifyFailure(): DeletionOutcome {
    const { status } = sessionStore.state.getState()
    if (status === 'accountDeleted') return 'deleted'
    if (status === 'sessionLost') return 'signedOut'
    return status === 'deletionRequested' ? 'unconfirmed' : 'failed'
  }

  async function deleteAccount(): Promise<DeletionOutcome> {
    const outcome = await requestDeletion()
    if (outcome === 'deleted') {
      await sessionStore.endSession('accountDeleted')
      await erasePhoneData()
    }
    return outcome
  }

  return { deleteAccount: shareInFlight(deleteAccount), erasePhoneData }
}
