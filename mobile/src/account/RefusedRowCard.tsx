import { findSong, type RefusalCode, type RowRecord } from '@keyhako/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useAppData, useLibrary } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

/** Names a row that the server refused, and says why. */
export const RefusedRowCard = memo(function RefusedRowCard({
  record
}: {
  record: RowRecord
}): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const songsById = useStore(useAppData().catalog.state, (state) => state.songsById)
  const { table, row } = record
  const name = useLibrary((library) => {
    if (table === 'profile') return t('account.refused.yourRange')
    if (table === 'moodTags') return row.name
    if (table === 'customSongs') return row.title
    return findSong(library, songsById, row.songRef)?.title ?? t('common.missingSong')
  })
  const date = table === 'performances' ? formatDate(row.sungAt, 'dayMonthYear') : ''
  // A newer server's code has no text here, and falls back to the general one.
  const code = record.refusalCode as RefusalCode

  return (
    <Card accessible style={styles.card}>
      <Text variant="strong" numberOfLines={2}>
        {name || t('account.refused.deletedRow')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(`account.refused.tables.${table}`, { date })}
      </Text>
      <Text variant="caption" color="danger">
        {t([`account.refused.codes.${code}`, 'account.refused.codes.invalid_row'])}
      </Text>
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: spacing.xs }
})
