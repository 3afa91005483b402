import { afterEach, beforeEach, expect, test } from 'vitest'
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/postgres'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'
import { readCatalogPage, readPopularList } from '../../../server/src/catalog/queries'
import { seedCatalog } from '../../../server/src/catalog/seed'
import { closeDatabase, openDatabase } from '../../../server/src/database/connection'
import { migrateDatabase } from '../../../server/src/database/migrate'
import { readStarterCatalog } from '../../shared/starter-catalog'

const starterSongs = readStarterCatalog()
let databaseUrl
let database

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  database = await openDatabase(databaseUrl)
  await migrateDatabase(database)
})
afterEach(async () => {
  await closeDatabase(database)
  await dropDatabase(databaseUrl)
})

const runSql = (text, values?) => database.$client.query(text, values)
const omitUpdatedAt = ({ updatedAt, ...song }) => song

test('servers that start together seed each row once', async () => {
  await Promise.all([seedCatalog(database), seedCatalog(database), seedCatalog(database)])
  const { songs } = await readCatalogPage(database)
  expect(songs.map(omitUpdatedAt)).toEqual(starterSongs.map(omitUpdatedAt))
  expect((await readPopularList(database, new Date())).entries).toHaveLength(30)
})

test('seeding again keeps edited and deleted songs', async () => {
  await seedCatalog(database)
  await runSql("update catalog_songs set title = 'Edited' where id = $1", [starterSongs[0].id])
  await runSql('delete from catalog_songs where id = $1', [starterSongs[1].id])
  const { updatedAt } = await readCatalogPage(database)
  await seedCatalog(database)
  expect((await readCatalogPage(database, updatedAt)).songs).toEqual([])
})

test('seeding again does not restore a deleted ranking', async () => {
  await seedCatalog(database)
  await runSql('truncate popular_entries')
  await seedCatalog(database)
  expect(await readPopularList(database, new Date())).toEqual({ periodStart: null, entries: [] })
})

test('a seed with new songs leaves the existing songs and months unchanged', async () => {
  const { id } = starterSongs[0]
  await runSql("insert into catalog_songs (id, title, artist) values ($1, 'Edited', 'Test')", [id])
  await runSql("insert into popular_entries values ('2026-03-01', 1, $1)", [id])
  await seedCatalog(database)
  const { songs } = await readCatalogPage(database)
  expect(songs).toHaveLength(starterSongs.length)
  expect(songs[0]).toMatchObject({ id, title: 'Edited' })
  expect((await runSql('select song_id from popular_entries')).rows).toEqual([{ song_id: id }])
})

test('an uncommitted edit does not block a restart', async () => {
  await seedCatalog(database)
  await database.transaction(async (transaction) => {
    await transaction.execute("insert into catalog_songs (title, artist) values ('New', 'Test')")
    await expect(seedCatalog(database)).resolves.toBeUndefined()
  })
})
