export type SyncSummary = 'synced' | 'syncing' | 'pending' | 'refused' | 'notSynced'

interface SyncSummaryInput {
  pendingCount: number
  refusedCount: number
  isSyncing: boolean
  /** Whether the latest sync with this account ran to its end. */
  isUpToDate: boolean
}

/** A routine check for changes still counts as synced, so that the summary does not flicker. */
export function summarizeSync({
  pendingCount,
  refusedCount,
  isSyncing,
  isUpToDate
}: SyncSummaryInput): SyncSummary {
  if (pendingCount > 0) return 'pending'
  if (refusedCount > 0) return 'refused'
  if (isUpToDate) return 'synced'
  return isSyncing ? 'syncing' : 'notSynced'
}
