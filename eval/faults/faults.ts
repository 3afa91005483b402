import assert from 'node:assert/strict'
import { setTimeout } from 'node:timers/promises'
import type { SuggestionRequest, SuggestionResponse } from '@keyhako/core'
import type { SyntheticAccount } from '../support/sync-fixtures'
import type { Deployment } from './deployment'
import { sendTimedCall, type CallOutcome, type CallResult } from './timed-call'

export interface Fault {
  name: string
  /** The only way in which a call may fail during this fault. */
  expectedFailure: CallOutcome
  /** Causes the fault and then ends it. Resolves to any calls that it made itself. */
  injectFault(deployment: Deployment, accounts: SyntheticAccount[]): Promise<CallResult[] | void>
}

const OUTAGE_MS = 2_000
/** Longer than the app's timeout, so that a call that only waits for PostgreSQL fails the run. */
const SUSPENSION_MS = 16_000

export const FAULTS: Fault[] = [
  {
    name: 'Server killed (SIGKILL)',
    expectedFailure: 'connection_failed',
    async injectFault({ stopServer, restartServer }) {
      await stopServer('SIGKILL')
      await restartServer()
    }
  },
  {
    name: 'Server stopped (SIGTERM)',
    expectedFailure: 'connection_failed',
    async injectFault({ stopServer, restartServer }) {
      assert.equal(await stopServer('SIGTERM'), 0, 'The exit code after SIGTERM is not 0')
      await restartServer()
    }
  },
  createRestartFault('PostgreSQL restarted', 'fast'),
  createRestartFault('PostgreSQL crashed', 'immediate'),
  {
    name: 'PostgreSQL stalled',
    expectedFailure: 'service_unavailable',
    injectFault: ({ cluster }) => cluster.suspendCluster(SUSPENSION_MS)
  },
  { name: 'Mail server stalled', expectedFailure: 'delivery_failed', injectFault: stallMail },
  { name: 'Model stalled', expectedFailure: 'suggestions_unavailable', injectFault: stallModel }
]

function createRestartFault(name: string, stopMode: 'fast' | 'immediate'): Fault {
  return {
    name,
    expectedFailure: 'service_unavailable',
    async injectFault({ cluster }) {
      await cluster.stopCluster(stopMode)
      await setTimeout(OUTAGE_MS)
      await cluster.startCluster()
    }
  }
}

async function stallMail({ url }: Deployment, accounts: SyntheticAccount[]): Promise<CallResult[]> {
  const requestCode = (email: string): Promise<CallResult> =>
    sendTimedCall(`${url}/auth/request-code`, { body: { email } })

  const stalledCalls = await Promise.all(
    accounts.map(({ userId }) => requestCode(`stalled-${userId}@example.com`))
  )
  const { outcome } = await requestCode('singer@example.com')
  assert.equal(outcome, 'ok', 'No code was sent after the stall')
  return stalledCalls
}

async function stallModel(
  deployment: Deployment,
  accounts: SyntheticAccount[]
): Promise<CallResult[]> {
  const body: SuggestionRequest = { performances: [], range: null, timeZone: 'UTC' }
  const requestSuggestions = ({
    headers
  }: SyntheticAccount): Promise<CallResult<SuggestionResponse>> =>
    sendTimedCall(`${deployment.url}/ai/suggestions`, { headers, body })

  deployment.isModelStalled = true
  const stalledCalls = await Promise.all(accounts.map(requestSuggestions))
  deployment.isModelStalled = false
  for (const { reply } of await Promise.all(accounts.map(requestSuggestions))) {
    assert.equal(reply?.aiUsedToday, 1, 'aiUsedToday is not 1 after one stalled and one good call')
  }
  return stalledCalls
}
