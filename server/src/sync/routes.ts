import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema
} from '@keyhako/core'
import { BEARER_SECURITY, createAuthenticationHook } from '../auth/authenticate'
import type { ApiServer, RouteRegistrar } from '../http/api-server'
import { createChangeReader } from './pull'
import { pushChanges } from './push'
import { registerPushBodyParser } from './push-body-parser'

export const registerSyncRoutes: RouteRegistrar = (server, services) => {
  server.register(async (scope: ApiServer) => {
    registerPushBodyParser(scope)
    registerPullAndPushRoutes(scope, services)
  })
}

const registerPullAndPushRoutes: RouteRegistrar = (server, services) => {
  const readChanges = createChangeReader(services)
  const routeOptions = {
    onRequest: createAuthenticationHook(services),
    // Rows are validated when they are stored, so replies skip a second validation.
    serializerCompiler: () => (reply: unknown) => JSON.stringify(reply)
  }

  server.get(
    '/sync',
    {
      ...routeOptions,
      schema: {
        summary: 'Pull the rows stored after a cursor',
        security: BEARER_SECURITY,
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema }
      }
    },
    (request, reply) => {
      // A phone's HTTP cache would otherwise keep memos after sign-out and account deletion.
      reply.header('cache-control', 'no-store')
      return readChanges(request.userId, request.query.since)
    }
  )

  server.post(
    '/sync',
    {
      ...routeOptions,
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Push changed rows',
        security: BEARER_SECURITY,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema }
      }
    },
    (request) => pushChanges(services.database, request.userId, request.body.changes)
  )
}
