import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSave } from '../common/use-save'
import { useAppData } from '../data/hooks'
import { useLanguage } from '../i18n/use-language'
import { showToast } from '../ui/toast/toast'
import { useSheet, type SheetState } from '../ui/use-sheet'

interface SuggestionActions {
  /** Refreshes, or leads the singer to what a refresh requires. */
  refreshSuggestions(): Promise<void>
  /** Records the consent, then refreshes. */
  giveConsent(): Promise<void>
  withdrawConsent(): Promise<void>
  consentSheet: SheetState
}

export function useSuggestionActions(): SuggestionActions {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const { suggestions } = useAppData()
  const { runWrite } = useSave()
  const consentSheet = useSheet()

  async function refreshSuggestions(): Promise<void> {
    const requirement = await runWrite(() => suggestions.refreshSuggestions(language))
    if (!navigation.isFocused()) return
    if (requirement === 'signIn') navigation.navigate('SignIn')
    if (requirement === 'consent') consentSheet.openSheet()
    if (requirement === 'premium')
      navigation.navigate('Paywall', { reachedLimit: 'aiRefreshesPerDay' })
  }

  async function saveConsent(hasConsent: boolean): Promise<boolean> {
    return (await runWrite(() => suggestions.setConsent(hasConsent))) !== null
  }

  return {
    refreshSuggestions,
    async giveConsent() {
      consentSheet.closeSheet()
      if (await saveConsent(true)) await refreshSuggestions()
    },
    async withdrawConsent() {
      if (await saveConsent(false)) showToast({ message: t('discover.ai.consent.withdrawn') })
    },
    consentSheet
  }
}
