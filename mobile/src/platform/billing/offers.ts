import { PLAN_PRODUCT_IDS } from '@keyhako/core'
import type { BillingPlan, PlanId } from '../../app/services'
import type { NativeOffer, NativePricingPhase } from './NativeBilling'

const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/
const DAYS_PER_WEEK = 7
const MONTHS_PER_YEAR = 12

/**
 * Selects the free trial if the account is eligible, and otherwise the regular price.
 * Discounted offers are skipped, because the paywall cannot state their terms.
 */
export function selectOffer(offers: NativeOffer[], planId: PlanId): NativeOffer | undefined {
  const eligibleOffers = offers.filter(
    (offer) => offer.productId === PLAN_PRODUCT_IDS[planId] && offer.isEligible
  )
  return (
    eligibleOffers.find(({ phases }) => phases.length === 2 && phases[0]?.isFree) ??
    eligibleOffers.find(({ phases }) => phases.length === 1)
  )
}

export function findPlan(offers: NativeOffer[], planId: PlanId): BillingPlan | undefined {
  const phases = selectOffer(offers, planId)?.phases ?? []
  const regularPhase = phases.at(-1)
  if (!regularPhase) return undefined

  const trialPhase = phases.find((phase) => phase.isFree)
  const trial = trialPhase ? parseTrial(trialPhase) : null
  return { id: planId, displayPrice: regularPhase.displayPrice, trial }
}

/** Google Play mixes units: a 10-day trial is "P1W3D". */
function parseTrial({ period, periodCount }: NativePricingPhase): BillingPlan['trial'] {
  const groups = PERIOD_PATTERN.exec(period)?.slice(1) ?? []
  const [years = 0, months = 0, weeks = 0, days = 0] = groups.map(
    (digits) => Number(digits ?? 0) * periodCount
  )
  if (days > 0) return { count: weeks * DAYS_PER_WEEK + days, unit: 'day' }
  if (weeks > 0) return { count: weeks, unit: 'week' }
  if (months > 0) return { count: years * MONTHS_PER_YEAR + months, unit: 'month' }
  if (years > 0) return { count: years, unit: 'year' }
  throw new Error(`Invalid trial length: period "${period}", periodCount ${periodCount}`)
}
