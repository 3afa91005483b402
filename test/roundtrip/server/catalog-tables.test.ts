import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { catalogSongSchema, songIdSchema } from '@keyhako/core'
import fc from 'fast-check'
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'

const ROLE_SCRIPT = readFileSync(
  new URL('../../../server/operator-role.sql', import.meta.url),
  'utf8'
)

let api
beforeAll(async () => {
  api = await startTemporaryServer()
  await runSql(`insert into catalog_songs (id, title, artist, original_low, original_high, deleted)
    values ('active', 'Active', 'Test', 48, 67, false), ('removed', 'Removed', 'Test', 48, 67, true)`)
})
afterAll(() => api.stopServer())

const runSql = (text, values?) => api.services.database.$client.query(text, values)

test.each([
  ["title = ' \u3000'", 'title_must_not_be_blank'],
  ["artist = ''", 'artist_must_not_be_blank'],
  ["title_reading = repeat('あ', 201)", 'text_must_be_at_most_200_characters'],
  ['original_low = 23', 'notes_must_be_midi_24_to_108'],
  ['original_high = 109', 'notes_must_be_midi_24_to_108'],
  ['original_low = 67', 'original_low_must_be_below_original_high'],
  ['original_low = null', 'range_must_have_both_notes_or_neither'],
  ['falsetto_high = 67', 'falsetto_high_must_be_above_original_high'],
  [
    'range_probe = true, original_low = null, original_high = null',
    'range_probe_must_have_a_range'
  ],
  ["id = 'renamed'", 'cannot change']
])('a song with %s is rejected', async (assignment, expectedError) => {
  await expect(
    runSql(`update catalog_songs set ${assignment} where id = 'active'`)
  ).rejects.toThrow(expectedError)
})

test.each([
  ["('2026-04-01', 0, 'active')", 'rank_must_be_1_to_30'],
  ["('2026-04-01', 31, 'active')", 'rank_must_be_1_to_30'],
  ["('2026-03-01', 1, 'active')", 'rank_must_be_unique_in_a_month'],
  ["('2026-04-01', 1, 'active'), ('2026-04-01', 2, 'active')", 'song_id_must_be_unique_in_a_month'],
  ["('2026-04-02', 1, 'active')", 'period_start_must_be_the_first_of_a_month'],
  ["('0026-04-01', 1, 'active')", 'period_start_must_be_in_1900_to_2999'],
  ["('2026-04-01', 1, 'missing')", 'song_id_must_be_in_catalog_songs'],
  ["('2026-04-01', 1, 'removed')", 'is deleted and cannot be ranked']
])('the ranking rows %s are rejected', async (rows, expectedError) => {
  await expect(runSql(`insert into popular_entries values ${rows}`)).rejects.toThrow(expectedError)
})

test('the songs cannot be truncated', async () => {
  await expect(runSql('truncate catalog_songs cascade')).rejects.toThrow('cannot be truncated')
})

test('every column that the operator edits has a comment', async () => {
  const { rows } = await runSql(`select attname from pg_attribute
    where attrelid in ('catalog_songs'::regclass, 'popular_entries'::regclass)
      and attnum > 0 and col_description(attrelid, attnum) is null`)
  expect(rows).toEqual([])
})

test('every song that the table accepts satisfies the contract', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 80, size: 'max' })
  const note = fc.constantFrom(null, 23, 24, 60, 108, 109)
  const rows = fc.sample(fc.tuple(text, text, note, note, note), 400)
  const results = await Promise.allSettled(
    rows.map((row) =>
      runSql(
        `insert into catalog_songs (artist, id, title, original_low, original_high, falsetto_high)
        values ('Generated', $1, $2, $3, $4, $5)`,
        row
      )
    )
  )
  const acceptedCount = results.filter(({ status }) => status === 'fulfilled').length

  const { songs } = (await api.server.inject('/catalog')).json()
  const generatedSongs = songs.filter(({ artist }) => artist === 'Generated')
  expect(acceptedCount).toBeGreaterThan(0)
  expect(catalogSongSchema.extend({ id: songIdSchema }).array().parse(generatedSongs)).toHaveLength(
    acceptedCount
  )
})

describe('the operator role', () => {
  let client

  // A role belongs to the whole cluster, so each test creates one in a transaction that rolls back.
  beforeEach(async ({ skip }) => {
    client = await api.services.database.$client.connect()
    await client.query('begin')
    const { rowCount } = await client.query(
      'select from pg_roles where rolname = current_user and (rolsuper or rolcreaterole)'
    )
    skip(rowCount === 0, 'The PostgreSQL user lacks CREATEROLE')

    const role = `operator_${randomUUID().replaceAll('-', '')}`
    await client.query(ROLE_SCRIPT.replaceAll('keyhako_operator', role))
    await client.query(`grant ${role} to current_user; set local role ${role}`)
  })
  afterEach(async () => {
    await client.query('rollback')
    client.release()
  })

  test.each([
    "insert into catalog_songs (title, artist) values ('New', 'Test')",
    "update catalog_songs set original_high = 69 where id = 'active'",
    "delete from catalog_songs where id = 'active'",
    "insert into popular_entries values ('2026-04-01', 1, 'active')",
    "update popular_entries set song_id = 'active' where rank = 1",
    'delete from popular_entries where rank = 1'
  ])('can run %s', async (statement) => {
    expect((await client.query(statement)).rowCount).toBe(1)
    await client.query('set constraints all immediate')
  })

  test('has no privilege on any other table', async () => {
    const { rows } = await client.query(`select relname from pg_class
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')
        and has_table_privilege(oid, 'select, insert, update, delete, truncate, references, trigger')
      order by relname`)
    expect(rows.map((row) => row.relname)).toEqual(['catalog_songs', 'popular_entries'])
  })

  test('cannot read the accounts', async () => {
    await expect(client.query('select * from users')).rejects.toThrow('permission denied')
  })
})
