import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { DeletionOutcome } from '../data/account/deletion'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { ErrorText } from '../ui/ErrorText'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'

interface DeleteDataSheetProps {
  initialScope: 'account' | 'phone'
  onClose(): void
}

type DeletionError = Exclude<DeletionOutcome, 'deleted'> | 'storage'

export function DeleteDataSheet({ initialScope, onClose }: DeleteDataSheetProps): ReactElement {
  const { t } = useTranslation()
  const { account, diagnostics } = useAppData()
  // The session can end while the sheet is open, which must not change what the button does.
  const [scope] = useState(initialScope)
  const [deletionError, setDeletionError] = useState<DeletionError | null>(null)

  async function runDeletion(): Promise<DeletionOutcome | 'storage'> {
    try {
      if (scope === 'account') return await account.deleteAccount()
      await account.erasePhoneData()
      return 'deleted'
    } catch (error) {
      diagnostics.logError('storage.erase', error)
      return 'storage'
    }
  }

  async function confirmDeletion(): Promise<void> {
    setDeletionError(null)
    const outcome = await runDeletion()
    if (outcome === 'deleted') {
      onClose()
      showToast({ message: t(`account.deletion.${scope}.done`) })
    } else {
      setDeletionError(outcome)
    }
  }

  return (
    <Sheet title={t(`account.deletion.${scope}.title`)} onClose={onClose}>
      <Text color="textSecondary">{t(`account.deletion.${scope}.message`)}</Text>
      <Text color="textSecondary">{t('account.deletion.subscriptionNotice')}</Text>
      {deletionError && <ErrorText>{t(`account.deletion.errors.${deletionError}`)}</ErrorText>}
      <Button
        variant="danger"
        label={t(`account.deletion.${scope}.confirm`)}
        onPress={confirmDeletion}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
