import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { beforeAll, expect, onTestFinished, test } from 'vitest'
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/postgres'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'

const SERVER_DIRECTORY = join(import.meta.dirname, '../../../server')

/** No test here sends mail, so nothing connects to SMTP_URL. */
const SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'keyhako@example.com'
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' })
})

async function readListeningUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const url = /listening at (http[^"]+)/.exec(line)?.[1]
    if (url) return url
  }
  throw new Error('The server exited before it listened')
}

test('the built server migrates, seeds and serves an empty database', async () => {
  const databaseUrl = await createTemporaryDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  const serverProcess = spawn(process.execPath, [join(SERVER_DIRECTORY, 'dist/main.js')], {
    env: { ...process.env, ...SETTINGS, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const exited = once(serverProcess, 'exit')
  onTestFinished(async () => {
    serverProcess.kill()
    await exited
    await dropDatabase(databaseUrl)
  })

  const response = await fetch(`${await readListeningUrl(serverProcess)}/popular`)
  expect((await response.json()).entries).toHaveLength(30)
})

test('the built import command prints its help without settings', () => {
  const commandPath = join(SERVER_DIRECTORY, 'dist/catalog-import.js')
  const output = execFileSync(process.execPath, [commandPath, '--help'], {
    env: {},
    encoding: 'utf8'
  })
  expect(output).toContain('songs|ranking <file>')
})
