import type { BillingServices } from './services'

export function createBillingServices(environment: NodeJS.ProcessEnv): BillingServices {
  void environment
  return { storeClients: {} }
}
