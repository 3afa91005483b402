import {
  MAX_SUGGESTION_PERFORMANCES,
  countRemainingAiRefreshes,
  type AccountFields
} from '@keyhako/core'
import { startOfDay } from 'date-fns/startOfDay'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useDayStart } from '../common/use-day-start'
import { useAppData, useLibrary } from '../data/hooks'
import { Chip } from '../ui/Chip'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

interface RefreshBarProps {
  account: AccountFields
  disabled: boolean
  onRefresh(): void
}

/** What a refresh is based on, and the refresh button with today's remaining quota. */
export function RefreshBar({ account, disabled, onRefresh }: RefreshBarProps): ReactElement {
  const { t } = useTranslation()
  const { premium, services } = useAppData()
  const isPremium = useStore(premium.state, (state) => state.isPremium)
  const today = useDayStart(startOfDay)
  const remaining = countRemainingAiRefreshes(
    account,
    isPremium,
    today,
    services.device.getTimeZone()
  )
  const songCount = useLibrary((library) =>
    Math.min(library.listSongHistories().length, MAX_SUGGESTION_PERFORMANCES)
  )

  return (
    <View style={styles.bar}>
      <Text variant="caption" color="textSecondary" style={styles.basis}>
        {songCount > 0 ? t('discover.ai.basis', { count: songCount }) : t('discover.ai.noBasis')}
      </Text>
      <Chip
        icon={RefreshCw}
        color="accent"
        label={t('discover.ai.refresh', { remaining })}
        disabled={disabled}
        onPress={onRefresh}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  basis: { flex: 1, minWidth: 110 }
})
