import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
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
import { handleError, handleNotFound } from './http/error-handler'
import { registerPageRoutes } from './pages/routes'
import type { ServerServices } from './services'
import { registerSuggestionRoutes } from './suggestions/routes'
import { registerSyncRoutes } from './sync/routes'

export type ServerOptions = Pick<FastifyServerOptions, 'logger' | 'trustProxy'>

/** A route that takes more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000

export async function buildServer(
  services: ServerServices,
  options: ServerOptions = {}
): Promise<ApiServer> {
  const server = Fastify({
    ...options,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError
  }).withTypeProvider<ZodTypeProvider>()

  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.setErrorHandler(handleError)
  server.setNotFoundHandler(handleNotFound)

  await server.register(helmet)
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false })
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
