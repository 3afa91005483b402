import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { expect, onTestFinished, test } from 'vitest'
import { buildDevelopmentServer } from '../../../dev/server/development-server'
import { createDevelopmentServices } from '../../../dev/server/development-services'
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/postgres'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'
import { launchPhone } from '../../shared/phone'
import { killAtEachWrite, listMemos, saveMemo, setUpPhones, syncPhones } from './sync-support'

const fixture = setUpPhones()

function readDocumentedRestoreSql() {
  const manual = readFileSync(new URL('../../../docs/OPERATIONS.md', import.meta.url), 'utf8')
  return /```sql\n([^`]*sync_epoch[^`]*)```/.exec(manual)[1]
}

/** Restores `dump` into a new database as the operator's manual says, and returns its API's URL. */
async function startRestoredServer(dump) {
  const databaseUrl = await createTemporaryDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  onTestFinished(() => dropDatabase(databaseUrl))
  for (const input of [dump, readDocumentedRestoreSql()]) {
    execFileSync('psql', ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1', databaseUrl], {
      input
    })
  }
  const services = await createDevelopmentServices(databaseUrl)
  const server = await buildDevelopmentServer(services)
  onTestFinished(() => server.close())
  return server.listen({ host: '127.0.0.1', port: 0 })
}

/** Two phones after a restore. `first` has rows that it synced after the backup was made. */
async function restoreBackup() {
  const first = await fixture.launchSignedInPhone()
  const id = await saveMemo(first, 'before the backup')
  await syncPhones(first)
  const second = await fixture.launchSignedInPhone(first.address)
  const dump = execFileSync('pg_dump', [fixture.api.databaseUrl], { maxBuffer: Infinity })
  await saveMemo(first, 'edited later', { id })
  await saveMemo(first, 'logged later')
  await syncPhones(first, first)

  const apiBaseUrl = await startRestoredServer(dump)
  return Promise.all(
    [first, second].map(({ services }) => launchPhone({ ...services, apiBaseUrl }))
  )
}

test('after a pg_dump restore, a phone sends its later rows again', async () => {
  const [first, second] = await restoreBackup()
  await syncPhones(second)
  expect(listMemos(second)).toEqual(['before the backup'])

  await syncPhones(first, second)
  expect(listMemos(second)).toEqual(['edited later', 'logged later'])
})

test('a phone killed at any write after a restore never has the new epoch with unsent rows marked synced', async () => {
  const [first, second] = await restoreBackup()
  const getEpoch = (phone) => phone.account.sync.cursor.state.getState().epoch

  await killAtEachWrite(first, async (phone) => {
    await syncPhones(phone, second)
    const isSentOrQueued =
      listMemos(second).includes('logged later') ||
      phone.libraryStore.listUnsyncedRecords().some(({ row }) => row.memo === 'logged later')
    expect(isSentOrQueued || getEpoch(phone) === getEpoch(first)).toBe(true)
  })
})
