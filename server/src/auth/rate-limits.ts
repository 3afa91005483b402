import { addMinutes } from 'date-fns/addMinutes'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { eq, inArray, lte, sql } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'
import { computeKeyedHash } from './keyed-hash'
import { rateLimitWindows } from './tables'

/** The caller limits leave room for a party that shares one Wi-Fi address. */
const RATE_LIMITS = {
  codesPerAddress: { maxRequests: 5, windowMinutes: 15 },
  codesPerCaller: { maxRequests: 100, windowMinutes: 15 },
  attemptsPerAddress: { maxRequests: 5, windowMinutes: 15 },
  dailyAttemptsPerAddress: { maxRequests: 20, windowMinutes: 24 * 60 },
  attemptsPerCaller: { maxRequests: 200, windowMinutes: 15 },
  receiptsPerUser: { maxRequests: 30, windowMinutes: 15 },
  suggestionsPerUser: { maxRequests: 60, windowMinutes: 60 }
}
type RateLimitName = keyof typeof RATE_LIMITS

/** Counts one request of `subject` in a single statement, and throws 429 past the limit. */
export async function consumeRateLimit(
  { database, authSecret, getNow }: ServerServices,
  name: RateLimitName,
  subject: string
): Promise<void> {
  const { maxRequests, windowMinutes } = RATE_LIMITS[name]
  const { keyHash, requestCount, expiresAt } = rateLimitWindows
  const now = getNow()
  const isExpired = lte(expiresAt, now)
  const [window] = await database
    .insert(rateLimitWindows)
    .values({
      keyHash: computeKeyedHash(authSecret, name, subject),
      requestCount: 1,
      expiresAt: addMinutes(now, windowMinutes)
    })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`
      }
    })
    .returning()

  if (window && window.requestCount > maxRequests) {
    const seconds = differenceInSeconds(window.expiresAt, now, { roundingMethod: 'ceil' })
    throw new ApiError('rate_limited', `Too many requests. Retry in ${seconds} s`, seconds)
  }
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(
  { database, authSecret }: ServerServices,
  name: RateLimitName,
  subject: string
): Promise<void> {
  await database
    .update(rateLimitWindows)
    .set({ requestCount: sql`${rateLimitWindows.requestCount} - 1` })
    .where(eq(rateLimitWindows.keyHash, computeKeyedHash(authSecret, name, subject)))
}

/** Deletes the windows of `subject` for every rate limit. */
export async function resetRateLimits(
  transaction: Transaction,
  authSecret: string,
  subject: string
): Promise<void> {
  const keyHashes = Object.keys(RATE_LIMITS).map((name) =>
    computeKeyedHash(authSecret, name, subject)
  )
  await transaction.delete(rateLimitWindows).where(inArray(rateLimitWindows.keyHash, keyHashes))
}
