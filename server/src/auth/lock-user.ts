import { eq } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { createUnauthorizedError } from './authenticate'
import { users, type User } from './tables'

/** Locks the user's row until commit. */
export async function lockUserIfExists(
  transaction: Transaction,
  userId: string
): Promise<User | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update')
  return user
}

/** Locks the caller's row until commit. Throws 401 if the account was deleted during the request. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const user = await lockUserIfExists(transaction, userId)
  if (!user) throw createUnauthorizedError()
  return user
}
