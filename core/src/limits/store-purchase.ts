import { z } from 'zod'
import { receiptRequestSchema, timestampSchema } from '../contract'
import { formatTimestamp } from '../library'

/** The server's last answer to a purchase's receipt. */
const verificationSchema = z.object({
  /** 'refused' is a refunded, expired or invalid receipt. 'inUse' is one bound to another account. */
  result: z.enum(['accepted', 'refused', 'inUse']),
  /** The account that submitted the receipt. */
  accountId: z.string()
})
export type ReceiptVerification = z.infer<typeof verificationSchema>

/** The subscription of this phone's store account. */
export const storePurchaseSchema = receiptRequestSchema.extend({
  planId: z.enum(['monthly', 'yearly']),
  /** Null where the store reports expiry only to the server. */
  expiresAt: timestampSchema.nullable(),
  /** When the store last listed the subscription as active. */
  confirmedAt: timestampSchema,
  verification: verificationSchema.nullable()
})
export type StorePurchase = z.infer<typeof storePurchaseSchema>

/** How the store came to report a subscription. */
export type PurchaseSource = 'purchase' | 'guestRestore' | 'statusCheck'

/** The purchase to store now that the store lists `subscription` as active. */
export function confirmPurchase(
  previous: StorePurchase | null,
  subscription: Omit<StorePurchase, 'confirmedAt' | 'verification'>,
  source: PurchaseSource,
  now: Date
): StorePurchase {
  const isVerificationKept = previous && keepsVerification(previous, subscription.receipt, source)
  return {
    ...subscription,
    confirmedAt: formatTimestamp(now),
    verification: isVerificationKept ? previous.verification : null
  }
}

function keepsVerification(
  previous: StorePurchase,
  receipt: string,
  source: PurchaseSource
): boolean {
  // An App Store renewal has a new receipt and the same owner.
  if (source === 'statusCheck') return true
  // Restore releases a valid purchase to a guest, because the stores require that it needs no account.
  return previous.verification?.result === 'refused' && previous.receipt === receipt
}
