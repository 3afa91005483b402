import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import autocannon from 'autocannon'
import type { ServerProcess } from '../../dev/server/server-process'
import { getMedian } from '../support/measure'
import {
  createSyntheticPerformances,
  getRandomInteger,
  insertSyntheticAccounts,
  runWithSyncFixture,
  type SyntheticAccount
} from '../support/sync-fixtures'

const ACCOUNT_COUNT = 10_000
const ROWS_PER_ACCOUNT = 100
const CONNECTION_COUNT = 32
const ROUND_COUNT = 6
const ROUND_SECONDS = 5
/** The remaining requests pull from the time of the account's previous pull. */
const PUSH_PERCENT = 30
const FULL_PULL_PERCENT = 2

type LoadAccount = SyntheticAccount & { cursor: string }

interface RoundResult {
  requestsPerSecond: number
  p99LatencyMs: number
  errorCount: number
  residentMiB: number
}

function createRandomRequest(accounts: LoadAccount[]): autocannon.Request {
  const account = accounts[getRandomInteger(accounts.length)]!
  const headers = { ...account.headers, 'accept-encoding': 'gzip' }
  const percentile = getRandomInteger(100)

  if (percentile < PUSH_PERCENT) {
    const performances = createSyntheticPerformances(1 + getRandomInteger(5))
    return {
      method: 'POST',
      path: '/sync',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ changes: { performances } })
    }
  }

  const isFullPull = percentile < PUSH_PERCENT + FULL_PULL_PERCENT
  const since = isFullPull ? new Date(0).toISOString() : account.cursor
  account.cursor = new Date().toISOString()
  return { method: 'GET', path: `/sync?since=${since}`, headers }
}

async function runRound(server: ServerProcess, accounts: LoadAccount[]): Promise<RoundResult> {
  const result = await autocannon({
    url: server.url,
    connections: CONNECTION_COUNT,
    duration: ROUND_SECONDS,
    requests: [{ setupRequest: (request) => ({ ...request, ...createRandomRequest(accounts) }) }]
  })
  const residentKiB = Number(
    execFileSync('ps', ['-o', 'rss=', '-p', String(server.childProcess.pid)])
  )
  return {
    requestsPerSecond: result['2xx'] / result.duration,
    p99LatencyMs: result.latency.p99,
    errorCount: result.errors + result.non2xx,
    residentMiB: Math.round(residentKiB / 1024)
  }
}

/** The first round is a warm-up: its errors and memory count, its times do not. */
function summarizeRounds(rounds: RoundResult[]): object {
  const timedRounds = rounds.slice(1)
  return {
    'requests/s': Math.round(getMedian(timedRounds.map((round) => round.requestsPerSecond))),
    'p99 ms': getMedian(timedRounds.map((round) => round.p99LatencyMs)),
    errors: rounds.reduce((sum, round) => sum + round.errorCount, 0),
    'RSS MiB after each round': rounds.map((round) => round.residentMiB).join(' ')
  }
}

await runWithSyncFixture(async ({ database, server, startServer }) => {
  const insertedAccounts = await insertSyntheticAccounts(database, ACCOUNT_COUNT, ROWS_PER_ACCOUNT)
  const cursor = new Date().toISOString()
  const accounts = insertedAccounts.map((account) => ({ ...account, cursor }))
  const bareServer = await startServer(join(import.meta.dirname, 'bare-server.ts'))

  const rounds: { release: RoundResult; bare: RoundResult }[] = []
  for (let index = 0; index < ROUND_COUNT; index++) {
    rounds.push({
      release: await runRound(server, accounts),
      bare: await runRound(bareServer, accounts)
    })
  }

  console.log(
    `${ACCOUNT_COUNT} accounts, ${ACCOUNT_COUNT * ROWS_PER_ACCOUNT} performances, ${CONNECTION_COUNT} connections`
  )
  console.table({
    Keyhako: summarizeRounds(rounds.map(({ release }) => release)),
    'bare Fastify': summarizeRounds(rounds.map(({ bare }) => bare))
  })
  const ratios = rounds
    .slice(1)
    .map(({ release, bare }) => release.requestsPerSecond / bare.requestsPerSecond)
  console.log(`Median ratio of rates (goal: at least 0.5): ${getMedian(ratios).toFixed(2)}`)
  if (rounds.some(({ release, bare }) => release.errorCount + bare.errorCount > 0))
    process.exitCode = 1
})
