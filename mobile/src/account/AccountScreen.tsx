import type { RowRecord } from '@keyhako/core'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
import type { ScreenProps } from '../app/routes'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { List } from '../ui/List'
import { Screen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { RefusedRowCard } from './RefusedRowCard'
import { SessionCard } from './SessionCard'
import { SyncCard } from './SyncCard'

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation()
  const { account, libraryStore } = useAppData()
  const { runWrite } = useSave()
  const isSignedIn = useStore(account.state, (state) => state.signedInAccount !== null)
  const refusedRecords = useStore(
    libraryStore.state,
    useShallow(() =>
      libraryStore.listUnsyncedRecords().filter((record) => record.syncStatus === 'refused')
    )
  )

  useEffect(() => {
    if (!isSignedIn) navigation.goBack()
  }, [isSignedIn, navigation])

  async function syncNow(): Promise<void> {
    await runWrite(account.sync.retryRefusedRows)
    await account.sync.syncNow()
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <SyncCard />
      <SessionCard />
      {refusedRecords.length > 0 && (
        <Section label={t('account.refused.title')}>
          <Text variant="caption" color="textSecondary">
            {t('account.refused.explanation')}
          </Text>
        </Section>
      )}
    </View>
  )

  return (
    <Screen
      header={<StackHeader title={t('profile.account')} />}
      footer={<Button icon={RefreshCw} label={t('account.sync.now')} onPress={syncNow} />}
    >
      <List
        data={refusedRecords}
        keyExtractor={({ row }) => row.id}
        renderItem={renderRefusedRow}
        ListHeaderComponent={listHeader}
      />
    </Screen>
  )
}

function renderRefusedRow({ item }: { item: RowRecord }): ReactElement {
  return <RefusedRowCard record={item} />
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md }
})
