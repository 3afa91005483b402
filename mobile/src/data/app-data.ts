import type { DataServices, Unsubscribe } from '../app/services'
import { openAccountStore, type AccountStore } from './account/account-store'
import { startBackgroundTask } from './background-task'
import { openBaseStores, type BaseStores } from './base-stores'
import { openSuggestionStore, type SuggestionStore } from './discover/suggestion-store'
import { openAutoPickStore, type AutoPickStore } from './lists/auto-pick-store'
import { openPremiumStore, type PremiumStore } from './premium/premium-store'
import { openRangeOfferStore, type RangeOfferStore } from './progress/range-offer-store'
import { PERSONAL_PREFIX } from './storage/local-storage'
import { openImportStore, type ImportStore } from './transfer/import-store'

export interface AppData extends BaseStores {
  account: AccountStore
  premium: PremiumStore
  suggestions: SuggestionStore
  autoPick: AutoPickStore
  rangeOffers: RangeOfferStore
  imports: ImportStore
}

/** Loads every store from the phone's storage. It makes no network call. */
export async function openAppData(services: DataServices): Promise<AppData> {
  const stores = await openBaseStores(services)
  const account = await openAccountStore(stores)
  const premium = await openPremiumStore(stores, account)
  const [suggestions, autoPick, rangeOffers, imports] = await Promise.all([
    openSuggestionStore(stores, account, premium),
    openAutoPickStore(stores, premium),
    openRangeOfferStore(stores),
    openImportStore(stores)
  ])
  const quarantinedCount = stores.storage.countQuarantined(PERSONAL_PREFIX)
  if (quarantinedCount > 0) stores.diagnostics.logError('storage.quarantined', quarantinedCount)
  return { ...stores, account, premium, suggestions, autoPick, rangeOffers, imports }
}

/** Starts the work that runs for as long as the app does. */
export function startBackgroundTasks({
  services,
  catalog,
  popular,
  songFinder,
  account,
  premium
}: AppData): Unsubscribe {
  const catalogUpdates = startBackgroundTask(services, async () => {
    await Promise.all([catalog.refreshCatalog(), popular.refreshPopular()])
    return catalog.state.getState().hasRefreshFailed ? 'retry' : 'done'
  })
  const stopFunctions = [
    catalogUpdates.stopTask,
    songFinder.startIndexing(),
    account.startAutomaticSync(),
    premium.startSubscriptionChecks()
  ]
  return () => stopFunctions.forEach((stopTask) => stopTask())
}
