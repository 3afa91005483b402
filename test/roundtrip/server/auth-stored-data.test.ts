import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { buildServer } from '../../../server/src/app'
import { consumeRateLimit } from '../../../server/src/auth/rate-limits'
import { subscriptions } from '../../../server/src/billing/tables'
import {
  MINUTES_PER_DAY,
  createEmail,
  getBearerHeaders,
  getWrongCode,
  startAuthServer
} from './auth-support'
import { createProfile, createRowOfEachTable, createSyncClient } from './sync-support'

let api
beforeAll(async () => {
  api = await startAuthServer()
})
afterAll(() => api.stopServer())

const selectRows = async (query) => (await api.services.database.$client.query(query)).rows
const createClient = (token) => createSyncClient(api.url, { headers: getBearerHeaders(token) })
const deleteAccount = (token) =>
  fetch(`${api.url}/account`, { method: 'DELETE', headers: getBearerHeaders(token) })

/** Every row of every table, as sorted lines of text. */
async function dumpDatabase() {
  const lines = []
  for (const { tablename } of await selectRows(
    `select tablename from pg_tables where schemaname = 'public'`
  )) {
    const rows = await selectRows(`select table_row::text from "${tablename}" table_row`)
    lines.push(...rows.map((row) => `${tablename} ${row.table_row}`))
  }
  return lines.sort()
}

/** A network's request count covers all of its accounts, so it outlives any one of them. */
const removeRequestCount = (line) => line.replace(/^(rate_limit_windows [^,]+),\d+/, '$1')

async function createAccountWithData(email) {
  const { token, profile } = await api.signIn(email)
  await createClient(token).pushChanges({ ...createRowOfEachTable(), profile: createProfile() })
  await api.services.database
    .insert(subscriptions)
    .values({ store: 'apple', subscriptionId: profile.id, userId: profile.id })
  await api.submitCode({ email, code: getWrongCode(await api.receiveCode(email)) })
  await consumeRateLimit(api.services, 'suggestionsPerUser', profile.id)
  return token
}

describe('DELETE /account', () => {
  test('returns every table to its state before the account existed', async () => {
    await createAccountWithData(createEmail())
    const expectedDump = (await dumpDatabase()).map(removeRequestCount)
    const token = await createAccountWithData(createEmail())
    expect((await deleteAccount(token)).status).toBe(204)
    expect((await dumpDatabase()).map(removeRequestCount)).toEqual(expectedDump)
  })

  test('cascades to every table that has a user_id column', async () => {
    const ownedTables = await selectRows(`
      select table_name::text collate "C" as name from information_schema.columns
      where table_schema = 'public' and column_name = 'user_id' order by 1`)
    const cascadingTables = await selectRows(`
      select conrelid::regclass::text collate "C" as name from pg_constraint
      where confrelid = 'users'::regclass and confdeltype = 'c' order by 1`)
    expect(ownedTables).toContainEqual({ name: 'synced_rows' })
    expect(cascadingTables).toEqual(ownedTables)
  })

  test("ends the account's other sessions", async () => {
    const email = createEmail()
    const first = await api.signIn(email)
    const second = await api.signIn(email)
    await deleteAccount(first.token)
    expect(await api.getPullStatus(second.token)).toBe(401)
  })

  test('leaves no row from concurrent pushes', async () => {
    const { token, profile } = await api.signIn(createEmail())
    const pushRows = () =>
      createClient(token).requestPush(JSON.stringify({ changes: createRowOfEachTable() }))
    const responses = await Promise.all([
      pushRows(),
      deleteAccount(token),
      ...Array.from({ length: 20 }, pushRows)
    ])
    expect(responses.filter((response) => response.status >= 500)).toEqual([])
    expect((await dumpDatabase()).join()).not.toContain(profile.id)
  })
})

test('no table holds a token, a code, or the address of someone who never signed in', async () => {
  const { token } = await api.signIn(createEmail())
  const email = createEmail()
  const code = await api.receiveCode(email)
  expect((await dumpDatabase()).join()).not.toMatch(new RegExp(`${token}|${email}|[(,]${code}[,)]`))
})

describe('cleanup at startup', () => {
  async function listTablesAfterStartup() {
    const server = await buildServer(api.services)
    await server.ready()
    await server.close()
    const tableNames = new Set((await dumpDatabase()).map((line) => line.split(' ')[0]))
    return ['sign_in_codes', 'rate_limit_windows', 'sessions'].filter((name) =>
      tableNames.has(name)
    )
  }

  test.each([
    [1, ['sign_in_codes', 'rate_limit_windows', 'sessions']],
    [MINUTES_PER_DAY, ['sessions']],
    [181 * MINUTES_PER_DAY, []]
  ])('after %i minutes keeps rows in %j', async (minutes, expectedTables) => {
    await createAccountWithData(createEmail())
    api.advanceMinutes(minutes)
    expect(await listTablesAfterStartup()).toEqual(expectedTables)
  })
})
