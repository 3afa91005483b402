import type { TFunction } from 'i18next'
import { RequestError } from '../data/api-client'

export function describeSignInError(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestError)) return t('account.errors.server')
  switch (error.code) {
    case 'offline':
    case 'invalid_code':
    case 'delivery_failed':
    case 'phone_sign_in_unavailable':
      return t(`account.errors.${error.code}`)
    case 'rate_limited':
      return describeThrottle(t, error.retryAfterSeconds ?? 0)
    default:
      return t('account.errors.server')
  }
}

/** Rounds up, so that trying again at the stated time succeeds. */
function describeThrottle(t: TFunction, retryAfterSeconds: number): string {
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60))
  return minutes <= 60
    ? t('account.errors.retryInMinutes', { count: minutes })
    : t('account.errors.retryInHours', { hours: Math.ceil(minutes / 60) })
}
