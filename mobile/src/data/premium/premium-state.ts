import type { PremiumStatus, StoreName } from '@keyhako/core'

export interface PremiumState extends PremiumStatus {
  /** The store that lists a subscription on this phone, if any. */
  store: StoreName | null
  /** A purchase made since launch awaits payment or a parent's approval. */
  isPurchasePending: boolean
}
