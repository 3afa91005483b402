// `npm test`: runs Vitest and Jest, and prints their combined result as the last line.
import { spawnSync } from 'node:child_process'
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
  '--reporter=default',
  '--reporter=json'
]
const JEST_COMMAND = [
  'node_modules/jest/bin/jest.js',
  '--config=test/phone/jest.config.cjs',
  '--json'
]

function runTests(command: string[]): TestCounts {
  const reportDirectory = mkdtempSync(path.join(tmpdir(), 'keyhako-test-report-'))
  const reportPath = path.join(reportDirectory, 'report.json')
  const { status } = spawnSync(process.execPath, [...command, `--outputFile=${reportPath}`], {
    stdio: 'inherit'
  })
  const report = readReport(reportPath)
  rmSync(reportDirectory, { recursive: true })

  // A crash, or a test file that does not load, fails the runner without failing any test.
  const minimumFailedCount = status === 0 ? 0 : 1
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

  const vitest = runTests(VITEST_COMMAND)
  const jest = runTests(JEST_COMMAND)
  const failedCount = vitest.failedCount + jest.failedCount
  console.log(`\n${vitest.passedCount + jest.passedCount} passed, ${failedCount} failed`)
  process.exitCode = failedCount === 0 ? 0 : 1
})
