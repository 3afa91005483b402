import { useEffect, useState, type ReactElement } from 'react'
import type { OutboxMessage } from '../../server/outbox'
import { API_PROXY_PATH } from '../paths'
import './outbox-notice.css'

async function fetchLatestMessage(): Promise<OutboxMessage | undefined> {
  const response = await fetch(`${API_PROXY_PATH}/dev/outbox`)
  return ((await response.json()) as { messages: OutboxMessage[] }).messages[0]
}

/** Shows the sign-in code that the app has just requested, until it is used. */
export function OutboxNotice(): ReactElement | null {
  const [message, setMessage] = useState<OutboxMessage>()

  // Resource Timing reports each of the app's requests, so the outbox needs no polling.
  useEffect(() => {
    const observer = new PerformanceObserver((entries) => {
      for (const { name, responseStatus } of entries.getEntries() as PerformanceResourceTiming[]) {
        if (responseStatus === 0 || responseStatus >= 400) continue
        if (name.endsWith('/auth/sign-in')) setMessage(undefined)
        if (name.endsWith('/auth/request-code')) {
          fetchLatestMessage().then(setMessage, () => setMessage(undefined))
        }
      }
    })
    observer.observe({ type: 'resource' })
    return () => observer.disconnect()
  }, [])

  if (!message) return null
  return (
    <div role="status" aria-label="Preview outbox" className="outbox-notice">
      <span>Preview outbox: {message.to}</span>
      <code>{message.code}</code>
      <button aria-label="Hide the code" onClick={() => setMessage(undefined)}>
        ×
      </button>
    </div>
  )
}
