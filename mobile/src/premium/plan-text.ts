import type { TFunction } from 'i18next'
import type { BillingPlan } from '../app/services'

/** For example "7 days free". */
export function describeTrial(
  t: TFunction,
  { unit, count }: NonNullable<BillingPlan['trial']>
): string {
  return t(`premium.trial.${unit}`, { count })
}

/** The trial, the price and period after it, the renewal and how to cancel. */
export function describePlanTerms(t: TFunction, { id, displayPrice, trial }: BillingPlan): string {
  const regularPrice = t(`premium.price.${id}`, { price: displayPrice })
  const price = trial
    ? t('premium.priceAfterTrial', { trial: describeTrial(t, trial), price: regularPrice })
    : regularPrice
  return t('premium.renewal', { price })
}
