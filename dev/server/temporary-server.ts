import { randomBytes } from 'node:crypto'
import type { ServerOptions } from '../../server/src/app'
import type { ApiServer } from '../../server/src/http/api-server'
import { buildDevelopmentServer } from './development-server'
import { createDevelopmentServices, type DevelopmentServices } from './development-services'
import { dropDatabase, findDatabaseUrl, replaceDatabaseName } from './postgres'

export interface TemporaryServer {
  url: string
  databaseUrl: string
  server: ApiServer
  services: DevelopmentServices
  stopServer(): Promise<void>
}

export async function createTemporaryDatabaseUrl(): Promise<string> {
  const name = `keyhako_temporary_${randomBytes(6).toString('hex')}`
  return replaceDatabaseName(await findDatabaseUrl(), name)
}

/** Starts the API on a free loopback port, over a database that is dropped when it stops. */
export async function startTemporaryServer(
  overrides: Partial<DevelopmentServices> = {},
  options?: ServerOptions
): Promise<TemporaryServer> {
  const databaseUrl = await createTemporaryDatabaseUrl()
  const services = { ...(await createDevelopmentServices(databaseUrl)), ...overrides }
  const server = await buildDevelopmentServer(services, options)
  const url = await server.listen({ host: '127.0.0.1', port: 0 })

  async function stopServer(): Promise<void> {
    await server.close()
    await dropDatabase(databaseUrl)
  }
  return { url, databaseUrl, server, services, stopServer }
}
