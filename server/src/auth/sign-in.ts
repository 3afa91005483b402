import type { SignInRequest, SignInResponse } from '@keyhako/core'
import { runTransaction } from '../database/transaction'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'
import { readProfile } from '../sync/profile'
import { findOrCreateUser, getAccountFields } from './accounts'
import { consumeCode } from './codes'
import { consumeRateLimit, resetRateLimits } from './rate-limits'
import { createSession } from './sessions'

/** Exchanges a code for a session. The first sign-in of an address creates its account. */
export async function signIn(
  services: ServerServices,
  request: SignInRequest,
  callerNetwork: string
): Promise<SignInResponse> {
  const { database, authSecret, getNow } = services
  const address = request.email ?? request.phone

  // An attempt is counted before it is checked, so concurrent guesses cannot exceed the limit.
  await consumeRateLimit(services, 'attemptsPerCaller', callerNetwork)
  await consumeRateLimit(services, 'attemptsPerAddress', address)
  await consumeRateLimit(services, 'dailyAttemptsPerAddress', address)

  return runTransaction(database, async (transaction) => {
    const now = getNow()
    const isValid = await consumeCode(transaction, authSecret, { address, code: request.code, now })
    if (!isValid) throw new ApiError('invalid_code', 'The code is wrong, expired or already used')

    await resetRateLimits(transaction, authSecret, address)
    const user = await findOrCreateUser(transaction, address, now)
    const token = await createSession(transaction, user.id, now)
    const profile = await readProfile(transaction, user.id)
    return { token, profile: { ...profile, ...getAccountFields(user, now) } }
  })
}
