import type { TransferStage, Slicer } from './slicer'

/** Validating and serializing this many rows takes about one slice. */
const ROWS_PER_WRITE = 100

/** Stops at the first write that fails. */
export async function writeInBatches<Item>(
  slicer: Slicer,
  stage: TransferStage,
  items: readonly Item[],
  writeBatch: (batch: Item[]) => Promise<unknown>
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ROWS_PER_WRITE) {
    await slicer.yieldIfDue({ stage, fraction: startIndex / items.length })
    await writeBatch(items.slice(startIndex, startIndex + ROWS_PER_WRITE))
  }
}
