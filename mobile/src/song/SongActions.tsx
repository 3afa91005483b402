import { copyKey, type SongKey, type SongRef } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ListCheck from 'lucide-react-native/icons/list-check'
import ListPlus from 'lucide-react-native/icons/list-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { useListActions } from '../common/use-list-actions'
import { useLibrary } from '../data/hooks'
import { describeKeyBriefly } from '../i18n/key-text'
import { Button } from '../ui/Button'
import { Columns } from '../ui/Columns'

interface SongActionsProps {
  songRef: SongRef
  /** The key on screen, which every action uses. */
  songKey: SongKey | null
  isOverLogForm: boolean
}

export function SongActions({ songRef, songKey, isOverLogForm }: SongActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<ScreenProps<'SongDetail'>['navigation']>()
  const isInMyList = useLibrary((library) => library.findListEntry(songRef) !== undefined)
  const { addToMyList, addToSetlist } = useListActions()

  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          icon={isInMyList ? ListCheck : ListPlus}
          label={t('song.addToMyList')}
          accessibilityLabel={t('song.addToMyListLabel')}
          onPress={() => addToMyList(songRef, songKey)}
        />
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('song.addToSetlist')}
          accessibilityLabel={t('song.addToSetlistLabel')}
          onPress={() => addToSetlist([{ songRef, key: songKey }])}
        />
      </Columns>
      {!isOverLogForm && (
        <Button
          label={t('song.logSong')}
          onPress={() => navigation.navigate('LogForm', { songRef, key: songKey })}
        />
      )}
      {isOverLogForm && songKey && (
        <Button
          label={t('song.useKey', { key: describeKeyBriefly(t, songKey) })}
          onPress={() =>
            navigation.popTo('LogForm', { songRef, key: copyKey(songKey) }, { merge: true })
          }
        />
      )}
    </>
  )
}
