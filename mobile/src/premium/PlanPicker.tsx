import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { CheckMark } from '../ui/CheckMark'
import { LoadingState } from '../ui/LoadingState'
import { Text } from '../ui/Text'
import { colors, spacing } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'
import { describeTrial } from './plan-text'
import type { PlanSelection } from './use-plan-selection'

export function PlanPicker({
  plans,
  selectedPlan,
  selectPlan,
  reloadPlans
}: PlanSelection): ReactElement {
  const { t } = useTranslation()
  if (plans === 'loading') return <LoadingState message={t('premium.plans.loading')} />
  if (plans === 'unavailable') {
    return (
      <Banner
        icon={CloudOff}
        message={t('premium.plans.unavailable')}
        action={{ label: t('common.tryAgain'), onPress: reloadPlans }}
      />
    )
  }
  return (
    <View role="radiogroup" aria-label={t('premium.plans.label')} style={styles.group}>
      {plans.map((plan) => {
        const isSelected = plan === selectedPlan
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectPlan(plan.id)}
          >
            <Card style={[styles.plan, isSelected && styles.selected]}>
              <CheckMark isChecked={isSelected} />
              <View style={styles.name}>
                <Text variant="strong">{t(`premium.plans.${plan.id}`)}</Text>
                {plan.trial && (
                  <Text variant="caption" color="accent">
                    {describeTrial(t, plan.trial)}
                  </Text>
                )}
              </View>
              <Text variant="mono">{plan.displayPrice}</Text>
            </Card>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  plan: { minHeight: 62, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  name: { flex: 1 }
})
