import type { ImportChoices, ImportOverrides, ImportPlan, ImportSource } from '@keyhako/core'
import { useEffect, useRef, useState } from 'react'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { planImport } from '../data/transfer/plan-import'
import { readImport, type ImportReading } from '../data/transfer/read-import'
import { createSlicer, type TransferProgress } from '../data/transfer/slicer'

export interface Preview {
  reading: ImportReading
  plan: ImportPlan
}

interface PreviewState {
  /** The previous preview stays while `progress` is set. */
  preview: Preview | null
  progress: TransferProgress | null
  hasFailed: boolean
}

const INITIAL_PROGRESS: TransferProgress = { stage: 'reading', fraction: 0 }

/** Reads and matches `source`, which must not change. A newer run aborts the one before it. */
export function useImportPreview(
  source: ImportSource,
  overrides: ImportOverrides,
  choices: ImportChoices
): PreviewState {
  const appData = useAppData()
  const songsById = useStore(appData.catalog.state, (state) => state.songsById)
  const [preview, setPreview] = useState<Preview | null>(null)
  const [progress, setProgress] = useState<TransferProgress | null>(INITIAL_PROGRESS)
  const [hasFailed, setHasFailed] = useState(false)
  // Reading is the slow stage, and only `overrides` changes its result.
  const readingsRef = useRef(new WeakMap<ImportOverrides, ImportReading>())

  useEffect(() => {
    const { clock, device } = appData.services
    const abortController = new AbortController()
    const { signal } = abortController

    async function updatePreview(): Promise<void> {
      const slicer = createSlicer(clock, { onProgress: setProgress, signal })
      const reading =
        readingsRef.current.get(overrides) ??
        (await readImport(source, overrides, device.getTimeZone(), slicer))
      readingsRef.current.set(overrides, reading)
      const plan = await planImport(appData, { contents: reading, choices }, slicer)
      if (signal.aborted) return
      setPreview({ reading, plan })
      setProgress(null)
    }

    updatePreview().catch((error) => {
      if (signal.aborted) return
      appData.diagnostics.logError('import.preview', error)
      setHasFailed(true)
    })
    return () => abortController.abort()
  }, [appData, songsById, source, overrides, choices])

  return { preview, progress, hasFailed }
}
