import { constants as zlibConstants } from 'node:zlib'
import compress from '@fastify/compress'
import swagger from '@fastify/swagger'
import Fastify, { type FastifyServerOptions } from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider
} from 'fastify-type-provider-zod'
import { registerAuthRoutes } from './auth/routes'
import { registerBillingRoutes } from './billing/routes'
import { registerCatalogRoutes } from './catalog/routes'
import { registerHealthRoutes } from './health/routes'
import type { ApiServer } from './http/api-server'
import { acceptJsonBodies } from './http/body-parsers'
import { handleError, handleNotFound } from './http/error-handler'
import { SingleLineLogController } from './http/request-log'
import { registerPageRoutes } from './pages/routes'
import type { ServerServices } from './services'
import { registerSuggestionRoutes } from './suggestions/routes'
import { registerSyncRoutes } from './sync/routes'

export type ServerOptions = Pick<FastifyServerOptions, 'logger' | 'trustProxy'>

/** A route that takes more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000

/** The HTML pages add the headers that only a browser needs. */
const DEFAULT_HEADERS = {
  // A phone's HTTP cache would otherwise keep tokens and memos after sign-out and account deletion.
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff'
}

const ZLIB_OPTIONS = {
  // On a page of rows, the default level takes twice the time to save under a tenth of the bytes.
  level: zlibConstants.Z_BEST_SPEED,
  // Holds a typical compressed page, which then takes one trip to the thread pool.
  chunkSize: 256 * 1024
}

export async function buildServer(
  services: ServerServices,
  options: ServerOptions = {}
): Promise<ApiServer> {
  const server = Fastify({
    ...options,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError,
    logController: new SingleLineLogController(),
    // Fastify's own 503 is not in our error format, and the database stays open while closing.
    return503OnClosing: false
  }).withTypeProvider<ZodTypeProvider>()

  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.setErrorHandler(handleError)
  server.setNotFoundHandler(handleNotFound)
  acceptJsonBodies(server)
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS)
    done()
  })

  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: ZLIB_OPTIONS
  })
  await server.register(swagger, {
    openapi: {
      info: { title: 'Keyhako API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } }
    },
    transform: jsonSchemaTransform
  })

  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger())
  registerHealthRoutes(server, services)
  registerCatalogRoutes(server, services)
  registerAuthRoutes(server, services)
  registerSyncRoutes(server, services)
  registerSuggestionRoutes(server, services)
  registerBillingRoutes(server, services)
  registerPageRoutes(server, services)
  return server
}
