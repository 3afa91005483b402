import type { AccountStore } from '../account/account-store'
import type { BaseStores } from '../base-stores'
import type { PremiumStore } from '../premium/premium-store'

export type SuggestionStore = object

export const openSuggestionStore: (
  stores: BaseStores,
  account: AccountStore,
  premium: PremiumStore
) => Promise<SuggestionStore> = async () => ({})
