import { closeDatabase, openDatabase } from '../../server/src/database/connection'
import { runCommand } from '../../server/src/run-command'
import { getPercentile, measureAsyncMs } from '../support/measure'
import { insertSyntheticAccounts, type SyntheticAccount } from '../support/sync-fixtures'
import { createTemporaryCluster } from './cluster'
import { startDeployment, type Deployment } from './deployment'
import { FAULTS, type Fault } from './faults'
import { startSyncLoad } from './sync-load'

/** More than the server's pool has connections, so stalled calls that held one would stop sync. */
const ACCOUNT_COUNT = 12
const WARMUP_PUSH_COUNT = 5

async function createAccounts({ cluster }: Deployment): Promise<SyntheticAccount[]> {
  const database = await openDatabase(cluster.databaseUrl)
  return insertSyntheticAccounts(database, ACCOUNT_COUNT, 0).finally(() => closeDatabase(database))
}

/** Injects one fault under sync load, prints its row of the table, and throws if it did harm. */
async function reportFault(deployment: Deployment, fault: Fault): Promise<void> {
  const accounts = await createAccounts(deployment)
  const load = startSyncLoad(deployment.url, accounts)
  for (let index = 0; index < WARMUP_PUSH_COUNT; index++) await load.waitForProgress()
  const faultCalls = (await fault.injectFault(deployment, accounts)) ?? []
  const recoveryMs = await measureAsyncMs(load.waitForProgress)
  const { calls, acknowledgedRowCount, lostRowCount } = await load.stopLoad()

  const failedCalls = [...calls, ...faultCalls].filter(({ outcome }) => outcome !== 'ok')
  const failures = [...new Set(failedCalls.map(({ outcome }) => outcome))].join(', ')
  const failureDurations = failedCalls.map(({ durationMs }) => durationMs)
  const cells = [
    fault.name,
    acknowledgedRowCount,
    lostRowCount,
    `${failedCalls.length} ${failures}`,
    Math.round(getPercentile(failureDurations, 100)),
    Math.round(recoveryMs)
  ]
  console.log(`| ${cells.join(' | ')} |`)

  if (lostRowCount > 0) throw new Error(`${lostRowCount} acknowledged rows were lost`)
  if (failures !== fault.expectedFailure) {
    throw new Error(`Expected calls to fail only with ${fault.expectedFailure}`)
  }
}

async function reportFaults(): Promise<void> {
  const cluster = await createTemporaryCluster()
  // PostgreSQL runs as a daemon, so Ctrl+C does not reach it.
  process.once('SIGINT', () => cluster.removeCluster().finally(() => process.exit(1)))
  let deployment: Deployment | undefined
  try {
    await cluster.startCluster()
    deployment = await startDeployment(cluster)
    console.log(
      '| Fault | Acknowledged rows | Lost | Failed calls | Slowest failure (ms) | Recovery (ms) |'
    )
    console.log('| --- | --: | --: | --- | --: | --: |')
    for (const fault of FAULTS) await reportFault(deployment, fault)
  } finally {
    await deployment?.stopDeployment()
    await cluster.removeCluster()
  }
}

await runCommand(reportFaults)
