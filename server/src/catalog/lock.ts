import { sql } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { describeError } from '../describe-error'

const LOCK_TIMEOUT = '30s'
const LOCK_NOT_AVAILABLE_CODE = '55P03'

/** Takes the lock of the `lock_catalog` trigger early, for a transaction that reads, then writes. */
export async function lockCatalog(transaction: Transaction): Promise<void> {
  try {
    await transaction.execute(sql`select set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`)
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('keyhako.catalog'))`)
  } catch (error) {
    if (describeError(error).code !== LOCK_NOT_AVAILABLE_CODE) throw error
    throw new Error(
      `Another transaction has held the catalogue for ${LOCK_TIMEOUT}. Commit or roll back the open edit, then retry.`
    )
  }
}
