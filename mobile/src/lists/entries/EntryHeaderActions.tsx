import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import type { EntrySelection } from './use-entry-selection'

export function EntryHeaderActions({ selection }: { selection: EntrySelection }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSelecting = selection.selectedIds !== null
  return (
    <>
      <Button
        variant="link"
        label={t(isSelecting ? 'common.cancel' : 'lists.selection.start')}
        onPress={isSelecting ? selection.endSelection : () => selection.selectEntries([])}
      />
      {!isSelecting && (
        <IconButton
          icon={Plus}
          label={t('lists.entries.addSongs')}
          onPress={() => navigation.navigate('AddToMyList')}
        />
      )}
    </>
  )
}
