import { addSeconds } from 'date-fns/addSeconds'
import type { RequestError, RequestErrorCode } from '../api-client'

export interface SuggestionFailure {
  cause: 'offline' | 'unavailable' | 'quotaSpent' | 'rateLimited' | 'purchaseUnconfirmed'
  /** When the server takes a refresh again. The time of the failure, if it named none. */
  retryTime: Date
}

const FAILURE_CAUSES: Partial<Record<RequestErrorCode, SuggestionFailure['cause']>> = {
  offline: 'offline',
  rate_limited: 'rateLimited',
  premium_quota_exceeded: 'quotaSpent',
  // A free singer gets the paywall instead, so this one has a receipt that is still unverified.
  free_quota_exceeded: 'purchaseUnconfirmed'
}

export function createSuggestionFailure(
  { code, retryAfterSeconds = 0 }: RequestError,
  now: Date
): SuggestionFailure {
  return {
    cause: FAILURE_CAUSES[code] ?? 'unavailable',
    retryTime: addSeconds(now, retryAfterSeconds)
  }
}
