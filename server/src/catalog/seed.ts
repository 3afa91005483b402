import type { Database } from '../database/connection'

export async function seedCatalog(database: Database): Promise<void> {
  await database.execute('select 1')
}
