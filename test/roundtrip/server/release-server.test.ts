import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { formatLocalReceipt } from '../../../dev/local-receipt'
import { SERVER_DIRECTORY, buildReleaseServer } from '../../../dev/server/server-process'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'
import { readStarterCatalog } from '../../shared/starter-catalog'
import { startFakeAppStore } from './billing/support/fake-app-store'
import { startFakeGooglePlay } from './billing/support/fake-google-play'
import { POLL_OPTIONS, postJson, setUpProcessFixture } from './process-support'
import { createPerformance, createRowOfEachTable, createSyncClient } from './sync-support'

const fixture = setUpProcessFixture()

let entryPath, directory, stores, server, secondServer
beforeAll(async () => {
  entryPath = buildReleaseServer()
  directory = mkdtempSync(join(tmpdir(), 'keyhako-release-'))
  stores = await Promise.all(
    [startFakeAppStore, startFakeGooglePlay].map((startStore) =>
      startStore(directory, () => new Date())
    )
  )
  const settings = { ...stores[0].settings, ...stores[1].settings }

  // Holding the migration lock until both copies wait for it makes their starts overlap.
  const releaseLock = await fixture.holdLock(
    "select pg_advisory_lock(hashtext('keyhako.migrations'))"
  )
  const starts = [
    fixture.startServer(entryPath, settings),
    fixture.startServer(entryPath, settings)
  ]
  await vi
    .waitUntil(async () => (await fixture.countBlockedQueries()) === 2, POLL_OPTIONS)
    .finally(releaseLock)
  server = await starts[0]
  secondServer = await starts[1]
})
afterAll(async () => {
  await Promise.all(stores.map((store) => store.stopStore()))
  rmSync(directory, { recursive: true })
})

const fetchJson = async (url) => (await fetch(url)).json()

describe('the built server', () => {
  test('migrates and seeds once when two copies start together', async () => {
    for (const { url } of [server, secondServer]) {
      expect((await fetchJson(`${url}/catalog`)).songs).toHaveLength(readStarterCatalog().length)
      expect((await fetchJson(`${url}/popular`)).entries).toHaveLength(30)
    }
  })

  test('signs a singer in over SMTP and syncs', async () => {
    const client = createSyncClient(server.url, await fixture.signIn(server))
    const changes = createRowOfEachTable()
    await client.pushChanges(changes)
    expect((await client.pullPage()).changes).toEqual(changes)
  })

  test('has no /dev route', async () => {
    expect((await fetch(`${server.url}/dev/outbox`)).status).toBe(404)
  })

  test.each(['apple', 'google'])("refuses the local billing's receipt for %s", async (store) => {
    const { headers } = await fixture.signIn(server)
    const receipt = formatLocalReceipt({
      subscriptionId: 'local',
      expiresAt: new Date('2100-01-01')
    })
    const response = await postJson(server, '/billing/receipt', { store, receipt }, headers)
    expect((await response.json()).code).toBe('invalid_receipt')
  })

  test('does not offer phone sign-in', async () => {
    const response = await postJson(server, '/auth/request-code', { phone: '+12025550143' })
    expect((await response.json()).code).toBe('phone_sign_in_unavailable')
    expect(await fetchJson(`${server.url}/auth/methods`)).toEqual({ phone: false })
  })

  test('logs no code, token, address or memo', async () => {
    const { email, code, token, headers } = await fixture.signIn(server)
    const client = createSyncClient(server.url, { headers })
    const memo = 'private memo'
    await client.pushChanges({
      performances: [createPerformance({ memo }), createPerformance({ memo: `${memo}\0` })]
    })
    await client.requestPush(`{"changes": ${memo}`)
    await postJson(server, '/auth/request-code', { email: `rejected-${email}` })

    await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Code delivery failed')
    expect(server.getOutput()).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${token}|${memo}`))
  })

  test('finishes a request in progress after SIGTERM, and exits with 0', async () => {
    const client = createSyncClient(secondServer.url, await fixture.signIn(secondServer))
    const releaseLock = await fixture.holdLock('lock table synced_rows')
    const push = client.pushChanges({ performances: [createPerformance()] })
    await expect.poll(fixture.countBlockedQueries, POLL_OPTIONS).toBe(1)

    const exitCode = secondServer.stopServer('SIGTERM')
    await expect.poll(secondServer.getOutput, POLL_OPTIONS).toContain('Shutting down')
    releaseLock()
    expect((await push).refused).toEqual([])
    expect(await exitCode).toBe(0)
  })
})

describe('a failed start prints one line and exits with 1', () => {
  async function expectStartFailure(settings, expectedPattern) {
    const { exitCode, output } = await fixture
      .startServer(entryPath, settings)
      .catch((error) => error)
    expect(output.split('\n')).toEqual([expect.stringMatching(expectedPattern), ''])
    expect(exitCode).toBe(1)
  }

  test('for missing settings', () =>
    expectStartFailure(
      { DATABASE_URL: '', SMTP_URL: '' },
      /DATABASE_URL: is not set; SMTP_URL: is not set$/
    ))

  test('for a missing database', async () =>
    expectStartFailure(
      { DATABASE_URL: await createTemporaryDatabaseUrl() },
      /^Cannot use PostgreSQL at DATABASE_URL: .*keyhako_temporary/
    ))

  test('for a port that is in use', () =>
    expectStartFailure({ PORT: new URL(server.url).port }, /^Port \d+ is in use/))
})

describe('the built import command, with a .env file that has a byte order mark and CRLF', () => {
  function runImport(...commandArguments) {
    const commandPath = join(SERVER_DIRECTORY, 'dist/catalog-import.js')
    return spawnSync(process.execPath, [commandPath, ...commandArguments], {
      cwd: directory,
      env: { ...process.env, DATABASE_URL: undefined },
      encoding: 'utf8'
    })
  }

  function importSongs(csvText, ...options) {
    writeFileSync(join(directory, 'songs.csv'), csvText)
    return runImport('songs', join(directory, 'songs.csv'), ...options)
  }

  beforeAll(() => {
    writeFileSync(join(directory, '.env'), `\uFEFFDATABASE_URL="${fixture.databaseUrl}"\r\n`)
  })

  test('prints its help', () => {
    expect(runImport('--help').stdout).toContain('songs|ranking <file>')
  })

  test('writes nothing with --dry-run', async () => {
    expect(importSongs('title,artist\nDry,Test', '--dry-run').stdout).toContain('1 added')
    const { songs } = await fetchJson(`${server.url}/catalog`)
    expect(songs.map((song) => song.title)).not.toContain('Dry')
  })

  test('reports errors by line and exits with 1', () => {
    expect(importSongs('title,artist\n,Test')).toMatchObject({
      status: 1,
      stderr: 'Line 2: title is empty.\nNothing was imported: 1 error.\n'
    })
  })
})
