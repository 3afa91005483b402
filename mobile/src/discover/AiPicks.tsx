import { FREE_LIMITS } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { LoadingState } from '../ui/LoadingState'
import { ScrollContent } from '../ui/ScrollContent'
import { ConsentSheet } from './ConsentSheet'
import { ListControls } from './ListControls'
import { RefreshBar } from './RefreshBar'
import { SuggestionCard } from './SuggestionCard'
import { SuggestionNotice } from './SuggestionNotice'
import { useSuggestionActions } from './use-suggestion-actions'

export function AiPicks(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { account, suggestions: suggestionStore } = useAppData()
  const signedInAccount = useStore(account.state, (state) => state.signedInAccount)
  const { suggestions, hasConsent, isRefreshing } = useStore(suggestionStore.state)
  const { refreshSuggestions, giveConsent, withdrawConsent, consentSheet } = useSuggestionActions()

  if (!signedInAccount) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Sparkles}
          title={t('discover.ai.emptyTitle')}
          message={t('discover.ai.guestMessage', { limit: FREE_LIMITS.aiRefreshesPerDay })}
        >
          <Button label={t('discover.ai.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </ScrollContent>
    )
  }

  return (
    <>
      <ListControls>
        <RefreshBar
          account={signedInAccount}
          disabled={isRefreshing}
          onRefresh={refreshSuggestions}
        />
        <SuggestionNotice />
      </ListControls>
      {isRefreshing ? (
        <LoadingState message={t('discover.ai.loading')} />
      ) : (
        <ScrollContent>
          {suggestions.map((suggestion) => (
            <SuggestionCard key={suggestion.id} suggestion={suggestion} />
          ))}
          {suggestions.length === 0 && (
            <EmptyState
              icon={Sparkles}
              title={t('discover.ai.emptyTitle')}
              message={t('discover.ai.emptyMessage')}
            >
              <Button label={t('discover.ai.getPicks')} onPress={refreshSuggestions} />
            </EmptyState>
          )}
          {hasConsent && (
            <Button
              variant="quiet"
              label={t('discover.ai.consent.withdraw')}
              onPress={withdrawConsent}
              style={styles.withdrawButton}
            />
          )}
        </ScrollContent>
      )}
      {consentSheet.isOpen && (
        <ConsentSheet onAgree={giveConsent} onClose={consentSheet.closeSheet} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  withdrawButton: { alignSelf: 'center' }
})
