import { useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Mic from 'lucide-react-native/icons/mic'
import Piano from 'lucide-react-native/icons/piano'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'

/** The three ways to set a range. */
export function RangeSetupButtons({ onNavigate }: { onNavigate?(): void }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function openSetup(route: 'QuickSetup' | 'RecordRange' | 'ManualRange'): void {
    onNavigate?.()
    navigation.navigate(route)
  }

  return (
    <>
      <Button
        icon={ListChecks}
        label={t('range.setup.quick')}
        onPress={() => openSetup('QuickSetup')}
      />
      <Button
        variant="secondary"
        icon={Mic}
        label={t('range.setup.record')}
        onPress={() => openSetup('RecordRange')}
      />
      <Button
        variant="secondary"
        icon={Piano}
        label={t('range.setup.manual')}
        onPress={() => openSetup('ManualRange')}
      />
    </>
  )
}
