import { buildServer } from './app'
import { createAuthServices } from './auth/settings'
import { createBillingServices } from './billing/settings'
import { seedCatalog } from './catalog/seed'
import { closeDatabase, openDatabase } from './database/connection'
import { migrateDatabase } from './database/migrate'
import { startListening } from './http/listen'
import { runCommand } from './run-command'
import { databaseSettingsSchema, httpSettingsSchema, parseSettings } from './settings'
import { createSuggestionServices } from './suggestions/settings'

async function startServer(): Promise<void> {
  const settings = parseSettings(
    httpSettingsSchema.extend(databaseSettingsSchema.shape),
    process.env
  )
  const externalServices = {
    ...createAuthServices(process.env),
    ...createSuggestionServices(process.env),
    ...createBillingServices(process.env)
  }

  const database = await openDatabase(settings.DATABASE_URL)
  await migrateDatabase(database)
  await seedCatalog(database)

  const server = await buildServer(
    { ...externalServices, database, getNow: () => new Date() },
    { logger: { level: settings.LOG_LEVEL }, trustProxy: settings.TRUSTED_PROXIES }
  )
  server.addHook('onClose', () => closeDatabase(database))
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close())
  await startListening(server, settings.HOST, settings.PORT)
}

await runCommand(startServer)
