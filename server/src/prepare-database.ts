import { seedCatalog } from './catalog/seed'
import { closeDatabase, openDatabase } from './database/connection'
import { migrateDatabase } from './database/migrate'
import { describeError } from './describe-error'

/** Migrates and seeds the database on a pool of its own, which has no statement timeout. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const database = await openDatabase(databaseUrl)
  try {
    await migrateDatabase(database)
    await seedCatalog(database)
  } catch (error) {
    throw new Error(`Cannot migrate and seed the database: ${describeError(error).message}`)
  } finally {
    await closeDatabase(database)
  }
}
