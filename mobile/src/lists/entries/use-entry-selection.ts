import { useCallback, useState } from 'react'
import { useBackButton } from '../../common/use-back-button'

export interface EntrySelection {
  /** Null while the list is not in selection mode. */
  selectedIds: ReadonlySet<string> | null
  /** Enters selection mode, with exactly `entryIds` selected. */
  selectEntries(entryIds: readonly string[]): void
  /** Stable between renders. */
  toggleEntry(entryId: string): void
  endSelection(): void
}

export function useEntrySelection(): EntrySelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)
  const toggleEntry = useCallback((entryId: string) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds)
      if (!ids.delete(entryId)) ids.add(entryId)
      return ids
    })
  }, [])
  const endSelection = useCallback(() => setSelectedIds(null), [])
  useBackButton(selectedIds !== null, endSelection)

  return {
    selectedIds,
    selectEntries: (entryIds) => setSelectedIds(new Set(entryIds)),
    toggleEntry,
    endSelection
  }
}
