import { planDeleteListEntry, planMoveListEntry, type ListEntry } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListMusic from 'lucide-react-native/icons/list-music'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSave } from '../../common/use-save'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ReorderableList } from '../reorder/ReorderableList'
import { EntryRow } from './EntryRow'
import { EntrySheet } from './EntrySheet'
import { SelectableEntryRow } from './SelectableEntryRow'
import type { EntrySelection } from './use-entry-selection'

interface EntryListProps {
  entries: readonly ListEntry[]
  sessionDate: string
  selection: EntrySelection
}

export function EntryList({ entries, sessionDate, selection }: EntryListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { saveRows } = useSave()
  const [editedEntry, setEditedEntry] = useState<ListEntry | null>(null)

  const moveEntry = useCallback(
    (entryId: string, targetIndex: number) =>
      saveRows((context) => planMoveListEntry(context, entryId, targetIndex)),
    [saveRows]
  )
  const deleteEntry = useCallback(
    (entryId: string) =>
      saveRows((context) => planDeleteListEntry(context, entryId), t('lists.entries.deleted')),
    [t, saveRows]
  )

  const renderRow = (entry: ListEntry): ReactElement =>
    selection.selectedIds ? (
      <SelectableEntryRow
        entry={entry}
        sessionDate={sessionDate}
        isSelected={selection.selectedIds.has(entry.id)}
        onToggle={selection.toggleEntry}
      />
    ) : (
      <EntryRow entry={entry} onEdit={setEditedEntry} onDelete={deleteEntry} />
    )

  return (
    <>
      <ReorderableList
        items={entries}
        renderRow={renderRow}
        onMove={moveEntry}
        emptyState={
          <EmptyState
            icon={ListMusic}
            title={t('lists.entries.emptyTitle')}
            message={t('lists.entries.emptyMessage')}
          >
            <Button
              label={t('lists.entries.addSongs')}
              onPress={() => navigation.navigate('AddToMyList')}
            />
          </EmptyState>
        }
      />
      {editedEntry && (
        <EntrySheet
          entry={editedEntry}
          onDelete={deleteEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  )
}
