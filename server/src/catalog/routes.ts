import etag from '@fastify/etag'
import { catalogResponseSchema, popularResponseSchema, timestampSchema } from '@keyhako/core'
import { z } from 'zod'
import type { ApiServer, RouteRegistrar } from '../http/api-server'
import { readCatalogPage, readPopularList } from './queries'

/** A cache may store a reply, and must revalidate it with its ETag. */
const CACHE_CONTROL = 'public, no-cache'

/** A cursor is in UTC. PostgreSQL rejects some of the offsets and precisions of ISO 8601. */
const cursorSchema = timestampSchema.max(30).endsWith('Z')

export const registerCatalogRoutes: RouteRegistrar = (server, { database, getNow }) => {
  // The scope keeps ETags off the routes that carry personal data.
  server.register(async (scope: ApiServer) => {
    // Weak, because one tag covers the plain and the compressed body.
    await scope.register(etag, { weak: true })

    scope.get(
      '/catalog',
      {
        schema: {
          summary: 'Read one page of the songs changed after a cursor',
          querystring: z.object({ updatedAfter: cursorSchema.or(z.literal('')).optional() }),
          response: { 200: catalogResponseSchema }
        }
      },
      (request, reply) => {
        reply.header('cache-control', CACHE_CONTROL)
        return readCatalogPage(database, request.query.updatedAfter || undefined)
      }
    )

    scope.get(
      '/popular',
      {
        schema: { summary: 'Read the current Popular 30', response: { 200: popularResponseSchema } }
      },
      (_request, reply) => {
        reply.header('cache-control', CACHE_CONTROL)
        return readPopularList(database, getNow())
      }
    )
  })
}
