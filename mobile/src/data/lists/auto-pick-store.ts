import type { BaseStores } from '../base-stores'
import type { PremiumStore } from '../premium/premium-store'

export type AutoPickStore = object

export const openAutoPickStore: (
  stores: BaseStores,
  premium: PremiumStore
) => Promise<AutoPickStore> = async () => ({})
