import { openDatabase } from '../../server/src/database/connection'
import { prepareDatabase } from '../../server/src/prepare-database'
import type { ServerServices } from '../../server/src/services'
import { createAuthStandIns } from './auth-stand-ins'
import { createBillingStandIns } from './billing-stand-ins'
import { createDatabaseIfMissing } from './postgres'
import { createSuggestionStandIns } from './suggestion-stand-ins'

export type DevelopmentServices = ServerServices & ReturnType<typeof createAuthStandIns>

/** Creates, migrates and seeds the database, and puts a stand-in behind every other service. */
export async function createDevelopmentServices(databaseUrl: string): Promise<DevelopmentServices> {
  await createDatabaseIfMissing(databaseUrl)
  await prepareDatabase(databaseUrl)
  return {
    ...createAuthStandIns(),
    ...createSuggestionStandIns(),
    ...createBillingStandIns(),
    operator: {},
    database: await openDatabase(databaseUrl),
    getNow: () => new Date()
  }
}
