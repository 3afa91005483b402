import { lte } from 'drizzle-orm'
import type { Database } from '../database/connection'
import { deleteExpiredSessions } from './sessions'
import { rateLimitWindows, signInCodes } from './tables'

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now))
  await database.delete(rateLimitWindows).where(lte(rateLimitWindows.expiresAt, now))
  await deleteExpiredSessions(database, now)
}
