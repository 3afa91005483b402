import { buildServer, type ServerOptions } from '../../server/src/app'
import { closeDatabase } from '../../server/src/database/connection'
import type { ApiServer } from '../../server/src/http/api-server'
import type { DevelopmentServices } from './development-services'

export async function buildDevelopmentServer(
  services: DevelopmentServices,
  options?: ServerOptions
): Promise<ApiServer> {
  const server = await buildServer(services, options)
  server.get('/dev/outbox', { schema: { hide: true } }, () => ({
    messages: services.outbox.getMessages()
  }))
  server.addHook('onClose', () => closeDatabase(services.database))
  return server
}
