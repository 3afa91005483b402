import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import Papa from 'papaparse'
import type { Database } from '../database/connection'
import { SEED_DIRECTORY } from '../paths'
import { lockCatalog } from './queries'

/** Adds the starter songs and ranking that the database has never held. It changes no row. */
export async function seedCatalog(database: Database): Promise<void> {
  const songsJson = await readSeedFileAsJson('starter.csv')
  const entriesJson = await readSeedFileAsJson('popular.csv')
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction)
    await transaction.execute(sql`
      insert into catalog_songs
      select id, title, artist, title_reading, artist_reading, original_low, original_high,
        falsetto_high, genre, range_probe, source
      from json_populate_recordset(null::catalog_songs, ${songsJson})
      on conflict (id) do nothing`)
    await transaction.execute(sql`
      with entries as (select * from json_populate_recordset(null::popular_entries, ${entriesJson})),
      new_periods as (
        insert into seeded_rankings select distinct period_start from entries
        on conflict do nothing returning period_start
      )
      insert into popular_entries
      select entries.* from entries join new_periods using (period_start)
      where period_start not in (select period_start from popular_entries)`)
  })
}

async function readSeedFileAsJson(fileName: string): Promise<string> {
  const text = await readFile(join(SEED_DIRECTORY, fileName), 'utf8')
  const options = { header: true, skipEmptyLines: true, transform: (cell: string) => cell || null }
  return JSON.stringify(Papa.parse(text, options).data)
}
