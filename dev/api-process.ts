import { fork, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'

/** The development API runs in its own process, so that it can stop while the preview goes on. */
export interface ApiProcess {
  isRunning(): boolean
  /** Resolves to the API's URL, or to null if it failed to start and printed why. */
  startApi(): Promise<string | null>
  stopApi(): Promise<void>
}

export function createApiProcess(): ApiProcess {
  let child: ChildProcess | undefined
  let port = process.env.PORT
  const isRunning = (): boolean => child?.connected === true

  async function startApi(): Promise<string | null> {
    child = fork(new URL('server/main.ts', import.meta.url), {
      env: { ...process.env, PORT: port }
    })
    return new Promise((resolve) => {
      child?.once('exit', () => resolve(null))
      child?.on('message', (url) => {
        if (typeof url !== 'string') return
        // With PORT=0 a restart must take the port that the preview's proxy already points at.
        port = new URL(url).port
        resolve(url)
      })
    })
  }

  async function stopApi(): Promise<void> {
    if (!child || !isRunning()) return
    child.kill()
    await once(child, 'exit')
  }

  return { isRunning, startApi, stopApi }
}
