import { summarizeSync, type SyncSummary } from '@keyhako/core'
import type { LucideIcon } from 'lucide-react-native'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudAlert from 'lucide-react-native/icons/cloud-exclamation-point'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudSync from 'lucide-react-native/icons/cloud-sync'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'

const SUMMARY_ICONS: Record<SyncSummary, LucideIcon> = {
  synced: CloudCheck,
  syncing: CloudSync,
  pending: CloudUpload,
  refused: CloudAlert,
  notSynced: CloudOff
}

interface DisplayedSyncSummary {
  summary: SyncSummary
  icon: LucideIcon
  label: string
  /** Null until the signed-in account has completed a sync on this phone. */
  lastSyncedAt: string | null
}

export function useSyncSummary(): DisplayedSyncSummary {
  const { t } = useTranslation()
  const { account, libraryStore } = useAppData()
  const accountId = useStore(account.state, (state) => state.signedInAccount?.id)
  const pendingCount = useStore(libraryStore.state, (state) => state.pendingCount)
  const refusedCount = useStore(libraryStore.state, (state) => state.refusedCount)
  const { isSyncing, progress, failure } = useStore(account.sync.state)
  const lastSyncedAt = useStore(account.sync.cursor.state, (cursor) =>
    cursor.accountId === accountId ? cursor.lastSyncedAt : null
  )

  const isUpToDate = lastSyncedAt !== null && failure === null && progress === null
  const summary = summarizeSync({ pendingCount, refusedCount, isSyncing, isUpToDate })
  const label = t(`account.summary.${summary}`, { pendingCount, refusedCount })
  return { summary, icon: SUMMARY_ICONS[summary], label, lastSyncedAt }
}
