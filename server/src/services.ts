import type { AuthServices } from './auth/services'
import type { BillingServices } from './billing/services'
import type { Database } from './database/connection'
import type { Operator } from './pages/operator'
import type { SuggestionServices } from './suggestions/services'

/** Everything that touches the outside world. The entry point builds it for `buildServer`. */
export interface ServerServices extends AuthServices, BillingServices, SuggestionServices {
  database: Database
  /** Named on the pages that the stores require. */
  operator: Operator
  getNow(): Date
}
