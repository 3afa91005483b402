import type { ReceiptResponse, StoreName } from '@keyhako/core'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { and, eq, gt, max, not } from 'drizzle-orm'
import { lockUser, lockUserIfExists } from '../auth/lock-user'
import { users } from '../auth/tables'
import type { Database, Transaction } from '../database/connection'
import { runTransaction } from '../database/transaction'
import { ApiError } from '../http/api-error'
import type { SubscriptionStatus } from './services'
import { subscriptions, type SubscriptionRow } from './tables'

const ACTIVE_CHECK_INTERVAL_MS = millisecondsInDay
/** Shorter, so that premium returns soon after a late payment. */
const INACTIVE_CHECK_INTERVAL_MS = millisecondsInHour

type Ownership = Pick<SubscriptionRow, 'store' | 'subscriptionId' | 'userId'>

/** Binds a verified subscription to the user, saves its status, and returns the user's premium. */
export async function redeemSubscription(
  database: Database,
  { userId, store }: { userId: string; store: StoreName },
  status: SubscriptionStatus,
  now: Date
): Promise<ReceiptResponse> {
  const { subscriptionId } = status
  const ownership = await bindSubscription(database, { store, subscriptionId, userId })
  if (ownership.userId !== userId) {
    throw new ApiError('receipt_in_use', 'The subscription belongs to another account')
  }
  return saveSubscriptionStatus(database, ownership, status, now)
}

export async function saveSubscriptionStatus(
  database: Database,
  ownership: Ownership,
  status: SubscriptionStatus,
  now: Date
): Promise<ReceiptResponse> {
  const { store, userId } = ownership
  const { activeUntil, replacedSubscriptionId: subscriptionId } = status
  const nextCheckAt = getNextCheckTime(status, now)
  const premium = await updateSubscription(database, ownership, { activeUntil, nextCheckAt }, now)
  if (subscriptionId === undefined) return premium

  // Binding also covers a replaced subscription that was never submitted: nobody can redeem it later.
  const predecessor = await bindSubscription(database, { store, subscriptionId, userId })
  const ownerPremium = await updateSubscription(database, predecessor, { replaced: true }, now)
  return predecessor.userId === userId ? ownerPremium : premium
}

function getNextCheckTime({ activeUntil, canRenew }: SubscriptionStatus, now: Date): Date | null {
  if (activeUntil && activeUntil > now) {
    return new Date(Math.min(activeUntil.getTime(), now.getTime() + ACTIVE_CHECK_INTERVAL_MS))
  }
  return canRenew ? new Date(now.getTime() + INACTIVE_CHECK_INTERVAL_MS) : null
}

/** Inserts the row unless it exists, and returns its actual owner. */
function bindSubscription(database: Database, ownership: Ownership): Promise<Ownership> {
  return runTransaction(database, async (transaction) => {
    // The account can be deleted while the store is answering.
    await lockUser(transaction, ownership.userId)
    const [row] = await transaction
      .insert(subscriptions)
      .values(ownership)
      // The no-op update makes RETURNING yield the existing row, also one inserted concurrently.
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.subscriptionId],
        set: { store: ownership.store }
      })
      .returning()
    return row!
  })
}

function updateSubscription(
  database: Database,
  { store, subscriptionId, userId }: Ownership,
  fields: Partial<SubscriptionRow>,
  now: Date
): Promise<ReceiptResponse> {
  return runTransaction(database, async (transaction) => {
    // The lock serializes updates to one user's subscriptions, so that the aggregate sees them all.
    await lockUserIfExists(transaction, userId)
    await transaction
      .update(subscriptions)
      .set(fields)
      .where(and(eq(subscriptions.store, store), eq(subscriptions.subscriptionId, subscriptionId)))
    return updatePremium(transaction, userId, now)
  })
}

async function updatePremium(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<ReceiptResponse> {
  const [latest] = await transaction
    .select({ activeUntil: max(subscriptions.activeUntil) })
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.userId, userId),
        not(subscriptions.replaced),
        gt(subscriptions.activeUntil, now)
      )
    )
  const premiumUntil = latest?.activeUntil ?? null
  const premium = premiumUntil !== null
  await transaction.update(users).set({ premium, premiumUntil }).where(eq(users.id, userId))
  return { premium, premiumUntil: premiumUntil?.toISOString() ?? null }
}
