import { randomUUID } from 'node:crypto'
import {
  REQUEST_TIMEOUT_MS,
  advanceAiUsage,
  countSecondsUntilAiReset,
  getPlanLimits,
  type AiUsage
} from '@keyhako/core'
import { and, eq, lte } from 'drizzle-orm'
import { getAccountFields } from '../auth/accounts'
import { lockUser } from '../auth/lock-user'
import { users } from '../auth/tables'
import type { Database, Transaction } from '../database/connection'
import { runTransaction } from '../database/transaction'
import { ApiError } from '../http/api-error'
import { aiReservations } from './tables'

// A refresh is reserved before the model is called and charged after it has answered. Each step is
// a short transaction under the user's row lock, so no connection is held in between.

export interface Reservation {
  id: string
  userId: string
  aiDay: string
  dailyLimit: number
}

const IN_PROGRESS_RETRY_SECONDS = 5

/** Holds one of the day's refreshes, or throws 429. */
export function reserveRefresh(
  database: Database,
  userId: string,
  now: Date,
  timeZone: string
): Promise<Reservation> {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId)
    const isPremium = getAccountFields(user, now).premium
    const dailyLimit = getPlanLimits(isPremium).aiRefreshesPerDay
    const usage = advanceAiUsage(user, now, timeZone)
    if (usage.aiUsedToday >= dailyLimit) {
      throw new ApiError(
        isPremium ? 'premium_quota_exceeded' : 'free_quota_exceeded',
        `All ${dailyLimit} AI refreshes of ${usage.aiDay} are used`,
        countSecondsUntilAiReset(usage.aiDay, now, timeZone)
      )
    }

    // Not a quota error, which opens the paywall: the refreshes in progress may still fail.
    if (usage.aiUsedToday + (await countReservations(transaction, userId, now)) >= dailyLimit) {
      const message = 'The remaining AI refreshes are already in progress'
      throw new ApiError('rate_limited', message, IN_PROGRESS_RETRY_SECONDS)
    }

    const id = randomUUID()
    const expiresAt = new Date(now.getTime() + REQUEST_TIMEOUT_MS)
    await transaction.update(users).set(usage).where(eq(users.id, userId))
    await transaction.insert(aiReservations).values({ userId, id, expiresAt })
    return { id, userId, aiDay: usage.aiDay, dailyLimit }
  })
}

/** Counts the reserved refresh as used, unless `signal` aborts before the commit. */
export function chargeReservation(
  database: Database,
  reservation: Reservation,
  signal: AbortSignal
): Promise<AiUsage & { remaining: number }> {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, reservation.userId)
    if (!(await deleteReservation(transaction, reservation))) {
      throw new Error('The reservation expired, and another request may have taken its refresh')
    }

    // A refresh reserved before midnight does not count against a day that has begun since.
    const aiDay = user.aiDay ?? reservation.aiDay
    const aiUsedToday = user.aiUsedToday + (aiDay === reservation.aiDay ? 1 : 0)
    await transaction.update(users).set({ aiUsedToday }).where(eq(users.id, user.id))
    signal.throwIfAborted()
    return { aiDay, aiUsedToday, remaining: Math.max(0, reservation.dailyLimit - aiUsedToday) }
  })
}

/** Returns whether the reservation still existed. */
export async function deleteReservation(
  database: Database | Transaction,
  { userId, id }: Reservation
): Promise<boolean> {
  const { rowCount } = await database
    .delete(aiReservations)
    .where(and(eq(aiReservations.userId, userId), eq(aiReservations.id, id)))
  return rowCount === 1
}

/** Deletes the user's expired reservations, and counts the rest. */
async function countReservations(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<number> {
  const belongsToUser = eq(aiReservations.userId, userId)
  await transaction
    .delete(aiReservations)
    .where(and(belongsToUser, lte(aiReservations.expiresAt, now)))
  return transaction.$count(aiReservations, belongsToUser)
}
