import { z } from 'zod'
import { startTemporaryServer } from '../../dev/server/temporary-server'
import { runSimulation, type EventCounts } from './simulation'

const CONCURRENT_SEED_COUNT = 4

const positiveIntegerSchema = z.coerce.number().int().positive()
const { data: options } = z
  .object({
    count: positiveIntegerSchema.default(1000),
    firstSeed: positiveIntegerSchema.default(1)
  })
  .safeParse({ count: process.argv[2], firstSeed: process.argv[3] })
if (!options) {
  console.error('Usage: npm run eval -- sync-simulation [count] [first seed]')
  process.exit(1)
}

const seeds = Array.from(
  { length: options.count },
  (_, index) => options.firstSeed + index
).values()
const eventCounts: EventCounts = {}
let failureCount = 0
const api = await startTemporaryServer()

/** The workers share one iterator, so each seed runs once. */
async function runWorker(): Promise<void> {
  for (const seed of seeds) {
    try {
      await runSimulation(api, seed, eventCounts)
    } catch (error) {
      failureCount += 1
      console.error(`Seed ${seed}: ${String(error)}`)
    }
  }
}

await Promise.all(Array.from({ length: CONCURRENT_SEED_COUNT }, runWorker))
await api.stopServer()

console.table(eventCounts)
console.log(`${options.count - failureCount} of ${options.count} seeds passed`)
if (failureCount > 0) process.exitCode = 1
