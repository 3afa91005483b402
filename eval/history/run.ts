import { join } from 'node:path'
import { runWithoutJit } from '../support/jitless'

// Usage: npm run eval -- history [seed]
runWithoutJit(join(import.meta.dirname, 'benchmark.ts'), process.argv.slice(2))
