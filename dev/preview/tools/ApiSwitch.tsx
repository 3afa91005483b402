import { useEffect, useState, type ReactElement } from 'react'
import { API_SWITCH_PATH } from '../paths'

async function sendSwitchRequest(method: 'GET' | 'PUT' | 'DELETE'): Promise<boolean> {
  const response = await fetch(API_SWITCH_PATH, { method })
  return ((await response.json()) as { isRunning: boolean }).isRunning
}

/** Stops and starts the development API, for trying the app with no signal. */
export function ApiSwitch(): ReactElement {
  const [isRunning, setIsRunning] = useState<boolean | null>(null)
  useEffect(() => void sendSwitchRequest('GET').then(setIsRunning), [])

  async function toggleApi(): Promise<void> {
    setIsRunning(null)
    const isNowRunning = await sendSwitchRequest(isRunning ? 'DELETE' : 'PUT')
    setIsRunning(isNowRunning)
    if (isNowRunning) window.dispatchEvent(new Event('online'))
  }

  return (
    <button disabled={isRunning === null} onClick={toggleApi}>
      {isRunning === false ? 'Start the API' : 'Stop the API'}
    </button>
  )
}
