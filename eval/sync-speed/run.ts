import assert from 'node:assert/strict'
import {
  MAX_PUSH_ROWS,
  type Performance,
  type PullResponse,
  type PushResponse
} from '@keyhako/core'
import { getMedian, measureAsyncMs } from '../support/measure'
import {
  createSyntheticPerformances,
  insertSyntheticAccounts,
  runWithSyncFixture,
  type SyncFixture,
  type SyntheticAccount
} from '../support/sync-fixtures'

const ROW_COUNT = 10_000
const WARMUP_ROUND_COUNT = 2
const ROUND_COUNT = 9
const EMPTY_PULL_COUNT = 1000
const ROWS_PER_ACCOUNT = 100

async function pushRows(
  { server }: SyncFixture,
  { headers }: SyntheticAccount,
  rows: Performance[]
): Promise<void> {
  for (let index = 0; index < rows.length; index += MAX_PUSH_ROWS) {
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ changes: { performances: rows.slice(index, index + MAX_PUSH_ROWS) } })
    })
    assert.deepEqual(((await response.json()) as PushResponse).refused, [])
  }
}

async function pullPage(
  { server }: SyncFixture,
  headers: Record<string, string>,
  since: string
): Promise<PullResponse> {
  const response = await fetch(`${server.url}/sync?since=${since}`, { headers })
  assert.equal(response.status, 200)
  return response.json()
}

async function pullRows(
  fixture: SyncFixture,
  account: SyntheticAccount,
  encoding: 'identity' | 'gzip'
): Promise<void> {
  const headers = { ...account.headers, 'accept-encoding': encoding }
  let page: PullResponse | undefined
  let rowCount = 0
  do {
    page = await pullPage(fixture, headers, page?.lastPulledAt ?? '')
    rowCount += page.changes.performances.length
  } while (page.hasMore)
  assert.equal(rowCount, ROW_COUNT)
}

async function insertRows(
  { database }: SyncFixture,
  { userId }: SyntheticAccount,
  rows: Performance[]
): Promise<void> {
  await database.$client.query(
    `insert into synced_rows (user_id, table_name, id, updated_at, stored_at, content)
     select $1, 'performances', id, updated_at, now() + ordinality * interval '1 microsecond', content
     from rows from (unnest($2::uuid[]), unnest($3::timestamptz[]), json_array_elements($4))
       with ordinality as input (id, updated_at, content)`,
    [userId, rows.map((row) => row.id), rows.map((row) => row.updatedAt), JSON.stringify(rows)]
  )
}

async function selectRows({ database }: SyncFixture, { userId }: SyntheticAccount): Promise<void> {
  const query = 'select content from synced_rows where user_id = $1'
  assert.equal((await database.$client.query(query, [userId])).rowCount, ROW_COUNT)
}

interface Timing {
  elapsedMs: number
  /** The share of this process: receiving, decompressing and parsing. */
  clientCpuMs: number
}
type RoundTimes = Record<'insert' | 'push' | 'select' | 'pull' | 'gzipPull', Timing>

async function measureTiming(task: () => Promise<void>): Promise<Timing> {
  const startUsage = process.cpuUsage()
  const elapsedMs = await measureAsyncMs(task)
  const { user, system } = process.cpuUsage(startUsage)
  return { elapsedMs, clientCpuMs: (user + system) / 1000 }
}

async function measureRound(fixture: SyncFixture): Promise<RoundTimes> {
  const [account, baselineAccount] = await insertSyntheticAccounts(fixture.database, 2, 0)
  assert(account && baselineAccount)
  const rows = createSyntheticPerformances(ROW_COUNT)
  return {
    insert: await measureTiming(() => insertRows(fixture, baselineAccount, rows)),
    push: await measureTiming(() => pushRows(fixture, account, rows)),
    select: await measureTiming(() => selectRows(fixture, baselineAccount)),
    pull: await measureTiming(() => pullRows(fixture, account, 'identity')),
    gzipPull: await measureTiming(() => pullRows(fixture, account, 'gzip'))
  }
}

async function reportBulkTransfer(fixture: SyncFixture): Promise<void> {
  const rounds: RoundTimes[] = []
  for (let index = 0; index < WARMUP_ROUND_COUNT + ROUND_COUNT; index++) {
    rounds.push(await measureRound(fixture))
  }
  const getMedianMs = (name: keyof RoundTimes, field: keyof Timing = 'elapsedMs'): number =>
    getMedian(rounds.slice(WARMUP_ROUND_COUNT).map((round) => round[name][field]))
  const compareTimes = (name: keyof RoundTimes, baselineName: keyof RoundTimes): object => ({
    'HTTP ms': Math.round(getMedianMs(name)),
    'client CPU ms': Math.round(getMedianMs(name, 'clientCpuMs')),
    'bare SQL ms': Math.round(getMedianMs(baselineName)),
    'ratio (goal: at most 3)': (getMedianMs(name) / getMedianMs(baselineName)).toFixed(2)
  })

  console.log(`${ROW_COUNT} performances, median of ${ROUND_COUNT} interleaved rounds`)
  console.table({
    push: compareTimes('push', 'insert'),
    'pull, uncompressed': compareTimes('pull', 'select'),
    'pull, gzip': compareTimes('gzipPull', 'select')
  })
}

/** Fills the database, and returns a function that pulls from an up-to-date cursor. */
async function prepareEmptyPull(
  fixture: SyncFixture,
  rowCount: number
): Promise<() => Promise<unknown>> {
  const [account] = await insertSyntheticAccounts(
    fixture.database,
    rowCount / ROWS_PER_ACCOUNT,
    ROWS_PER_ACCOUNT
  )
  assert(account)
  const { lastPulledAt } = await pullPage(fixture, account.headers, '')
  return () => pullPage(fixture, account.headers, lastPulledAt)
}

async function reportEmptyPull(
  smallFixture: SyncFixture,
  largeFixture: SyncFixture
): Promise<void> {
  const pullFromSmall = await prepareEmptyPull(smallFixture, 1000)
  const pullFromLarge = await prepareEmptyPull(largeFixture, 1_000_000)
  const smallTimes: number[] = []
  const largeTimes: number[] = []
  for (let index = 0; index < EMPTY_PULL_COUNT; index++) {
    smallTimes.push(await measureAsyncMs(pullFromSmall))
    largeTimes.push(await measureAsyncMs(pullFromLarge))
  }

  console.log(`A pull with nothing new, median of ${EMPTY_PULL_COUNT} interleaved requests`)
  console.table({
    'ms with 1,000 rows': getMedian(smallTimes).toFixed(2),
    'ms with 1,000,000 rows': getMedian(largeTimes).toFixed(2),
    'ratio (goal: 1)': (getMedian(largeTimes) / getMedian(smallTimes)).toFixed(2)
  })
}

await runWithSyncFixture(reportBulkTransfer)
await runWithSyncFixture((smallFixture) =>
  runWithSyncFixture((largeFixture) => reportEmptyPull(smallFixture, largeFixture))
)
