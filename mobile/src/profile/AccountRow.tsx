import { useNavigation } from '@react-navigation/native'
import CloudAlert from 'lucide-react-native/icons/cloud-exclamation-point'
import LogIn from 'lucide-react-native/icons/log-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useSyncSummary } from '../common/use-sync-summary'
import { useAppData } from '../data/hooks'
import { MenuRow } from '../ui/MenuRow'

export function AccountRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { status, ownerAddress } = useStore(useAppData().account.state)
  const { icon, label } = useSyncSummary()

  if (status === 'signedIn' || status === 'deletionRequested') {
    return (
      <MenuRow
        icon={icon}
        label={ownerAddress!}
        value={label}
        onPress={() => navigation.navigate('Account')}
      />
    )
  }
  return (
    <MenuRow
      icon={status === 'sessionLost' ? CloudAlert : LogIn}
      label={t('account.signIn.title')}
      value={t(`account.guestStatus.${status}`)}
      onPress={() => navigation.navigate('SignIn')}
    />
  )
}
