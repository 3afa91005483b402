import { afterAll, beforeAll, expect } from 'vitest'
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/postgres'
import { startServerProcess } from '../../../dev/server/server-process'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'
import { closeDatabase, openDatabase } from '../../../server/src/database/connection'
import { startSmtpInbox } from '../../shared/smtp-inbox'
import { createEmail, getBearerHeaders } from './auth-support'

export const POLL_OPTIONS = { timeout: 20_000 }

export function postJson(server, path, body, headers = {}) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body)
  })
}

/** Registers hooks that provide an empty database and an SMTP server for server processes. */
export function setUpProcessFixture() {
  const servers = []
  const fixture = {
    async startServer(entryPath, settings = {}) {
      const defaults = { DATABASE_URL: fixture.databaseUrl, SMTP_URL: fixture.inbox.url }
      const server = await startServerProcess(entryPath, { ...defaults, ...settings })
      servers.push(server)
      return server
    },

    async receiveCredentials(server) {
      const email = createEmail()
      await postJson(server, '/auth/request-code', { email })
      return { email, code: fixture.inbox.getLatestCode(email) }
    },

    async signIn(server) {
      const credentials = await fixture.receiveCredentials(server)
      const response = await postJson(server, '/auth/sign-in', credentials)
      expect(response.status).toBe(200)
      const { token } = await response.json()
      return { ...credentials, token, headers: getBearerHeaders(token) }
    },

    /** Runs `query` in an open transaction, and returns a function that ends it. */
    async holdLock(query, values?) {
      const client = await fixture.database.$client.connect()
      await client.query('begin')
      await client.query(query, values)
      return () => client.release(true)
    },

    async countBlockedQueries() {
      const { rowCount } = await fixture.database.$client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      )
      return rowCount
    }
  }

  beforeAll(async () => {
    fixture.inbox = await startSmtpInbox()
    fixture.databaseUrl = await createTemporaryDatabaseUrl()
    await createDatabaseIfMissing(fixture.databaseUrl)
    fixture.database = await openDatabase(fixture.databaseUrl)
  })
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stopServer('SIGKILL')))
    await fixture.inbox.stopServer()
    await closeDatabase(fixture.database)
    await dropDatabase(fixture.databaseUrl)
  })
  return fixture
}
