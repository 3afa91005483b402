export interface PlanLimits {
  aiRefreshesPerDay: number
  autoPicksPerSession: number
  moodTags: number
}

export const FREE_LIMITS: PlanLimits = { aiRefreshesPerDay: 3, autoPicksPerSession: 3, moodTags: 5 }

export const PREMIUM_LIMITS: PlanLimits = {
  aiRefreshesPerDay: 30,
  autoPicksPerSession: Infinity,
  moodTags: Infinity
}

export function getPlanLimits(isPremium: boolean): PlanLimits {
  return isPremium ? PREMIUM_LIMITS : FREE_LIMITS
}
