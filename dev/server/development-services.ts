import { seedCatalog } from '../../server/src/catalog/seed'
import { openDatabase } from '../../server/src/database/connection'
import { migrateDatabase } from '../../server/src/database/migrate'
import type { ServerServices } from '../../server/src/services'
import { createAuthStandIns } from './auth-stand-ins'
import { createBillingStandIns } from './billing-stand-ins'
import { createDatabaseIfMissing } from './postgres'
import { createSuggestionStandIns } from './suggestion-stand-ins'

export type DevelopmentServices = ServerServices & ReturnType<typeof createAuthStandIns>

/** Creates, migrates and seeds the database, and puts a stand-in behind every other service. */
export async function createDevelopmentServices(databaseUrl: string): Promise<DevelopmentServices> {
  await createDatabaseIfMissing(databaseUrl)
  const database = await openDatabase(databaseUrl)
  await migrateDatabase(database)
  await seedCatalog(database)
  return {
    ...createAuthStandIns(),
    ...createSuggestionStandIns(),
    ...createBillingStandIns(),
    database,
    getNow: () => new Date()
  }
}
