import { createHash } from 'node:crypto'
import { MAX_PULL_ROWS, type Performance } from '@keyhako/core'
import Fastify, { type FastifyRequest } from 'fastify'
import pg from 'pg'

// The baseline: the SQL of /sync with no validation, ORM, headers, compression or request log.
const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL })
const server = Fastify({ logger: true })
const routeOptions = { logLevel: 'silent' } as const

async function findUserId({ headers }: FastifyRequest): Promise<string> {
  const token = headers.authorization!.slice('Bearer '.length)
  const { rows } = await pool.query({
    name: 'select_session',
    text: 'select user_id, last_used_at from sessions where token_hash = $1',
    values: [createHash('sha256').update(token).digest('hex')]
  })
  return rows[0].user_id
}

server.get<{ Querystring: { since: string } }>('/sync', routeOptions, async (request) => {
  const userId = await findUserId(request)
  const accountQuery = pool.query({
    name: 'select_sync_account',
    text: 'select *, (select epoch from sync_epoch) from users where id = $1',
    values: [userId]
  })
  const changesQuery = pool.query({
    name: 'select_synced_rows',
    text: `select table_name, string_agg(content::text, ',') as rows_json, count(*),
             to_char(max(stored_at) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
           from (
             select table_name, stored_at, content from synced_rows
             where user_id = $1 and stored_at > $2 order by stored_at limit (select $3::integer)
           ) page
           group by table_name order by max(stored_at)`,
    values: [userId, request.query.since, MAX_PULL_ROWS]
  })
  const [account, changes] = await Promise.all([accountQuery, changesQuery])
  const rowsJson = changes.rows.map((table) => table.rows_json).join(',')
  return `{"account":${JSON.stringify(account.rows[0])},"changes":[${rowsJson}]}`
})

server.post<{ Body: { changes: { performances: Performance[] } } }>(
  '/sync',
  routeOptions,
  async (request) => {
    const userId = await findUserId(request)
    const rows = request.body.changes.performances.map((content) => ({
      tableName: 'performances',
      id: content.id,
      updatedAt: content.updatedAt,
      content
    }))
    const client = await pool.connect()
    await client.query('begin')
    await client.query('select from users where id = $1 for no key update', [userId])
    const { rowCount } = await client.query(
      `with cursor_start as (
       select greatest(statement_timestamp(), max(stored_at)) as stored_at
       from synced_rows where user_id = $1
     )
     insert into synced_rows (user_id, table_name, id, updated_at, stored_at, content)
     select $1, pushed."tableName", pushed.id, pushed."updatedAt",
       cursor_start.stored_at + pushed.ordinality * interval '1 microsecond', pushed.content
     from cursor_start, rows from (
       json_to_recordset($2) as ("tableName" text, id uuid, "updatedAt" timestamptz, content json)
     ) with ordinality as pushed
     on conflict (user_id, table_name, id) do update
       set updated_at = excluded.updated_at, stored_at = excluded.stored_at, content = excluded.content
       where excluded.updated_at > synced_rows.updated_at
     returning table_name, id`,
      [userId, JSON.stringify(rows)]
    )
    await client.query('commit')
    client.release()
    return { rowCount }
  }
)

await server.listen({ host: '127.0.0.1', port: 0 })
