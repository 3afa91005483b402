import type { AccountFields } from '@keyhako/core'
import { eq } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { deleteCode } from './codes'
import { resetRateLimits } from './rate-limits'
import { users, type User } from './tables'

export async function findOrCreateUser(
  transaction: Transaction,
  address: string,
  now: Date
): Promise<User> {
  // The update changes nothing. It makes the statement return the existing row.
  const [user] = await transaction
    .insert(users)
    .values({ address, createdAt: now })
    .onConflictDoUpdate({ target: users.address, set: { address } })
    .returning()
  return user!
}

export function getAccountFields(user: User, now: Date): AccountFields {
  return {
    id: user.id,
    premium: user.premium && user.premiumUntil !== null && user.premiumUntil > now,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    aiUsedToday: user.aiUsedToday,
    aiDay: user.aiDay,
    createdAt: user.createdAt.toISOString()
  }
}

/**
 * Deletes the user, their code and rate limit windows and, by cascade, every row that they own.
 * Returns whether the account existed.
 */
export async function deleteAccount(
  transaction: Transaction,
  authSecret: string,
  key: Pick<User, 'id'> | Pick<User, 'address'>
): Promise<boolean> {
  const condition = 'id' in key ? eq(users.id, key.id) : eq(users.address, key.address)
  const [user] = await transaction.select().from(users).where(condition)
  if (!user) return false

  // Rows are locked in the same order as in signIn, so the two cannot deadlock.
  await deleteCode(transaction, authSecret, user.address)
  await resetRateLimits(transaction, authSecret, user.address)
  await resetRateLimits(transaction, authSecret, user.id)
  await transaction.delete(users).where(eq(users.id, user.id))
  return true
}
