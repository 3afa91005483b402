import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '../../app/services'
import type { AccountStore } from '../account/account-store'
import type { BaseStores } from '../base-stores'

export interface PremiumState {
  isPremium: boolean
}

export interface PremiumStore {
  state: StoreApi<PremiumState>
  startSubscriptionChecks(): Unsubscribe
}

export const openPremiumStore: (
  stores: BaseStores,
  account: AccountStore
) => Promise<PremiumStore> = async () => ({
  state: createStore<PremiumState>(() => ({ isPremium: false })),
  startSubscriptionChecks: () => () => {}
})
