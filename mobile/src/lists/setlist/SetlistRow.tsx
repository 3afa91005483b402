import {
  findSessionPerformance,
  formatScore,
  planEditSetlistItem,
  type SetlistItem
} from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListX from 'lucide-react-native/icons/list-x'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSave } from '../../common/use-save'
import { useSongName } from '../../common/use-song-name'
import { useSongOpener } from '../../common/use-song-opener'
import { useAppData, useLibrary } from '../../data/hooks'
import { CheckMark } from '../../ui/CheckMark'
import { KeyButton } from '../../ui/KeyButton'
import { SongRow } from '../../ui/SongRow'
import { SwipeRow } from '../../ui/SwipeRow'
import { MIN_TOUCH_SIZE } from '../../ui/tokens'
import { Touchable } from '../../ui/Touchable'
import { DragHandle } from '../reorder/DragHandle'
import { useSessionKey } from '../use-session-key'

interface SetlistRowProps {
  item: SetlistItem
  onEdit(itemId: string): void
  onRemove(itemId: string): void
}

export const SetlistRow = memo(function SetlistRow({
  item,
  onEdit,
  onRemove
}: SetlistRowProps): ReactElement {
  const { id, songRef, sung } = item
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { clock } = useAppData().services
  const { saveRows } = useSave()
  const { title, artist } = useSongName(songRef)
  const key = useSessionKey(songRef, item)
  const openSong = useSongOpener(songRef, key)
  const score = useLibrary(
    (library) =>
      (sung ? findSessionPerformance(library, clock.getNow(), songRef)?.score : null) ?? null
  )
  const sungText =
    score === null
      ? t('lists.setlist.sung')
      : t('lists.setlist.sungWithScore', { score: formatScore(score) })

  async function toggleSung(): Promise<void> {
    const changes = await saveRows((context) => planEditSetlistItem(context, id, { sung: !sung }))
    if (changes && !sung) navigation.navigate('LogForm', { songRef, key })
  }

  return (
    <SwipeRow
      itemId={id}
      actions={[
        {
          label: t('lists.setlist.remove'),
          icon: ListX,
          color: 'danger',
          onPress: () => onRemove(id)
        }
      ]}
    >
      <SongRow
        title={title}
        subtitle={sung ? sungText : artist}
        artwork={null}
        isStruckThrough={sung}
        onPress={() => onEdit(id)}
        leading={
          <Touchable
            role="checkbox"
            aria-checked={sung}
            aria-label={t('lists.setlist.markSung', { title })}
            onPress={toggleSung}
            style={styles.checkbox}
          >
            <CheckMark isChecked={sung} />
          </Touchable>
        }
        trailing={
          <>
            <KeyButton songKey={key} songTitle={title} onPress={openSong} />
            <DragHandle itemId={id} title={title} />
          </>
        }
      />
    </SwipeRow>
  )
})

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    minHeight: 70,
    marginLeft: -6,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
