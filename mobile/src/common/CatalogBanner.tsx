import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { Banner } from '../ui/Banner'

/** Explains an empty catalogue. Renders nothing once there are songs. */
export function CatalogBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { catalog } = useAppData()
  const { songsById, hasRefreshFailed, isRefreshing } = useStore(catalog.state)
  if (songsById.size > 0) return null
  if (isRefreshing || !hasRefreshFailed)
    return <Banner icon={CloudDownload} message={t('common.catalog.loading')} />
  return (
    <Banner
      icon={CloudOff}
      message={t('common.catalog.missing')}
      action={{ label: t('common.tryAgain'), onPress: catalog.refreshCatalog }}
    />
  )
}
