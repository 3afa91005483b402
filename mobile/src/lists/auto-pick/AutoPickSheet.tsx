import { findSessionItem, type SongRef } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Plus from 'lucide-react-native/icons/plus'
import Shuffle from 'lucide-react-native/icons/shuffle'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useListActions } from '../../common/use-list-actions'
import { useSave } from '../../common/use-save'
import { useSongOpener } from '../../common/use-song-opener'
import { useAppData, useLibrary, usePlanLimits } from '../../data/hooks'
import { Button } from '../../ui/Button'
import { Columns } from '../../ui/Columns'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { useSessionKey } from '../use-session-key'
import { PickedSong } from './PickedSong'
import { PickReasonText } from './PickReasonText'
import { usePickCount } from './use-pick-count'

interface AutoPickSheetProps {
  songRef: SongRef
  sessionDate: string
  onDrawAnother(): Promise<void>
  onClose(): void
}

export function AutoPickSheet({
  songRef,
  sessionDate,
  onDrawAnother,
  onClose
}: AutoPickSheetProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { autoPick } = useAppData()
  const { runWrite } = useSave()
  const { addToSetlist } = useListActions()
  const setlistItem = useLibrary((library) => findSessionItem(library, sessionDate, songRef))
  const key = useSessionKey(songRef, setlistItem)
  const openSong = useSongOpener(songRef, key)
  const limit = usePlanLimits().autoPicksPerSession
  const remaining = Math.max(0, limit - usePickCount(sessionDate))

  function openLogForm(): void {
    onClose()
    navigation.navigate('LogForm', { songRef, key })
  }

  async function addPickToSetlist(): Promise<void> {
    if (!(await addToSetlist([{ songRef, key }]))) return
    onClose()
    await runWrite(autoPick.acceptPick)
  }

  return (
    <Sheet title={t('lists.pick.title')} onClose={onClose}>
      <PickedSong songRef={songRef} songKey={key} onPress={openSong} />
      <PickReasonText songRef={songRef} />
      <Button icon={MicVocal} label={t('lists.pick.sing')} onPress={openLogForm} />
      <Columns>
        <Button
          variant="secondary"
          icon={Shuffle}
          label={t('lists.pick.another')}
          onPress={onDrawAnother}
        />
        <Button
          variant="secondary"
          icon={setlistItem ? Check : Plus}
          label={t(setlistItem ? 'lists.inSetlist' : 'lists.pick.addToSetlist')}
          disabled={setlistItem !== undefined}
          onPress={addPickToSetlist}
        />
      </Columns>
      {Number.isFinite(limit) && (
        <Text variant="caption" color="textSecondary" style={styles.picksLeft}>
          {t('lists.pick.picksLeft', { remaining, limit })}
        </Text>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  picksLeft: { textAlign: 'center' }
})
