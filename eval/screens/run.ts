import { join } from 'node:path'
import { launchChromium } from '../../dev/chromium'
import { buildPreview, servePreview } from '../../dev/preview/built-preview'
import { runWithoutJit } from '../support/jitless'
import { TENFOLD_SIZE, USUAL_SIZE } from '../support/library-fixtures'
import { collectSamples, createScenario } from './collect-samples'
import { printReport, type Scenarios } from './report'
import { CPU_SLOWDOWN } from './screen-timer'
import { startStubApi } from './stub-api'

// Usage: npm run eval -- screens [seed]
const ROUND_COUNT = 3

const seed = Number(process.argv[2] ?? 1)
const scenarios: Scenarios = [
  await createScenario(null, seed),
  await createScenario(USUAL_SIZE, seed),
  await createScenario(TENFOLD_SIZE, seed)
]

const { outputDirectory, removeBuild } = await buildPreview()
const api = await startStubApi()
const preview = await servePreview(outputDirectory, api.url)
const browser = await launchChromium()
try {
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    for (const scenario of scenarios) await collectSamples(browser, preview.url, scenario)
  }
} finally {
  await browser.close()
  await preview.stopServer()
  api.stopServer()
  removeBuild()
}

console.log(
  `Chromium with the CPU slowed ${CPU_SLOWDOWN}×, seed ${seed}, medians of ${ROUND_COUNT} rounds`
)
printReport(scenarios)
runWithoutJit(join(import.meta.dirname, 'launch-benchmark.ts'), [String(seed)])
