import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

// Usage: npm run eval [-- <suite> [arguments]]. A suite is a directory here that has a run.ts.
const getSuitePath = (name: string): string => join(import.meta.dirname, name, 'run.ts')
const suiteNames = readdirSync(import.meta.dirname).filter((name) => existsSync(getSuitePath(name)))
const [requestedName, ...suiteArguments] = process.argv.slice(2)

if (requestedName && !suiteNames.includes(requestedName)) {
  console.error(`Unknown suite "${requestedName}". The suites are: ${suiteNames.join(', ')}`)
  process.exit(1)
}

for (const name of requestedName ? [requestedName] : suiteNames) {
  console.log(`\n# ${name}\n`)
  const nodeArguments = ['--import', 'tsx', getSuitePath(name), ...suiteArguments]
  const { status } = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' })
  if (status !== 0) process.exitCode = 1
}
