import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'
import { useSheet } from '../ui/use-sheet'

/** The signed-in address, and Sign out. */
export function SessionCard(): ReactElement {
  const { t } = useTranslation()
  const { account, libraryStore } = useAppData()
  const ownerAddress = useStore(account.state, (state) => state.ownerAddress)
  const unsyncedCount = useStore(
    libraryStore.state,
    (state) => state.pendingCount + state.refusedCount
  )
  const { isOpen, openSheet, closeSheet } = useSheet()

  async function signOut(): Promise<void> {
    closeSheet()
    await account.signOut()
    showToast({ message: t('account.signOut.done') })
  }

  return (
    <Section label={t('account.signedInAs')}>
      <Card>
        <Text variant="strong">{ownerAddress}</Text>
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('account.signOut.label')}
          onPress={unsyncedCount > 0 ? openSheet : signOut}
        />
      </Card>
      {isOpen && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t('account.signOut.warning', { count: unsyncedCount })}
          confirmLabel={t('account.signOut.confirm')}
          onConfirm={signOut}
          onClose={closeSheet}
        />
      )}
    </Section>
  )
}
