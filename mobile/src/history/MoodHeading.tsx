import { planDeleteRow, type MoodTag } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSave } from '../common/use-save'
import { Chip } from '../ui/Chip'
import { ChipGroup } from '../ui/ChipGroup'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { useSheet } from '../ui/use-sheet'
import { RenameMoodSheet } from './RenameMoodSheet'

/** The selected tag's name, with Rename and Delete. */
export function MoodHeading({ tag }: { tag: MoodTag }): ReactElement {
  const { t } = useTranslation()
  const { saveRows } = useSave()
  const renameSheet = useSheet()

  function deleteTag(): void {
    void saveRows(
      (context) => planDeleteRow(context, 'moodTags', tag.id),
      t('history.moods.deleted', { name: tag.name })
    )
  }

  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.name}>
        {tag.name}
      </Text>
      <ChipGroup>
        <Chip label={t('history.moods.rename')} onPress={renameSheet.openSheet} />
        <Chip label={t('common.delete')} color="danger" onPress={deleteTag} />
      </ChipGroup>
      {renameSheet.isOpen && <RenameMoodSheet tag={tag} onClose={renameSheet.closeSheet} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm
  },
  name: { flexGrow: 1, maxWidth: '100%' }
})
