import type { Unsubscribe } from '../../app/services'
import type { BaseStores } from '../base-stores'
import { startSyncScheduler } from '../sync/sync-scheduler'
import { openSyncStore, type SyncStore } from '../sync/sync-store'
import { createDeletionActions, type DeletionActions } from './deletion'
import { openSessionStore, type SessionStore } from './session-store'
import { createSignInActions, type SignInActions } from './sign-in'

export interface AccountStore
  extends Pick<SessionStore, 'state' | 'updateAccountFields'>, SignInActions, DeletionActions {
  sync: SyncStore
  startAutomaticSync(): Unsubscribe
}

export async function openAccountStore(stores: BaseStores): Promise<AccountStore> {
  const sessionStore = await openSessionStore(stores)
  const sync = await openSyncStore(stores, sessionStore)
  const deletionActions = createDeletionActions(stores, sessionStore, sync)
  return {
    state: sessionStore.state,
    updateAccountFields: sessionStore.updateAccountFields,
    ...createSignInActions(stores, sessionStore, deletionActions.erasePhoneData),
    ...deletionActions,
    sync,
    startAutomaticSync: () => startSyncScheduler(stores, sessionStore, sync)
  }
}
