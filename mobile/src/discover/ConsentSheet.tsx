import { MAX_SUGGESTION_PERFORMANCES } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePageOpener } from '../common/use-page-opener'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

interface ConsentSheetProps {
  onAgree(): unknown
  onClose(): void
}

export function ConsentSheet({ onAgree, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation()
  const openPage = usePageOpener()
  return (
    <Sheet title={t('discover.ai.consent.title')} onClose={onClose}>
      <Text>{t('discover.ai.consent.sent', { limit: MAX_SUGGESTION_PERFORMANCES })}</Text>
      <Text variant="strong">{t('discover.ai.consent.notSent')}</Text>
      <Text color="textSecondary">{t('discover.ai.consent.withdrawal')}</Text>
      <Button variant="link" label={t('profile.privacy')} onPress={() => openPage('privacy')} />
      <Button label={t('discover.ai.consent.agree')} onPress={onAgree} />
      <Button variant="secondary" label={t('discover.ai.consent.decline')} onPress={onClose} />
    </Sheet>
  )
}
