import type { BillingServices } from '../../server/src/billing/services'

export function createBillingStandIns(): BillingServices {
  return {}
}
