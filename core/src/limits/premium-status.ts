import { addMonths } from 'date-fns/addMonths'
import type { AccountFields } from '../contract'
import type { StorePurchase } from './store-purchase'

type PremiumAccount = Pick<AccountFields, 'id' | 'premium' | 'premiumUntil'>

/** Why a subscription that the store lists as active grants no premium. */
type PurchaseProblem = 'refused' | 'ownedByAnotherAccount' | 'ownerSignedOut'

export interface PremiumStatus {
  isPremium: boolean
  /** The end of the paid period. Null without premium, and where the store does not report it. */
  premiumUntil: string | null
  /** When premium expires unless the store or the server extends it. Null without premium. */
  expiryTimeMs: number | null
  purchaseProblem: PurchaseProblem | null
}

const PERIOD_MONTHS = { monthly: 1, yearly: 12 } as const

/** `account` is null for a guest. */
export function decidePremiumStatus(
  account: PremiumAccount | null,
  purchase: StorePurchase | null,
  now: Date
): PremiumStatus {
  if (hasAccountPremium(account, now)) {
    return createPremiumStatus(account.premiumUntil, Date.parse(account.premiumUntil))
  }
  if (!purchase || getExpiryTimeMs(purchase) <= now.getTime()) return createFreeStatus(null)

  const problem = findPurchaseProblem(account, purchase)
  if (problem) return createFreeStatus(problem)
  // After the server has accepted a purchase, the store adds only a renewal that the server missed.
  if (purchase.verification && !isRenewal(account, purchase)) return createFreeStatus(null)
  return createPremiumStatus(purchase.expiresAt, getExpiryTimeMs(purchase))
}

/** Whether the server grants premium at `now`, going by its last reply. */
export function hasAccountPremium(
  account: PremiumAccount | null,
  now: Date
): account is PremiumAccount & { premium: true; premiumUntil: string } {
  if (!account?.premium || account.premiumUntil === null) return false
  return Date.parse(account.premiumUntil) > now.getTime()
}

export function shouldSubmitReceipt(
  account: PremiumAccount,
  purchase: StorePurchase,
  now: Date
): boolean {
  return purchase.verification === null || !hasAccountPremium(account, now)
}

function findPurchaseProblem(
  account: PremiumAccount | null,
  { verification }: StorePurchase
): PurchaseProblem | null {
  if (!verification) return null
  if (verification.result === 'refused') return 'refused'
  if (!account) return 'ownerSignedOut'
  const isOwner = verification.result === 'accepted' && verification.accountId === account.id
  return isOwner ? null : 'ownedByAnotherAccount'
}

function isRenewal(account: PremiumAccount | null, { confirmedAt }: StorePurchase): boolean {
  if (!account?.premiumUntil) return false
  return Date.parse(confirmedAt) >= Date.parse(account.premiumUntil)
}

/** Without a reported expiry, a purchase lasts at most one period past its last confirmation. */
function getExpiryTimeMs({ expiresAt, confirmedAt, planId }: StorePurchase): number {
  if (expiresAt !== null) return Date.parse(expiresAt)
  return addMonths(Date.parse(confirmedAt), PERIOD_MONTHS[planId]).getTime()
}

function createPremiumStatus(premiumUntil: string | null, expiryTimeMs: number): PremiumStatus {
  return { isPremium: true, premiumUntil, expiryTimeMs, purchaseProblem: null }
}

function createFreeStatus(purchaseProblem: PurchaseProblem | null): PremiumStatus {
  return { isPremium: false, premiumUntil: null, expiryTimeMs: null, purchaseProblem }
}
