import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import { PERSONAL_PREFIX } from '../data/storage/local-storage'
import { Banner } from '../ui/Banner'

/** Tells the singer, until they dismiss it, that some of their stored values were unreadable. */
export function QuarantineBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { storage, preferences } = useAppData()
  const { runWrite } = useSave()
  const dismissedCount = useStore(preferences.state, (state) => state.dismissedQuarantineCount)
  const count = storage.countQuarantined(PERSONAL_PREFIX)
  if (count <= dismissedCount) return null

  const dismissBanner = (): Promise<unknown> =>
    runWrite(() => preferences.updateValue({ dismissedQuarantineCount: count }))
  return (
    <Banner
      icon={TriangleAlert}
      message={t('profile.diagnostics.quarantined', { count: count - dismissedCount })}
      action={{ label: t('common.close'), onPress: dismissBanner }}
    />
  )
}
