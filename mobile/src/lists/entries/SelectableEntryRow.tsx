import { findSessionItem, type ListEntry } from '@keyhako/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyedSongRow } from '../../common/KeyedSongRow'
import { useLibrary } from '../../data/hooks'
import { CheckMark } from '../../ui/CheckMark'

interface SelectableEntryRowProps {
  entry: ListEntry
  sessionDate: string
  isSelected: boolean
  onToggle(entryId: string): void
}

export const SelectableEntryRow = memo(function SelectableEntryRow({
  entry,
  sessionDate,
  isSelected,
  onToggle
}: SelectableEntryRowProps): ReactElement {
  const { t } = useTranslation()
  const isInSetlist = useLibrary(
    (library) => findSessionItem(library, sessionDate, entry.songRef) !== undefined
  )
  return (
    <KeyedSongRow
      songRef={entry.songRef}
      rowKind="own"
      artwork={<CheckMark isChecked={isSelected} />}
      annotation={isInSetlist && t('lists.inSetlist')}
      isChecked={isSelected}
      onPress={() => onToggle(entry.id)}
    />
  )
})
