import type { Transaction } from '../database/connection'
import { runTransaction } from '../database/transaction'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'
import { consumeCode } from './codes'
import { consumeRateLimit, resetRateLimits } from './rate-limits'

interface CodeAttempt {
  address: string
  code: string
  callerNetwork: string
}

/** Consumes the code and runs `task` in one transaction, so a failed task leaves the code valid. */
export async function runWithVerifiedCode<Result>(
  services: ServerServices,
  { address, code, callerNetwork }: CodeAttempt,
  task: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const { database, authSecret, getNow } = services

  // An attempt is counted before it is checked, so concurrent guesses cannot exceed the limit.
  await consumeRateLimit(services, 'attemptsPerCaller', callerNetwork)
  await consumeRateLimit(services, 'attemptsPerAddress', address)
  await consumeRateLimit(services, 'dailyAttemptsPerAddress', address)

  return runTransaction(database, async (transaction) => {
    const isValid = await consumeCode(transaction, authSecret, { address, code, now: getNow() })
    if (!isValid) throw new ApiError('invalid_code', 'The code is wrong, expired or already used')

    await resetRateLimits(transaction, authSecret, address)
    return task(transaction)
  })
}
