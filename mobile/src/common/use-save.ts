import type { RowChange, WritePlan } from '@keyhako/core'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import { showToast, type ToastContent } from '../ui/toast/toast'

export interface SaveActions {
  /**
   * Saves a plan's rows. After the write, `message` is shown in a toast with Undo. On failure an
   * error toast is shown and the result is null.
   */
  saveRows(
    plan: WritePlan,
    message?: string | ((rowCount: number) => string)
  ): Promise<RowChange[] | null>
  /** Runs any other write to storage. On failure an error toast is shown and the result is null. */
  runWrite<Result>(write: () => Promise<Result>): Promise<Result | null>
  showUndoToast(message: string, undoWrite: () => Promise<unknown>): void
}

/** The result is stable between renders. */
export function useSave(): SaveActions {
  const { t } = useTranslation()
  const { libraryStore, diagnostics } = useAppData()

  return useMemo(() => {
    async function runWrite<Result>(
      write: () => Promise<Result>,
      action?: ToastContent['action']
    ): Promise<Result | null> {
      try {
        return await write()
      } catch (error) {
        diagnostics.logError('storage.write', error)
        showToast({ tone: 'error', message: t('common.saveFailed'), action })
        return null
      }
    }

    const showUndoToast: SaveActions['showUndoToast'] = (message, undoWrite) => {
      // Only this closure holds the deleted text, so a failed undo must offer itself again.
      const runUndo = (): void =>
        void runWrite(undoWrite, { label: t('common.tryAgain'), onPress: runUndo })
      showToast({ message, action: { label: t('common.undo'), onPress: runUndo } })
    }

    async function undoChanges(changes: RowChange[]): Promise<void> {
      const revertedChanges = await libraryStore.undoChanges(changes)
      if (revertedChanges.length < changes.length)
        showToast({ tone: 'info', message: t('common.undoSkipped') })
    }

    const saveRows: SaveActions['saveRows'] = async (plan, message) => {
      const changes = await runWrite(() => libraryStore.saveRows(plan))
      if (changes?.length && message) {
        const text = typeof message === 'string' ? message : message(changes.length)
        showUndoToast(text, () => undoChanges(changes))
      }
      return changes
    }

    return { saveRows, runWrite, showUndoToast }
  }, [t, libraryStore, diagnostics])
}
