import { planEditListEntry, type ListEntry } from '@keyhako/core'
import Check from 'lucide-react-native/icons/check'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyedSongRow } from '../../common/KeyedSongRow'
import { useSave } from '../../common/use-save'
import { useSongName } from '../../common/use-song-name'
import { Chip } from '../../ui/Chip'
import { SwipeRow } from '../../ui/SwipeRow'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/tokens'
import { useIsNarrow } from '../../ui/use-window-fit'
import { DragHandle } from '../reorder/DragHandle'

interface EntryRowProps {
  entry: ListEntry
  onEdit(entry: ListEntry): void
  onDelete(entryId: string): void
}

export const EntryRow = memo(function EntryRow({
  entry,
  onEdit,
  onDelete
}: EntryRowProps): ReactElement {
  const { t } = useTranslation()
  const { saveRows } = useSave()
  const { title } = useSongName(entry.songRef)
  const hasTile = !useIsNarrow()

  function togglePractice(): void {
    void saveRows((context) => planEditListEntry(context, entry.id, { practice: !entry.practice }))
  }

  return (
    <SwipeRow
      itemId={entry.id}
      actions={[
        {
          label: t('common.delete'),
          icon: Trash,
          color: 'danger',
          onPress: () => onDelete(entry.id)
        }
      ]}
    >
      <KeyedSongRow
        songRef={entry.songRef}
        rowKind="own"

        onPress={() => onEdit(entry)}
        trailing={<DragHandle itemId={entry.id} title={title} />}
        footer={
          <View style={[styles.footer, hasTile && styles.underTitle]}>
            <Chip
              label={t('lists.entries.practice')}
              accessibilityLabel={t('lists.entries.practiceSong', { title })}
              icon={entry.practice ? Check : undefined}
              isSelected={entry.practice}
              onPress={togglePractice}
            />
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.note}>
              {entry.note}
            </Text>
          </View>
        }
      />
    </SwipeRow>
  )
})

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingBottom: 6
  },
  underTitle: { paddingLeft: 58 },
  note: { flex: 1 }
})
