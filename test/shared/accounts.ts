import { randomUUID } from 'node:crypto'
import { createSession } from '../../server/src/auth/sessions'
import { users } from '../../server/src/auth/tables'

/** Inserts an account with a session, for tests that are not about signing in. */
export async function createSignedInUser({ services }, fields = {}) {
  const [user] = await services.database
    .insert(users)
    .values({ address: `${randomUUID()}@example.com`, ...fields })
    .returning()
  const token = await createSession(services.database, user.id, services.getNow())
  return { userId: user.id, token, headers: { authorization: `Bearer ${token}` } }
}
