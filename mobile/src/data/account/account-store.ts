import type { AccountFields } from '@keyhako/core'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '../../app/services'
import type { BaseStores } from '../base-stores'

export interface AccountState {
  /** The server-owned fields of the signed-in account. Null for a guest. */
  signedInAccount: AccountFields | null
}

export interface AccountStore {
  state: StoreApi<AccountState>
  /** Stores server-owned fields that came in a reply other than a pull. A guest ignores them. */
  updateAccountFields(fields: Partial<Omit<AccountFields, 'id'>>): Promise<void>
  startAutomaticSync(): Unsubscribe
}

export const openAccountStore: (stores: BaseStores) => Promise<AccountStore> = async () => ({
  state: createStore<AccountState>(() => ({ signedInAccount: null })),
  updateAccountFields: async () => {},
  startAutomaticSync: () => () => {}
})
