import { useNavigation } from '@react-navigation/native'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { MenuRow } from '../ui/MenuRow'

export function PremiumRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useDateFormatter()
  const { isPremium, premiumUntil, isPurchasePending, purchaseProblem } = useStore(
    useAppData().premium.state
  )

  function describeStatus(): string {
    if (premiumUntil)
      return t('premium.row.until', { date: formatDate(premiumUntil, 'dayMonthYear') })
    if (isPremium) return t('premium.row.active')
    if (isPurchasePending) return t('premium.row.pending')
    return t(purchaseProblem ? 'premium.row.problem' : 'premium.row.free')
  }

  return (
    <MenuRow
      icon={Sparkles}
      label={t('premium.row.label')}
      value={describeStatus()}
      onPress={() => navigation.navigate('Paywall')}
    />
  )
}
