import { lte } from 'drizzle-orm'
import type { Database } from '../database/connection'
import { describeError } from '../describe-error'
import type { ApiServer } from '../http/api-server'
import type { ServerServices } from '../services'
import { deleteExpiredSessions } from './sessions'
import { rateLimitWindows, signInCodes } from './tables'

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000

/** Deletes expired codes, rate limit windows and sessions at startup, and then every hour. */
export function scheduleCleanup(server: ApiServer, { database, getNow }: ServerServices): void {
  let timer: NodeJS.Timeout | undefined

  async function runCleanup(): Promise<void> {
    try {
      await deleteExpiredRows(database, getNow())
    } catch (error) {
      server.log.error({ error: describeError(error) }, 'Cleanup of expired rows failed')
    }
  }

  server.addHook('onReady', async () => {
    await runCleanup()
    timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref()
  })
  server.addHook('preClose', async () => clearInterval(timer))
}

async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now))
  await database.delete(rateLimitWindows).where(lte(rateLimitWindows.expiresAt, now))
  await deleteExpiredSessions(database, now)
}
