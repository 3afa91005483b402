import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { BillingPlan, PlanId } from '../app/services'
import { usePageOpener } from '../common/use-page-opener'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { showToast } from '../ui/toast/toast'
import { CONFINED_TEXT_MAX_SCALE, spacing } from '../ui/tokens'
import { FooterLink } from './FooterLink'
import { describePlanTerms } from './plan-text'

/** `plan` is undefined until the store's plans have loaded. */
export function PurchaseFooter({ plan }: { plan: BillingPlan | undefined }): ReactElement {
  const { t } = useTranslation()
  const { premium } = useAppData()
  const openPage = usePageOpener()

  async function purchasePlan(planId: PlanId): Promise<void> {
    const outcome = await premium.purchasePlan(planId)
    if (outcome === 'purchased' || outcome === 'pending') return
    const tone = outcome === 'cancelled' ? 'info' : 'error'
    showToast({ tone, message: t(`premium.outcome.${outcome}`) })
  }

  async function restorePurchase(): Promise<void> {
    const outcome = await premium.restorePurchase()
    const { purchaseProblem } = premium.state.getState()
    if (outcome !== 'restored') {
      const tone = outcome === 'nothingToRestore' ? 'info' : 'error'
      showToast({ tone, message: t(`premium.outcome.${outcome}`) })
    } else if (purchaseProblem) {
      showToast({ tone: 'error', message: t(`premium.problem.${purchaseProblem}`) })
    }
  }

  return (
    <View style={styles.footer}>
      {plan && (
        <>
          <Button
            label={t(plan.trial ? 'premium.startTrial' : 'premium.subscribe')}
            onPress={() => purchasePlan(plan.id)}
          />
          <Text
            maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
            variant="caption"
            color="textSecondary"
            style={styles.terms}
          >
            {describePlanTerms(t, plan)}
          </Text>
        </>
      )}
      <View style={styles.links}>
        <FooterLink role="button" label={t('premium.restore')} onPress={restorePurchase} />
        <FooterLink role="link" label={t('premium.terms')} onPress={() => openPage('terms')} />
        <FooterLink role="link" label={t('premium.privacy')} onPress={() => openPage('privacy')} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The links' touch targets already leave room under their text.
  footer: { marginBottom: -spacing.md },
  terms: { marginTop: spacing.md, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg }
})
