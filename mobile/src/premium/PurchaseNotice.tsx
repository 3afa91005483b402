import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { Banner } from '../ui/Banner'

/** Explains a purchase that grants no premium, if there is one. */
export function PurchaseNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { isPurchasePending, purchaseProblem } = useStore(useAppData().premium.state)
  if (isPurchasePending) return <Banner icon={Hourglass} message={t('premium.pending')} />
  return purchaseProblem && <Banner icon={Info} message={t(`premium.problem.${purchaseProblem}`)} />
}
