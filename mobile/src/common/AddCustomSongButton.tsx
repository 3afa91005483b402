import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { StackParams } from '../app/routes'
import { Button } from '../ui/Button'

/** The footer of a song search. Its props are the form's route parameters. */
export function AddCustomSongButton({
  title,
  destination
}: StackParams['AddCustomSong']): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      variant="secondary"
      icon={Plus}
      label={t('common.search.addCustomSong')}
      onPress={() => navigation.navigate('AddCustomSong', { title, destination })}
    />
  )
}
