import { REQUEST_TIMEOUT_MS } from '@keyhako/core'
import type { ApiServer } from './api-server'

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM']
const IDLE_SWEEP_INTERVAL_MS = 100

/** On a signal, finishes the requests in progress and exits with 0. */
export function closeOnSignals(server: ApiServer): void {
  let isClosing = false

  async function closeServer(signal: string): Promise<void> {
    // Under `npm start`, Ctrl+C arrives twice: from the terminal and from npm.
    if (isClosing) return
    isClosing = true
    server.log.info({ signal }, 'Shutting down')

    // `close` ends only the connections that are idle when it is called. One that becomes idle
    // later would keep the process alive for the whole keep-alive timeout.
    setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS)
    // By then the app has abandoned any request that is still open.
    setTimeout(() => server.server.closeAllConnections(), REQUEST_TIMEOUT_MS)
    await server.close()
    process.exit(0)
  }

  for (const signal of SHUTDOWN_SIGNALS) process.on(signal, closeServer)
}
