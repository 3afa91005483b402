import type { RowKind, SongRef } from '@keyhako/core'
import CirclePlus from 'lucide-react-native/icons/circle-plus'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyedSongRow } from '../../common/KeyedSongRow'
import { useListActions } from '../../common/use-list-actions'
import { useLibrary } from '../../data/hooks'
import { CheckMark } from '../../ui/CheckMark'
import { colors } from '../../ui/tokens'

interface AddableSongRowProps {
  songRef: SongRef
  rowKind: RowKind
}

/** A press adds the song to My List, with the key that the row shows. */
export const AddableSongRow = memo(function AddableSongRow({
  songRef,
  rowKind
}: AddableSongRowProps): ReactElement {
  const { t } = useTranslation()
  const { addToMyList } = useListActions()
  const isListed = useLibrary((library) => library.findListEntry(songRef) !== undefined)
  return (
    <KeyedSongRow
      songRef={songRef}
      rowKind={rowKind}
      artwork={
        isListed ? <CheckMark isChecked /> : <CirclePlus size={26} color={colors.textSecondary} />
      }
      annotation={isListed && t('lists.add.listed')}
      onPress={(key) => addToMyList(songRef, key)}
    />
  )
})
