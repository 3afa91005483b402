import { PAGE_PATHS } from '@keyhako/core'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useAppData } from '../data/hooks'
import { useLanguage } from '../i18n/use-language'
import { showToast } from '../ui/toast/toast'

/** Returns a function that opens one of the server's pages in the browser. */
export function usePageOpener(): (page: keyof typeof PAGE_PATHS) => void {
  const { t } = useTranslation()
  const { apiBaseUrl } = useAppData().services
  const language = useLanguage()
  return (page) => {
    Linking.openURL(`${apiBaseUrl}${PAGE_PATHS[page]}?lang=${language}`).catch(() =>
      showToast({ tone: 'error', message: t('profile.linkFailed') })
    )
  }
}
