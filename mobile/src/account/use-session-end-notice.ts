import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { showToast } from '../ui/toast/toast'

/** Tells the singer that the server ended their session, and again at each launch until they act. */
export function useSessionEndNotice(): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const status = useStore(useAppData().account.state, (state) => state.status)

  const showNotice = useEffectEvent(() => {
    if (status === 'sessionLost') {
      showToast({
        tone: 'info',
        message: t('account.notices.sessionLost'),
        action: { label: t('account.signIn.title'), onPress: () => navigation.navigate('SignIn') }
      })
    } else if (status === 'accountDeleted') {
      showToast({ tone: 'info', message: t('account.notices.accountDeleted') })
    }
  })
  useEffect(() => showNotice(), [status])
}
