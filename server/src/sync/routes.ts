import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema
} from '@keyhako/core'
import type { FastifyReply } from 'fastify'
import { BEARER_SECURITY, createAuthenticationHook } from '../auth/authenticate'
import type { RouteRegistrar } from '../http/api-server'
import { createChangeReader } from './pull'
import { pushChanges } from './push'

/** A smaller reply fits in TCP's initial window, so compressing it saves no round trip. */
const MIN_COMPRESSED_PULL_BYTES = 8 * 1024

export const registerSyncRoutes: RouteRegistrar = (server, services) => {
  const readChanges = createChangeReader(services)
  const onRequest = createAuthenticationHook(services)

  server.get(
    '/sync',
    {
      onRequest,
      compress: { threshold: MIN_COMPRESSED_PULL_BYTES },
      schema: {
        summary: 'Pull the rows stored after a cursor',
        security: BEARER_SECURITY,
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema }
      }
    },
    async ({ userId, query }, reply) => sendJsonBytes(reply, await readChanges(userId, query.since))
  )

  server.post(
    '/sync',
    {
      onRequest,
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Push changed rows',
        security: BEARER_SECURITY,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema }
      }
    },
    async ({ userId, body }, reply) =>
      sendJsonBytes(reply, await pushChanges(services.database, userId, body.changes))
  )
}

/** A Buffer bypasses the response serializer. */
function sendJsonBytes(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json)
}
