import type { KeyObject } from 'node:crypto'
import { APPLICATION_ID } from '@keyhako/core'
import { SignJWT } from 'jose'
import { z } from 'zod'
import { verifyAppStoreSignature } from './app-store-signature'
import { fetchPurchaseJson } from './fetch-purchase'
import { InvalidReceiptError } from './invalid-receipt-error'
import { isPremiumProduct } from './products'
import type { StoreCallContext, StoreClient, SubscriptionStatus } from './services'

const environmentSchema = z.enum(['Production', 'Sandbox'])

export interface AppStoreOptions {
  /** App Review buys in Sandbox against the production server, so both are needed. */
  apiUrls: Record<z.infer<typeof environmentSchema>, string>
  issuerId: string
  keyId: string
  privateKey: KeyObject
  /** DER. */
  rootCertificate: Buffer
}

const API_TOKEN_LIFETIME_MS = 5 * 60 * 1000
const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: environmentSchema,
  originalTransactionId: z.string().regex(/^\w+$/),
  expiresDate: z.number(),
  revocationDate: z.number().optional()
})
type AppStoreTransaction = z.infer<typeof transactionSchema>

const gracePeriodSchema = z.object({ gracePeriodExpiresDate: z.number() })

const statusItemSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(STATUS),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string()
})
type StatusItem = z.infer<typeof statusItemSchema>

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusItemSchema) }))
})

/** Its subscription IDs have the form `<environment>:<originalTransactionId>`. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  async function fetchSubscription(
    subscriptionId: string,
    context: StoreCallContext
  ): Promise<SubscriptionStatus> {
    const item = await fetchStatusItem(options, subscriptionId, context)
    return {
      subscriptionId,
      activeUntil: await readActiveUntil(options, item),
      canRenew: item.status !== STATUS.expired && item.status !== STATUS.revoked
    }
  }

  return {
    fetchSubscription,
    // A receipt saved before a refund still has a valid signature, so it only names the subscription.
    async verifyReceipt(receipt, context) {
      const { environment, originalTransactionId } = await readReceipt(options, receipt)
      return fetchSubscription(`${environment}:${originalTransactionId}`, context)
    }
  }
}

async function readTransaction(
  options: AppStoreOptions,
  jws: string
): Promise<AppStoreTransaction> {
  return transactionSchema.parse(await verifyAppStoreSignature(jws, options.rootCertificate))
}

async function readReceipt(
  options: AppStoreOptions,
  receipt: string
): Promise<AppStoreTransaction> {
  const transaction = await readTransaction(options, receipt).catch(() => {
    throw new InvalidReceiptError('The receipt is not a subscription signed by the App Store')
  })
  if (transaction.bundleId !== APPLICATION_ID || !isPremiumProduct(transaction)) {
    throw new InvalidReceiptError('The receipt has another bundleId or productId')
  }
  return transaction
}

async function readActiveUntil(options: AppStoreOptions, item: StatusItem): Promise<Date | null> {
  const transaction = await readTransaction(options, item.signedTransactionInfo)
  if (transaction.revocationDate !== undefined || !isPremiumProduct(transaction)) return null
  if (item.status === STATUS.active) return new Date(transaction.expiresDate)
  if (item.status !== STATUS.gracePeriod) return null

  const renewalInfo = await verifyAppStoreSignature(item.signedRenewalInfo, options.rootCertificate)
  return new Date(gracePeriodSchema.parse(renewalInfo).gracePeriodExpiresDate)
}

async function fetchStatusItem(
  options: AppStoreOptions,
  subscriptionId: string,
  { now, signal }: StoreCallContext
): Promise<StatusItem> {
  const [environment, originalTransactionId] = subscriptionId.split(':')
  const apiUrl = options.apiUrls[environmentSchema.parse(environment)]
  const body = await fetchPurchaseJson({
    endpointName: 'Get All Subscription Statuses',
    url: new URL(`/inApps/v1/subscriptions/${originalTransactionId}`, apiUrl),
    headers: { authorization: `Bearer ${await signApiToken(options, now)}` },
    signal,
    unknownPurchaseStatuses: [404]
  })
  const item = statusResponseSchema
    .parse(body)
    .data.flatMap((group) => group.lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId)
  if (!item) throw new InvalidReceiptError('The App Store lists no such originalTransactionId')
  return item
}

function signApiToken(
  { issuerId, keyId, privateKey }: AppStoreOptions,
  now: Date
): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + API_TOKEN_LIFETIME_MS))
    .sign(privateKey)
}
