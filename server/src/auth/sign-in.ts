import type { SignInRequest, SignInResponse } from '@keyhako/core'
import type { ServerServices } from '../services'
import { readProfile } from '../sync/profile'
import { findOrCreateUser, getAccountFields } from './accounts'
import { createSession } from './sessions'
import { runWithVerifiedCode } from './verify-code'

/** Exchanges a code for a session. The first sign-in of an address creates its account. */
export function signIn(
  services: ServerServices,
  request: SignInRequest,
  callerNetwork: string
): Promise<SignInResponse> {
  const address = request.email ?? request.phone
  const attempt = { address, code: request.code, callerNetwork }

  return runWithVerifiedCode(services, attempt, async (transaction) => {
    const now = services.getNow()
    const user = await findOrCreateUser(transaction, address, now)
    const token = await createSession(transaction, user.id, now)
    const profile = await readProfile(transaction, user.id)
    return { token, profile: { ...profile, ...getAccountFields(user, now) } }
  })
}
