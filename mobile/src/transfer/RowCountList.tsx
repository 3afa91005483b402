import type { RowCounts, TableName } from '@keyhako/core'
import type { LucideIcon } from 'lucide-react-native'
import History from 'lucide-react-native/icons/history'
import ListMusic from 'lucide-react-native/icons/list-music'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import Music from 'lucide-react-native/icons/music'
import Piano from 'lucide-react-native/icons/piano'
import Tag from 'lucide-react-native/icons/tag'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RowGroup, groupedRowStyles } from '../ui/RowGroup'
import { Text } from '../ui/Text'
import { colors } from '../ui/tokens'

const TABLE_ICONS: [TableName, LucideIcon][] = [
  ['performances', History],
  ['listEntries', ListMusic],
  ['setlistItems', ListOrdered],
  ['customSongs', Music],
  ['moodTags', Tag],
  ['profile', Piano]
]

/** One line for each kind of data that has any rows. */
export function RowCountList({ rowCounts }: { rowCounts: RowCounts }): ReactElement {
  const { t } = useTranslation()
  return (
    <RowGroup>
      {TABLE_ICONS.filter(([table]) => rowCounts[table]).map(([table, Icon]) => (
        <View key={table} accessible style={groupedRowStyles.row}>
          <Icon size={20} color={colors.textSecondary} />
          <Text style={groupedRowStyles.label}>{t(`transfer.tables.${table}`)}</Text>
          <Text variant="mono">{t('transfer.count', { value: rowCounts[table] ?? 0 })}</Text>
        </View>
      ))}
    </RowGroup>
  )
}
