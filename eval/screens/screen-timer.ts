import { EventEmitter, once } from 'node:events'
import { join } from 'node:path'
import { buildSync } from 'esbuild'
import type { CDPSession, Locator, Page } from 'playwright-core'

export const CPU_SLOWDOWN = 4

const RESULT_TIMEOUT_MS = 60_000
const SCROLL_FRAME_COUNT = 60
/** 2,400 points a second at 60 Hz: a fast flick. */
const SCROLL_PIXELS_PER_FRAME = 40

const PROBE_SCRIPT = buildSync({
  entryPoints: [join(import.meta.dirname, 'page-probe.ts')],
  bundle: true,
  write: false
}).outputFiles[0]!.text

export interface Timing {
  /** CPU time of the page's main thread, which other load on the machine barely changes. */
  cpuMs: number
  elapsedMs: number
}

/** Times a page from the inside. Its CPU is slowed only while something is being timed. */
export class ScreenTimer {
  private readonly marksByTitle = new Map<string, Timing[]>()
  private readonly markEvents = new EventEmitter()

  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
    private readonly recordTiming: (name: string, timing: Timing) => void
  ) {
    session.on('Performance.metrics', ({ title, metrics }) => {
      const getMs = (name: string): number =>
        1000 * metrics.find((metric) => metric.name === name)!.value
      const mark = { cpuMs: getMs('TaskDuration'), elapsedMs: getMs('Timestamp') }
      this.marksByTitle.set(title, [...this.listMarks(title), mark])
      this.markEvents.emit(title)
    })
  }

  static async attachToPage(
    page: Page,
    recordTiming: (name: string, timing: Timing) => void
  ): Promise<ScreenTimer> {
    const session = await page.context().newCDPSession(page)
    await session.send('Performance.enable', { timeDomain: 'threadTicks' })
    return new ScreenTimer(page, session, recordTiming)
  }

  async timeLaunch(name: string, url: string, resultSelector: string): Promise<void> {
    await this.page.addInitScript(
      `${PROBE_SCRIPT} console.timeStamp('launch'); pageProbe.watchResult(${JSON.stringify(resultSelector)})`
    )
    await this.timeResult(name, 'launch', () => this.page.goto(url))
  }

  /** Types `key` into the search field at once, and counts the time since the launch. */
  async timeFirstSearch(name: string, key: string, resultSelector: string): Promise<void> {
    await this.timeResult(name, 'launch', async () => {
      await this.watchResult(resultSelector)
      await this.page.evaluate(() =>
        document.querySelector<HTMLElement>('[role="searchbox"]')!.focus()
      )
      await this.page.keyboard.press(key)
    })
  }

  async timeTap(name: string, target: Locator, resultSelector: string): Promise<void> {
    await target.hover()
    await this.waitUntilIdle()
    await this.watchResult(resultSelector)
    await this.timeResult(name, 'input', () =>
      Promise.all([this.page.mouse.down(), this.page.mouse.up()])
    )
  }

  /** Times each keystroke of `text` in the search field. */
  async timeTyping(name: string, text: string, resultSelector: string): Promise<void> {
    await this.page.getByRole('searchbox').click()
    for (const key of text) {
      await this.waitUntilIdle()
      await this.watchResult(resultSelector)
      await this.timeResult(name, 'input', () => this.page.keyboard.press(key))
    }
  }

  /** Times each frame while the list that holds `rowSelector` scrolls. */
  async timeScrolling(name: string, rowSelector: string): Promise<void> {
    await this.waitUntilIdle()
    this.marksByTitle.delete('frame')
    await this.runSlowed(() =>
      this.page.evaluate((options) => pageProbe.scrollList(...options), [
        rowSelector,
        SCROLL_FRAME_COUNT,
        SCROLL_PIXELS_PER_FRAME
      ] as const)
    )
    const marks = this.listMarks('frame')
    marks.slice(1).forEach((mark, index) => this.recordInterval(name, marks[index]!, mark))
  }

  /** Includes array buffers and external strings, which V8 keeps outside its heap. */
  async measureHeapBytes(): Promise<number> {
    await this.session.send('HeapProfiler.collectGarbage')
    const { usedSize, backingStorageSize } = await this.session.send('Runtime.getHeapUsage')
    return usedSize + backingStorageSize
  }

  private async timeResult(
    name: string,
    startTitle: 'launch' | 'input',
    sendInput: () => Promise<unknown>
  ): Promise<void> {
    const signal = AbortSignal.timeout(RESULT_TIMEOUT_MS)
    await this.runSlowed(() =>
      Promise.all([once(this.markEvents, 'result', { signal }), sendInput()])
    ).catch((cause: unknown) => {
      throw new Error(`The step "${name}" showed no result`, { cause })
    })
    this.recordInterval(name, this.listMarks(startTitle).at(-1)!, this.listMarks('result').at(-1)!)
  }

  private async runSlowed(task: () => Promise<unknown>): Promise<void> {
    await this.session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN })
    await task()
    await this.session.send('Emulation.setCPUThrottlingRate', { rate: 1 })
  }

  private watchResult(selector: string): Promise<void> {
    return this.page.evaluate((resultSelector) => pageProbe.watchResult(resultSelector), selector)
  }

  private async waitUntilIdle(): Promise<void> {
    await this.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)))
  }

  private listMarks(title: string): Timing[] {
    return this.marksByTitle.get(title) ?? []
  }

  private recordInterval(name: string, start: Timing, end: Timing): void {
    this.recordTiming(name, {
      cpuMs: end.cpuMs - start.cpuMs,
      elapsedMs: end.elapsedMs - start.elapsedMs
    })
  }
}
