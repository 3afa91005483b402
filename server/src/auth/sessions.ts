import { createHash, randomBytes } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Database, Transaction } from '../database/connection'
import { sessions } from './tables'

const TOKEN_BYTES = 32

export async function createSession(
  database: Database | Transaction,
  userId: string,
  now: Date
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url')
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
  return token
}

export async function findSessionUserId(database: Database, token: string): Promise<string | null> {
  const [session] = await database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, hashToken(token)))
  return session?.userId ?? null
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex')
}
