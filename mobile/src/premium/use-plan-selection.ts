import { useCallback, useEffect, useState } from 'react'
import type { BillingPlan, PlanId } from '../app/services'
import { useAppData } from '../data/hooks'

export interface PlanSelection {
  plans: BillingPlan[] | 'loading' | 'unavailable'
  /** Undefined until the plans have loaded. */
  selectedPlan: BillingPlan | undefined
  selectPlan(planId: PlanId): void
  reloadPlans(): void
}

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly']

/** Loads the store's plans, and selects the first until the singer picks another. */
export function usePlanSelection(): PlanSelection {
  const { services, diagnostics } = useAppData()
  const [plans, setPlans] = useState<PlanSelection['plans']>('loading')
  const [selectedPlanId, selectPlan] = useState<PlanId>()

  const loadPlans = useCallback(() => {
    services.billing.getPlans().then(
      (storePlans) =>
        setPlans(PLAN_ORDER.flatMap((id) => storePlans.filter((plan) => plan.id === id))),
      (error: unknown) => {
        diagnostics.logError('premium.plans', error)
        setPlans('unavailable')
      }
    )
  }, [services, diagnostics])
  useEffect(loadPlans, [loadPlans])

  const loadedPlans = Array.isArray(plans) ? plans : []
  return {
    plans,
    selectedPlan: loadedPlans.find((plan) => plan.id === selectedPlanId) ?? loadedPlans[0],
    selectPlan,
    reloadPlans() {
      setPlans('loading')
      loadPlans()
    }
  }
}
