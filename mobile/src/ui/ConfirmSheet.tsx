import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface ConfirmSheetProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm(): unknown
  onClose(): void
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
