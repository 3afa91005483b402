import { InvalidReceiptError } from '../../server/src/billing/invalid-receipt-error'
import type { BillingServices, StoreClient } from '../../server/src/billing/services'
import { parseLocalReceipt } from '../local-receipt'

/** Accepts the receipts of dev/local-billing.ts. A subscription ends at its receipt's expiry. */
const localStoreClient: StoreClient = {
  async verifyReceipt(receipt) {
    const parsed = parseLocalReceipt(receipt)
    if (!parsed) throw new InvalidReceiptError('The receipt is not from the local billing')
    return { subscriptionId: parsed.subscriptionId, activeUntil: parsed.expiresAt, canRenew: false }
  },
  async fetchSubscription() {
    throw new InvalidReceiptError('The local billing keeps no records on the server')
  }
}

export function createBillingStandIns(): BillingServices {
  return { storeClients: { apple: localStoreClient, google: localStoreClient } }
}
