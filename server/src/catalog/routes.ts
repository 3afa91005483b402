import etag from '@fastify/etag'
import { catalogQuerySchema, catalogResponseSchema, popularResponseSchema } from '@keyhako/core'
import type { ApiServer, RouteRegistrar } from '../http/api-server'
import { readCatalogPage, readPopularList } from './queries'

/** A cache may store a reply, and must revalidate it with its ETag. */
const CACHE_CONTROL = 'public, no-cache'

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
          querystring: catalogQuerySchema,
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
