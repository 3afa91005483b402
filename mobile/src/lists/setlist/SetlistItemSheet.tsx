import {
  createPlannedKeyFields,
  planEditSetlistItem,
  type SetlistItem,
  type SongKey
} from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyInput } from '../../common/KeyInput'
import { useSave } from '../../common/use-save'
import { useSongName } from '../../common/use-song-name'
import { Button } from '../../ui/Button'
import { Columns } from '../../ui/Columns'
import { Sheet } from '../../ui/Sheet'
import { useSessionKey } from '../use-session-key'

interface SetlistItemSheetProps {
  item: SetlistItem
  onRemove(itemId: string): void
  onClose(): void
}

/** Each change of key is saved at once, and leaves the key in My List alone. */
export function SetlistItemSheet({ item, onRemove, onClose }: SetlistItemSheetProps): ReactElement {
  const { id, songRef } = item
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { saveRows } = useSave()
  const { title } = useSongName(songRef)
  const key = useSessionKey(songRef, item)

  function saveKey(newKey: SongKey): void {
    void saveRows((context) => planEditSetlistItem(context, id, createPlannedKeyFields(newKey)))
  }

  function removeItem(): void {
    onClose()
    onRemove(id)
  }

  function openLogForm(): void {
    onClose()
    navigation.navigate('LogForm', { songRef, key })
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <KeyInput
        label={t('lists.setlist.todaysKey')}
        songRef={songRef}
        songKey={key}
        onChange={saveKey}
      />
      <Button variant="secondary" label={t('lists.logSong')} onPress={openLogForm} />
      <Columns>
        <Button variant="danger" label={t('lists.setlist.remove')} onPress={removeItem} />
        <Button label={t('common.done')} onPress={onClose} />
      </Columns>
    </Sheet>
  )
}
