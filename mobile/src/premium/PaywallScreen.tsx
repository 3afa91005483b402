import { FREE_LIMITS } from '@keyhako/core'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { ScreenProps } from '../app/routes'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Logo } from '../ui/Logo'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { useFitsHeight } from '../ui/use-window-fit'
import { LimitTable } from './LimitTable'
import { PlanPicker } from './PlanPicker'
import { PurchaseFooter } from './PurchaseFooter'
import { PurchaseNotice } from './PurchaseNotice'
import { SubscriptionCard } from './SubscriptionCard'
import { usePlanSelection } from './use-plan-selection'

/** Under this height the limit table would push a plan out of sight, so the plans come first. */
const FULL_LAYOUT_HEIGHT = 800

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation()
  const isPremium = useStore(useAppData().premium.state, (state) => state.isPremium)
  const planSelection = usePlanSelection()
  const reachedLimit = route.params?.reachedLimit
  const isCompact = !useFitsHeight(FULL_LAYOUT_HEIGHT)

  return (
    <Screen
      header={
        <View style={styles.header}>
          <Logo size={isCompact ? 44 : 56} />
          <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        </View>
      }
      footer={
        isPremium ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <PurchaseFooter plan={planSelection.selectedPlan} />
        )
      }
    >
      <ScrollContent>
        <Text role="heading" variant="title">
          {t('premium.title')}
        </Text>
        {isPremium ? (
          <>
            <SubscriptionCard />
            <LimitTable />
          </>
        ) : (
          <>
            {reachedLimit && (
              <Text variant="strong">
                {t(`premium.reachedLimit.${reachedLimit}`, { limit: FREE_LIMITS[reachedLimit] })}
              </Text>
            )}
            <Text color="textSecondary">{t('premium.staysFree')}</Text>
            <PurchaseNotice />
            <View style={[styles.offer, isCompact && styles.compactOffer]}>
              <LimitTable />
              <PlanPicker {...planSelection} />
            </View>
          </>
        )}
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', marginRight: -10 },
  offer: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  compactOffer: { flexGrow: 0, flexDirection: 'column-reverse' }
})
