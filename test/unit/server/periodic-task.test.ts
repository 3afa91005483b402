import { once } from 'node:events'
import { setImmediate } from 'node:timers/promises'
import Fastify from 'fastify'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { schedulePeriodicTask } from '../../../server/src/periodic-task'

const INTERVAL_MS = 1000

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }))
afterEach(() => vi.useRealTimers())

async function startServer(runTask) {
  const server = Fastify()
  schedulePeriodicTask(server, { name: 'Test task', intervalMs: INTERVAL_MS, runTask })
  await server.ready()
  return { closeServer: () => server.close() }
}

test('a failed run is followed by another at the next interval', async () => {
  const runTask = vi.fn().mockRejectedValue(new Error('Failed'))
  await startServer(runTask)
  await vi.advanceTimersByTimeAsync(INTERVAL_MS)
  expect(runTask).toHaveBeenCalledTimes(2)
})

test('runs do not overlap', async () => {
  const runTask = vi.fn(() => new Promise(() => {}))
  await startServer(runTask)
  await vi.advanceTimersByTimeAsync(INTERVAL_MS)
  expect(runTask).toHaveBeenCalledTimes(1)
})

test('closing signals the run in progress and waits for it', async () => {
  let hasFinished = false
  const { closeServer } = await startServer(async (stopSignal) => {
    await once(stopSignal, 'abort')
    await setImmediate()
    hasFinished = true
  })
  await closeServer()
  expect(hasFinished).toBe(true)
})

test('closing stops the timer', async () => {
  const { closeServer } = await startServer(async () => {})
  await closeServer()
  expect(vi.getTimerCount()).toBe(0)
})
