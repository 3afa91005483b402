import CircleCheck from 'lucide-react-native/icons/circle-check'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'
import { spacing } from '../ui/tokens'

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { diagnostics, services } = useAppData()
  const { entries } = useStore(diagnostics.state)

  async function shareLog(): Promise<void> {
    const lines = entries.map(
      ({ time, level, event, detail }) => `${time} ${level} ${event} ${detail}`
    )
    await services.files
      .shareText(lines.join('\n'))
      .catch(() => showToast({ tone: 'error', message: t('profile.diagnostics.shareFailed') }))
  }

  return (
    <Screen
      header={<StackHeader title={t('profile.diagnostics.title')} />}
      footer={
        entries.length > 0 && (
          <Button
            variant="secondary"
            icon={Share2}
            label={t('profile.diagnostics.share')}
            onPress={shareLog}
          />
        )
      }
    >
      <List
        data={entries}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.explanation}>
            {t('profile.diagnostics.explanation')}
          </Text>
        }
        renderItem={({ item: entry }) => (
          <Card style={styles.entry}>
            <Text variant="label" color={entry.level === 'error' ? 'danger' : 'text'}>
              {`${formatDate(entry.time, 'dayMonthTime')} · ${entry.event}`}
            </Text>
            <Text selectable variant="caption" color="textSecondary">
              {entry.detail}
            </Text>
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState icon={CircleCheck} title={t('profile.diagnostics.emptyTitle')} />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: spacing.md },
  entry: { gap: 2 }
})
