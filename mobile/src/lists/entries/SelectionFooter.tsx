import type { ListEntry } from '@keyhako/core'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useListActions } from '../../common/use-list-actions'
import { Button } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/tokens'
import type { EntrySelection } from './use-entry-selection'

interface SelectionFooterProps {
  entries: readonly ListEntry[]
  selection: EntrySelection
  onAdded(): void
}

export function SelectionFooter({
  entries,
  selection,
  onAdded
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation()
  const { addToSetlist } = useListActions()
  const selectedEntries = entries.filter((entry) => selection.selectedIds?.has(entry.id))
  const isAllSelected = selectedEntries.length === entries.length

  async function addSelectedEntries(): Promise<void> {
    if (await addToSetlist(selectedEntries)) onAdded()
  }

  return (
    <>
      <View style={styles.summary}>
        <Text color="textSecondary" style={styles.count}>
          {t('lists.selection.selected', { total: selectedEntries.length })}
        </Text>
        <Chip
          label={t(isAllSelected ? 'lists.selection.deselectAll' : 'lists.selection.selectAll')}
          onPress={() => selection.selectEntries(isAllSelected ? [] : entries.map(({ id }) => id))}
        />
      </View>
      <Button
        icon={CalendarPlus}
        label={t('lists.addToSetlist')}
        disabled={selectedEntries.length === 0}
        onPress={addSelectedEntries}
      />
    </>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  count: { flex: 1 }
})
