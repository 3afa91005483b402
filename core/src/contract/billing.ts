import { z } from 'zod'
import { timestampSchema } from './fields'

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.keyhako'

/** The subscription products. Both stores use the same identifiers. */
export const PLAN_PRODUCT_IDS = {
  monthly: 'app.keyhako.premium.monthly',
  yearly: 'app.keyhako.premium.yearly'
} as const

/** The server's HTML pages. Each takes `?lang=en` or `?lang=ja`. */
export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  deleteAccount: '/delete-account'
} as const

/** An App Store transaction with its certificate chain has about 5,500 characters. */
const MAX_RECEIPT_LENGTH = 15_000

export const receiptRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH)
})
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>
export type StoreName = ReceiptRequest['store']

/** The account's status over all its subscriptions. `premiumUntil` is null without premium. */
export const receiptResponseSchema = z.object({
  premium: z.boolean(),
  premiumUntil: timestampSchema.nullable()
})
export type ReceiptResponse = z.infer<typeof receiptResponseSchema>
