import { REQUEST_TIMEOUT_MS } from '@keyhako/core'
import type { FastifyBaseLogger } from 'fastify'
import type { StoreCallContext } from './services'

/** Covers all requests of one verification, and leaves time to respond before the app's timeout. */
const STORE_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 5_000

export function createStoreCallContext(now: Date, logger: FastifyBaseLogger): StoreCallContext {
  return { now, logger, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) }
}
