import { findSong, listCarryOverItems, planCarryOver, planDeclineCarryOver } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useSave } from '../../common/use-save'
import { useAppData, useLibrary } from '../../data/hooks'
import { useDateFormatter } from '../../i18n/use-date-formatter'
import { Card } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/tokens'

export function CarryOverOffer({ sessionDate }: { sessionDate: string }): ReactElement | null {
  const { t } = useTranslation()
  const { catalog, services } = useAppData()
  const { saveRows } = useSave()
  const { formatRecentDate } = useDateFormatter()
  const songsById = useStore(catalog.state, (state) => state.songsById)
  const items = useLibrary(useShallow((library) => listCarryOverItems(library, sessionDate)))
  const titles = useLibrary((library) =>
    items
      .flatMap((item) => findSong(library, songsById, item.songRef)?.title ?? [])
      .join(t('lists.carryOver.titleSeparator'))
  )
  if (!items[0]) return null

  const count = items.length
  const date = formatRecentDate(items[0].sessionDate, services.clock.getNow())
  return (
    <Card style={styles.card}>
      <Text variant="strong">{t('lists.carryOver.title', { count, date })}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {titles}
      </Text>
      <ChipGroup>
        <Chip
          color="accent"
          label={t('lists.carryOver.accept')}
          onPress={() => saveRows(planCarryOver, t('common.lists.addedToSetlist', { count }))}
        />
        <Chip
          label={t('lists.carryOver.decline')}
          onPress={() => saveRows(planDeclineCarryOver, t('lists.carryOver.declined'))}
        />
      </ChipGroup>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.md, paddingBottom: spacing.sm }
})
