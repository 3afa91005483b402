import { createHash, randomBytes } from 'node:crypto'
import { subDays } from 'date-fns/subDays'
import { eq, lte, sql } from 'drizzle-orm'
import type { Database, Transaction } from '../database/connection'
import { sessions } from './tables'

const TOKEN_BYTES = 32
const IDLE_TIMEOUT_DAYS = 180
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const RENEWAL_INTERVAL_DAYS = 1

type SessionLookup = (token: string, now: Date) => Promise<string | null>

export async function createSession(
  database: Database | Transaction,
  userId: string,
  now: Date
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url')
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
  return token
}

/** Returns a function that finds the user id of an unexpired session, and renews the session. */
export function createSessionLookup(database: Database): SessionLookup {
  const selectSession = database
    .select({ userId: sessions.userId, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session')

  return async (token, now) => {
    const tokenHash = hashToken(token)
    const [session] = await selectSession.execute({ tokenHash })
    if (!session || session.lastUsedAt <= subDays(now, IDLE_TIMEOUT_DAYS)) return null
    if (session.lastUsedAt <= subDays(now, RENEWAL_INTERVAL_DAYS)) {
      await database
        .update(sessions)
        .set({ lastUsedAt: now })
        .where(eq(sessions.tokenHash, tokenHash))
    }
    return session.userId
  }
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)))
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.delete(sessions).where(lte(sessions.lastUsedAt, subDays(now, IDLE_TIMEOUT_DAYS)))
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}
