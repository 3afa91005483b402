import { REQUEST_TIMEOUT_MS, type ErrorCode } from '@keyhako/core'

/** 'timeout' is the app's own timeout: the server gave no answer in time. */
export type CallOutcome = 'ok' | 'timeout' | 'connection_failed' | ErrorCode

export interface CallResult<Reply = unknown> {
  outcome: CallOutcome
  durationMs: number
  /** Set only for the outcome 'ok'. */
  reply?: Reply
}

/** Makes one call as the app does: a POST if there is a `body`, and otherwise a GET. */
export async function sendTimedCall<Reply>(
  url: string,
  { headers, body }: { headers?: Record<string, string>; body?: object }
): Promise<CallResult<Reply>> {
  const startTime = performance.now()
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    })
    const reply = response.status === 204 ? undefined : await response.json()
    const durationMs = performance.now() - startTime
    return response.ok ? { outcome: 'ok', durationMs, reply } : { outcome: reply.code, durationMs }
  } catch (error) {
    const outcome = (error as Error).name === 'TimeoutError' ? 'timeout' : 'connection_failed'
    return { outcome, durationMs: performance.now() - startTime }
  }
}
