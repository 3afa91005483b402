import type { Clock } from '../../app/services'
import { splitIntoWriteBatches } from '../write-batches'

/** Leaves part of a 60 Hz frame for rendering and touches. */
const SLICE_MS = 10

export type TransferStage = 'reading' | 'matching' | 'saving' | 'undoing'

export interface TransferProgress {
  stage: TransferStage
  /** From 0 to 1 within the stage. */
  fraction: number
}

/** Splits one long task into slices, and lets the event loop run between them. */
export interface Slicer {
  /** Waits for the event loop if the current slice has run for `SLICE_MS`. Rejects once aborted. */
  yieldIfDue(progress: TransferProgress): Promise<void>
  mapItems<Item, Result>(
    stage: TransferStage,
    items: readonly Item[],
    mapItem: (item: Item) => Result
  ): Promise<Result[]>
  /** Stops at the first write that fails. */
  writeInBatches<Item>(
    stage: TransferStage,
    items: readonly Item[],
    writeBatch: (batch: Item[]) => Promise<unknown>
  ): Promise<void>
}

interface SlicerOptions {
  /** Called between slices. */
  onProgress?(progress: TransferProgress): void
  signal?: AbortSignal
}

export function createSlicer(clock: Clock, { onProgress, signal }: SlicerOptions = {}): Slicer {
  let sliceStartTime = clock.getNow().getTime()

  function isYieldDue(): boolean {
    return clock.getNow().getTime() - sliceStartTime >= SLICE_MS
  }

  async function yieldIfDue(progress: TransferProgress): Promise<void> {
    if (!isYieldDue()) return
    onProgress?.(progress)
    await new Promise<void>((resolve) => clock.startTimer(0, resolve))
    if (signal?.aborted) throw new Error(`Aborted during stage "${progress.stage}"`)
    sliceStartTime = clock.getNow().getTime()
  }

  return {
    yieldIfDue,
    async mapItems(stage, items, mapItem) {
      const results = []
      for (const item of items) {
        if (isYieldDue()) await yieldIfDue({ stage, fraction: results.length / items.length })
        results.push(mapItem(item))
      }
      return results
    },
    async writeInBatches(stage, items, writeBatch) {
      const batches = splitIntoWriteBatches(items)
      for (const [index, batch] of batches.entries()) {
        await yieldIfDue({ stage, fraction: index / batches.length })
        await writeBatch(batch)
      }
    }
  }
}
