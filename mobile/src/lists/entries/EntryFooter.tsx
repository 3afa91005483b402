import { useNavigation } from '@react-navigation/native'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../ui/Button'
import { Columns } from '../../ui/Columns'

export function EntryFooter({ onStartSelection }: { onStartSelection(): void }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Columns>
      <Button
        variant="secondary"
        icon={ListChecks}
        label={t('lists.selection.start')}
        onPress={onStartSelection}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('lists.entries.addSongs')}
        onPress={() => navigation.navigate('AddToMyList')}
      />
    </Columns>
  )
}
