import { userInfo } from 'node:os'
import pg from 'pg'
import { describeError } from '../../server/src/describe-error'

const DEVELOPMENT_DATABASE = 'keyhako_dev'
const MAINTENANCE_DATABASE = 'postgres'
const LOCAL_HOSTS = ['127.0.0.1', '/var/run/postgresql', '/tmp']
const MISSING_DATABASE_CODE = '3D000'
const SETTING_HINT = 'set DATABASE_URL=postgres://user:password@host:5432/keyhako_dev'

/** Returns DATABASE_URL, or the URL of a local PostgreSQL that accepts the current user. */
export async function findDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL

  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username)
  const failures: string[] = []
  for (const host of process.env.PGHOST ? [process.env.PGHOST] : LOCAL_HOSTS) {
    const databaseUrl = `postgres://${user}@${encodeURIComponent(host)}/${DEVELOPMENT_DATABASE}`
    try {
      await runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), 'select 1')
      return databaseUrl
    } catch (error) {
      failures.push(describeError(error).message)
    }
  }
  throw new Error(
    `Cannot connect to a local PostgreSQL (${failures[0]}). Start it, or ${SETTING_HINT}`
  )
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl)
  try {
    if (await hasDatabase(databaseUrl)) return
    const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE)
    await runStatement(
      maintenanceUrl,
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`
    )
  } catch (error) {
    const { message } = describeError(error)
    throw new Error(
      `Cannot open or create the PostgreSQL database ${name} (${message}). Check the server and the role, or ${SETTING_HINT}`
    )
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl))
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE)
  return runStatement(maintenanceUrl, `drop database if exists ${name} with (force)`)
}

/** `URL` cannot parse the host-less form that names a socket, so this edits the text. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)
}

function getDatabaseName(databaseUrl: string): string {
  return new pg.Client(databaseUrl).database ?? DEVELOPMENT_DATABASE
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select 1')
    return true
  } catch (error) {
    if (describeError(error).code === MISSING_DATABASE_CODE) return false
    throw error
  }
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 })
  try {
    await client.connect()
    await client.query(statement)
  } finally {
    await client.end()
  }
}
