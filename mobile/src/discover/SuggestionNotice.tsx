import { useFocusEffect } from '@react-navigation/native'
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'
import { useCallback, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Card } from '../ui/Card'
import { ErrorText } from '../ui/ErrorText'
import { OfflineBanner } from './OfflineBanner'

/** Says why the last refresh failed, or that the batch on screen is an offline copy. */
export function SuggestionNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { suggestions: suggestionStore, popular, services } = useAppData()
  const { suggestions, failure } = useStore(suggestionStore.state)
  // Discover fetches the Popular 30 on focus, so being offline is known before any refresh.
  const isServerUnreachable = useStore(popular.state, (state) => state.hasRefreshFailed)

  useFocusEffect(
    useCallback(() => {
      const removeListener = services.device.addReconnectListener(suggestionStore.clearFailure)
      return () => {
        removeListener()
        suggestionStore.clearFailure()
      }
    }, [services, suggestionStore])
  )

  const isOffline = failure ? failure.cause === 'offline' : isServerUnreachable
  if (isOffline && suggestions[0]) return <OfflineBanner updatedAt={suggestions[0].createdAt} />
  if (!failure) return null

  const retryMinute = roundToNearestMinutes(failure.retryTime, { roundingMethod: 'ceil' })
  const time = formatDate(retryMinute, 'dayMonthTime')
  return (
    <Card>
      <ErrorText>{t(`discover.ai.failure.${failure.cause}`, { time })}</ErrorText>
    </Card>
  )
}
