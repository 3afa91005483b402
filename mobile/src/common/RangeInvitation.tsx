import Piano from 'lucide-react-native/icons/piano'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useVocalRange } from '../data/hooks'
import { Banner } from '../ui/Banner'
import { useSheet } from '../ui/use-sheet'
import { RangeSetupSheet } from './RangeSetupSheet'

/** Shown until the singer has a range. */
export function RangeInvitation(): ReactElement | null {
  const { t } = useTranslation()
  const setupSheet = useSheet()
  if (useVocalRange() !== null) return null
  return (
    <>
      <Banner
        icon={Piano}
        message={t('log.rangeMissing')}
        action={{ label: t('log.setRange'), onPress: setupSheet.openSheet }}
      />
      {setupSheet.isOpen && <RangeSetupSheet onClose={setupSheet.closeSheet} />}
    </>
  )
}
