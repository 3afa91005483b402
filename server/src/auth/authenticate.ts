import type { FastifyRequest } from 'fastify'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'
import { findSessionUserId } from './sessions'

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
  database
}: ServerServices): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    const userId = token && (await findSessionUserId(database, token))
    if (!userId) throw new ApiError('unauthorized', 'The session token is missing or invalid')
    request.userId = userId
  }
}
