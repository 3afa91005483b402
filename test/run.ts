// `npm test`: runs Vitest and Jest at once, and prints their combined result as the last line.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { findChromium } from '../dev/chromium'
import { createDatabaseIfMissing, findDatabaseUrl } from '../dev/server/postgres'
import { runCommand } from '../server/src/run-command'

interface TestCounts {
  passedCount: number
  failedCount: number
}

/** The fields that both runners write to their JSON report. */
interface JsonReport {
  numPassedTests: number
  numFailedTests: number
}

const VITEST_COMMAND = [
  'node_modules/vitest/vitest.mjs',
  'run',
  '--project=!release',
  '--reporter=default',
  '--reporter=json'
]
const JEST_COMMAND = [
  // Babel allocates many short-lived objects, which a larger young generation collects less often.
  '--max-semi-space-size=64',
  'node_modules/jest/bin/jest.js',
  '--config=test/phone/jest.config.cjs',
  '--ignoreProjects=build',
  '--json'
]

async function runTests(
  command: string[],
  writeOutput: (chunk: Buffer) => void
): Promise<TestCounts> {
  const reportDirectory = mkdtempSync(path.join(tmpdir(), 'keyhako-test-report-'))
  const reportPath = path.join(reportDirectory, 'report.json')
  const runner = spawn(process.execPath, [...command, `--outputFile=${reportPath}`])
  runner.stdout.on('data', writeOutput)
  runner.stderr.on('data', writeOutput)
  const [exitCode] = await once(runner, 'close')
  const report = readReport(reportPath)
  rmSync(reportDirectory, { recursive: true })

  // A crash, or a test file that does not load, fails the runner without failing any test.
  const minimumFailedCount = exitCode === 0 ? 0 : 1
  return {
    passedCount: report.numPassedTests,
    failedCount: Math.max(report.numFailedTests, minimumFailedCount)
  }
}

function readReport(reportPath: string): JsonReport {
  if (!existsSync(reportPath)) return { numPassedTests: 0, numFailedTests: 1 }
  return JSON.parse(readFileSync(reportPath, 'utf8'))
}

await runCommand(async () => {
  // findDatabaseUrl does not connect to a DATABASE_URL that is set.
  await createDatabaseIfMissing(await findDatabaseUrl())
  findChromium()

  // Jest's output is buffered, so that the two reports do not interleave.
  const jestOutput: Buffer[] = []
  const [vitest, jest] = await Promise.all([
    runTests(VITEST_COMMAND, (chunk) => process.stdout.write(chunk)),
    runTests(JEST_COMMAND, (chunk) => jestOutput.push(chunk))
  ])
  process.stdout.write(Buffer.concat(jestOutput))

  const failedCount = vitest.failedCount + jest.failedCount
  console.log(`\n${vitest.passedCount + jest.passedCount} passed, ${failedCount} failed`)
  process.exitCode = failedCount === 0 ? 0 : 1
})
