import type { FastifyRequest } from 'fastify'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'
import { createSessionLookup } from './sessions'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the authentication hook. */
    userId: string
  }
}

/** The OpenAPI `security` value of a route that uses the authentication hook. */
export const BEARER_SECURITY = [{ bearer: [] }]

/** Returns an `onRequest` hook that sets `request.userId`, or answers 401. */
export function createAuthenticationHook({
  database,
  getNow
}: ServerServices): (request: FastifyRequest) => Promise<void> {
  const findSessionUserId = createSessionLookup(database)
  return async (request) => {
    const userId = await findSessionUserId(getBearerToken(request), getNow())
    if (!userId) throw createUnauthorizedError()
    request.userId = userId
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  if (!token) throw createUnauthorizedError()
  return token
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The session token is missing or invalid')
}
