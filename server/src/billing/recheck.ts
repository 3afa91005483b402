import type { StoreName } from '@keyhako/core'
import { and, inArray, lte, sql } from 'drizzle-orm'
import type { FastifyBaseLogger } from 'fastify'
import { describeError } from '../describe-error'
import type { ServerServices } from '../services'
import { InvalidReceiptError } from './invalid-receipt-error'
import type { SubscriptionStatus } from './services'
import { createStoreCallContext } from './store-call-context'
import { saveSubscriptionStatus } from './subscriptions'
import { subscriptions, type SubscriptionRow } from './tables'

const BATCH_SIZE = 5
/** A claim postpones the row by this long, so a failed or interrupted check is retried then. */
const RETRY_DELAY_MS = 10 * 60 * 1000

/** Asks the stores about every subscription that is due. Several processes may run it at once. */
export async function recheckDueSubscriptions(
  services: ServerServices,
  logger: FastifyBaseLogger,
  stopSignal: AbortSignal
): Promise<void> {
  while (!stopSignal.aborted) {
    const rows = await claimDueSubscriptions(services)
    if (rows.length === 0) return
    await Promise.all(rows.map((row) => recheckSubscription(services, logger, row)))
  }
}

function claimDueSubscriptions({
  database,
  storeClients,
  getNow
}: ServerServices): Promise<SubscriptionRow[]> {
  const now = getNow()
  const { store, subscriptionId, nextCheckAt } = subscriptions
  const dueKeys = database
    .select({ store, subscriptionId })
    .from(subscriptions)
    .where(and(lte(nextCheckAt, now), inArray(store, Object.keys(storeClients) as StoreName[])))
    .orderBy(nextCheckAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true })
  return database
    .update(subscriptions)
    .set({ nextCheckAt: new Date(now.getTime() + RETRY_DELAY_MS) })
    .where(inArray(sql`(${store}, ${subscriptionId})`, dueKeys))
    .returning()
}

async function recheckSubscription(
  services: ServerServices,
  logger: FastifyBaseLogger,
  row: SubscriptionRow
): Promise<void> {
  try {
    const status = await fetchStatus(services, logger, row)
    await saveSubscriptionStatus(services.database, row, status, services.getNow())
  } catch (error) {
    logger.warn({ store: row.store, error: describeError(error) }, 'Subscription check failed')
  }
}

async function fetchStatus(
  { storeClients, getNow }: ServerServices,
  logger: FastifyBaseLogger,
  { store, subscriptionId, activeUntil }: SubscriptionRow
): Promise<SubscriptionStatus> {
  try {
    const context = createStoreCallContext(getNow(), logger)
    return await storeClients[store]!.fetchSubscription(subscriptionId, context)
  } catch (error) {
    if (!(error instanceof InvalidReceiptError)) throw error
    // A missing record is not a refund, so the period that was verified still runs to its end.
    return { subscriptionId, activeUntil, canRenew: false }
  }
}
