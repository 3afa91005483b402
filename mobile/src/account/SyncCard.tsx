import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useSyncSummary } from '../common/use-sync-summary'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Card } from '../ui/Card'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { colors, radii, spacing } from '../ui/tokens'

export function SyncCard(): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { account, libraryStore } = useAppData()
  const { isSyncing, progress, failure } = useStore(account.sync.state)
  const pendingCount = useStore(libraryStore.state, (state) => state.pendingCount)
  const { summary, icon: Icon, label, lastSyncedAt } = useSyncSummary()

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.iconTile}>
          <Icon size={26} color={summary === 'synced' ? colors.success : colors.accent} />
        </View>
        <View style={styles.headline}>
          <Text variant="heading" aria-live="polite">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {lastSyncedAt === null
              ? t('account.sync.never')
              : t('account.sync.lastSynced', { time: formatDate(lastSyncedAt, 'dayMonthTime') })}
          </Text>
        </View>
        {isSyncing && (
          <ActivityIndicator aria-label={t('account.summary.syncing')} color={colors.accent} />
        )}
      </View>
      {progress?.direction === 'push' && (
        <ProgressBar
          label={t('account.sync.uploadProgress')}
          fraction={progress.rowCount / (progress.rowCount + pendingCount)}
        />
      )}
      <Text variant="caption" color={failure ? 'text' : 'textSecondary'}>
        {progress
          ? t(`account.sync.progress.${progress.direction}`, { rowCount: progress.rowCount })
          : t(failure ? `account.sync.failures.${failure}` : 'account.sync.explanation')}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.control },
  headline: { flex: 1 }
})
