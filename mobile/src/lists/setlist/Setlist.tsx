import { planDeleteRow, planMoveSetlistItem, type SetlistItem } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSave } from '../../common/use-save'
import { useLibrary } from '../../data/hooks'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ReorderableList } from '../reorder/ReorderableList'
import { CarryOverOffer } from './CarryOverOffer'
import { SetlistItemSheet } from './SetlistItemSheet'
import { SetlistRow } from './SetlistRow'

interface SetlistProps {
  items: readonly SetlistItem[]
  sessionDate: string
  onChooseSongs(): void
}

export function Setlist({ items, sessionDate, onChooseSongs }: SetlistProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { saveRows } = useSave()
  const hasEntries = useLibrary((library) => library.listEntries().length > 0)
  const [editedItemId, setEditedItemId] = useState<string | null>(null)
  const editedItem = items.find((item) => item.id === editedItemId)

  const moveItem = useCallback(
    (itemId: string, targetIndex: number) =>
      saveRows((context) => planMoveSetlistItem(context, itemId, targetIndex)),
    [saveRows]
  )
  const removeItem = useCallback(
    (itemId: string) =>
      saveRows(
        (context) => planDeleteRow(context, 'setlistItems', itemId),
        t('lists.setlist.removed')
      ),
    [t, saveRows]
  )

  return (
    <>
      <ReorderableList
        items={items}
        renderRow={(item) => (
          <SetlistRow item={item} onEdit={setEditedItemId} onRemove={removeItem} />
        )}
        onMove={moveItem}
        header={<CarryOverOffer sessionDate={sessionDate} />}
        emptyState={
          <EmptyState
            icon={ListOrdered}
            title={t('lists.setlist.emptyTitle')}
            message={t('lists.setlist.emptyMessage')}
          >
            <Button
              variant="secondary"
              label={t(hasEntries ? 'lists.setlist.chooseSongs' : 'lists.entries.addSongs')}
              onPress={hasEntries ? onChooseSongs : () => navigation.navigate('AddToMyList')}
            />
          </EmptyState>
        }
      />
      {editedItem && (
        <SetlistItemSheet
          item={editedItem}
          onRemove={removeItem}
          onClose={() => setEditedItemId(null)}
        />
      )}
    </>
  )
}
