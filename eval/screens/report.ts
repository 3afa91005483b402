import { getMedian, getPercentile } from '../support/measure'
import { FIRST_SEARCH_STEP, LAUNCH_STEP, type Scenario } from './collect-samples'
import type { Timing } from './screen-timer'
import { SCROLL_STEP } from './steps'

export type Scenarios = [empty: Scenario, usual: Scenario, tenfold: Scenario]

const MAX_TIME_RATIO = 2
const MAX_HEAP_GROWTH = 10
/** The threshold of the Long Animation Frames API. */
const LONG_FRAME_MS = 50
const BYTES_PER_MB = 1_000_000

function listTimes(scenario: Scenario, step: string, clock: keyof Timing = 'cpuMs'): number[] {
  return scenario.timingsByStep.get(step)!.map((timing) => timing[clock])
}

function printRow(...cells: (string | number)[]): void {
  const texts = cells.map((cell) => (typeof cell === 'number' ? cell.toFixed(0) : cell))
  console.log(`| ${texts.join(' | ')} |`)
}

function printHeader(...titles: string[]): void {
  console.log()
  printRow(...titles)
  printRow(...titles.map(() => '---'))
}

function formatGoal(ratio: number, maxRatio: number): string[] {
  return [`${ratio.toFixed(2)}×`, `${maxRatio}×: ${ratio <= maxRatio ? 'met' : 'MISSED'}`]
}

function printLaunchTable([empty, usual, tenfold]: Scenarios): void {
  printHeader('Launch', 'Empty', 'Usual', 'Ten times', 'Ratio', 'Goal')
  for (const clock of ['cpuMs', 'elapsedMs'] as const) {
    const unit = clock === 'cpuMs' ? 'CPU ms' : 'elapsed ms'
    const getLaunchMs = (scenario: Scenario): number =>
      getMedian(listTimes(scenario, LAUNCH_STEP, clock))
    const getSearchMs = (scenario: Scenario): number =>
      getMedian(listTimes(scenario, FIRST_SEARCH_STEP, clock))
    printRow(
      `${LAUNCH_STEP}, ${unit}`,
      ...[empty, usual, tenfold].map(getLaunchMs),
      ...formatGoal(getLaunchMs(tenfold) / getLaunchMs(empty), MAX_TIME_RATIO)
    )
    printRow(`${FIRST_SEARCH_STEP}, ${unit}`, '', ...[usual, tenfold].map(getSearchMs), '', '')
  }

  const getHeapMb = (scenario: Scenario): number => getMedian(scenario.heapBytes) / BYTES_PER_MB
  const growth = (getHeapMb(tenfold) - getHeapMb(empty)) / (getHeapMb(usual) - getHeapMb(empty))
  printRow(
    'Heap after a search and GC, MB (ratio of the part above empty)',
    ...[empty, usual, tenfold].map((scenario) => getHeapMb(scenario).toFixed(1)),
    ...formatGoal(growth, MAX_HEAP_GROWTH)
  )
}

function printStepTable([, usual, tenfold]: Scenarios): void {
  printHeader('Input to result', 'Usual, CPU ms', 'Ten times, CPU ms', 'Ratio', 'Goal')
  for (const step of usual.timingsByStep.keys()) {
    if (step === LAUNCH_STEP || step === FIRST_SEARCH_STEP) continue
    const percentile = step === SCROLL_STEP ? 95 : 50
    const usualMs = getPercentile(listTimes(usual, step), percentile)
    const tenfoldMs = getPercentile(listTimes(tenfold, step), percentile)
    const label = step === SCROLL_STEP ? `${step}, p95` : step
    printRow(label, usualMs, tenfoldMs, ...formatGoal(tenfoldMs / usualMs, MAX_TIME_RATIO))
  }
}

function describeLongFrames(scenario: Scenario): string {
  const frameTimes = listTimes(scenario, SCROLL_STEP)
  return `${frameTimes.filter((timeMs) => timeMs > LONG_FRAME_MS).length} of ${frameTimes.length}`
}

export function printReport(scenarios: Scenarios): void {
  const [, usual, tenfold] = scenarios
  printLaunchTable(scenarios)
  printStepTable(scenarios)
  console.log(
    `\nFrames over ${LONG_FRAME_MS} ms while scrolling History: ${describeLongFrames(usual)} at the usual size, ${describeLongFrames(tenfold)} at ten times.\n`
  )
}
