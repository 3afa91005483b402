import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Banner } from '../ui/Banner'

export function OfflineBanner({ updatedAt }: { updatedAt: string }): ReactElement {
  const { t } = useTranslation()
  const date = useDateFormatter().formatDate(updatedAt, 'dayMonthYear')
  return <Banner icon={CloudOff} message={t('discover.offline', { date })} />
}
