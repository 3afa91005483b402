import {
  getImportWriteTime,
  omitSavedDrafts,
  planUndo,
  type RowChange,
  type WritePlan
} from '@keyhako/core'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { BaseStores } from '../base-stores'
import { createSerialQueue } from '../storage/serial-queue'
import { planImport, type ImportRequest } from './plan-import'
import { createSlicer, type TransferProgress, type TransferStage, type Slicer } from './slicer'
import { openSongLinker } from './song-linker'

export interface LastImport {
  status: 'saved' | 'saveFailed' | 'undone' | 'undoFailed'
  request: ImportRequest
  /** What has been written, in order. */
  changes: readonly RowChange[]
}

interface ImportState {
  /** Set while an import is being saved or undone. */
  progress: TransferProgress | null
  /** Kept until the next import, or until the app closes. */
  lastImport: LastImport | null
}

/** No method rejects: a failed write is recorded in `lastImport`. */
export interface ImportStore {
  state: StoreApi<ImportState>
  saveImport(request: ImportRequest): Promise<void>
  /** Saves the rest of a failed import. */
  resumeImport(lastImport: LastImport): Promise<void>
  /** Removes the imported rows, except those edited since. It can be repeated after a failure. */
  undoImport(lastImport: LastImport): Promise<void>
}

export async function openImportStore(stores: BaseStores): Promise<ImportStore> {
  const { services, libraryStore, catalog, diagnostics } = stores
  const songLinker = await openSongLinker(stores)
  const state = createStore<ImportState>(() => ({ progress: null, lastImport: null }))
  const enqueueTask = createSerialQueue()
  let abortController = new AbortController()

  // The library is replaced when the phone's data is erased, and no import may write into the new one.
  libraryStore.state.subscribe(({ library }, previousState) => {
    if (library === previousState.library) return
    abortController.abort()
    abortController = new AbortController()
    state.setState({ lastImport: null })
  })
  catalog.state.subscribe(linkSongs)

  function linkSongs(): void {
    enqueueTask(songLinker.linkSongsIfDue).catch((error) =>
      diagnostics.logError('import.link', error)
    )
  }

  async function runTask(
    firstStage: TransferStage,
    task: (slicer: Slicer, signal: AbortSignal) => Promise<void>,
    getResult: (hasFailed: boolean) => LastImport
  ): Promise<void> {
    const { signal } = abortController
    const onProgress = (progress: TransferProgress): void => state.setState({ progress })
    onProgress({ stage: firstStage, fraction: 0 })
    let hasFailed = false
    try {
      await enqueueTask(() => task(createSlicer(services.clock, { onProgress, signal }), signal))
    } catch (error) {
      diagnostics.logError('import.write', error)
      hasFailed = true
    }
    state.setState({ progress: null, lastImport: signal.aborted ? null : getResult(hasFailed) })
  }

  function saveBatch(plan: WritePlan): Promise<RowChange[]> {
    return libraryStore.saveRows(plan, getImportWriteTime(services.clock.getNow()))
  }

  async function saveRows(
    request: ImportRequest,
    earlierChanges: readonly RowChange[]
  ): Promise<void> {
    const changes = [...earlierChanges]
    await runTask(
      'matching',
      async (slicer, signal) => {
        await songLinker.scheduleLinking()
        // The preview's plan may be stale, because a sync can add rows at any time.
        const { drafts } = await planImport(stores, request, slicer)
        await slicer.writeInBatches('saving', drafts, async (batch) => {
          const batchChanges = await saveBatch(({ library }) =>
            signal.aborted ? [] : omitSavedDrafts(library, batch)
          )
          changes.push(...batchChanges)
        })
      },
      (hasFailed) => ({ status: hasFailed ? 'saveFailed' : 'saved', request, changes })
    )
  }

  function undoImport(lastImport: LastImport): Promise<void> {
    // In reverse, a song or tag is deleted after the rows that reference it.
    const changes = [...lastImport.changes].reverse()
    return runTask(
      'undoing',
      (slicer) =>
        slicer.writeInBatches('undoing', changes, (batch) =>
          saveBatch((context) => planUndo(context, batch))
        ),
      (hasFailed) => ({ ...lastImport, status: hasFailed ? 'undoFailed' : 'undone' })
    )
  }

  return {
    state,
    saveImport: (request) => saveRows(request, []),
    resumeImport: ({ request, changes }) => saveRows(request, changes),
    undoImport
  }
}
