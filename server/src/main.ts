import { buildServer } from './app'
import { createAuthServices } from './auth/settings'
import { createBillingServices } from './billing/settings'
import { REQUEST_POOL_TIMEOUTS, closeDatabase, openDatabase } from './database/connection'
import { startListening } from './http/listen'
import { closeOnSignals } from './http/shutdown'
import { prepareDatabase } from './prepare-database'
import { runCommand } from './run-command'
import { serverSettingsSchema } from './server-settings'
import { parseSettings, readEnvironment } from './settings'
import { createSuggestionServices } from './suggestions/settings'

async function startServer(): Promise<void> {
  const settings = parseSettings(serverSettingsSchema, readEnvironment())
  const { DATABASE_URL } = settings.database
  const { HOST, PORT, LOG_LEVEL, TRUSTED_PROXIES } = settings.http

  await prepareDatabase(DATABASE_URL)
  const database = await openDatabase(DATABASE_URL, REQUEST_POOL_TIMEOUTS)
  const server = await buildServer(
    {
      ...createAuthServices(settings.auth),
      ...createSuggestionServices(settings.model),
      ...createBillingServices(settings.billing),
      operator: settings.operator,
      database,
      getNow: () => new Date()
    },
    { logger: { level: LOG_LEVEL }, trustProxy: TRUSTED_PROXIES }
  )
  server.addHook('onClose', () => closeDatabase(database))
  closeOnSignals(server)
  await startListening(server, HOST, PORT)
}

await runCommand(startServer)
