import { APPLICATION_ID } from '@keyhako/core'
import { z } from 'zod'
import { describeError } from '../describe-error'
import { fetchText } from '../http/fetch-text'
import { fetchPurchaseJson } from './fetch-purchase'
import { createAccessTokenProvider, type ServiceAccount } from './google-access-token'
import { InvalidReceiptError } from './invalid-receipt-error'
import { isPremiumProduct } from './products'
import type { StoreCallContext, StoreClient, SubscriptionStatus } from './services'

export interface GooglePlayOptions {
  apiUrl: string
  serviceAccount: ServiceAccount
}

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`
/** One URL path segment other than "." and "..", short enough for a PostgreSQL index entry. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/

/** CANCELED only turns renewal off: the paid period still runs to its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED'
]
const UNPAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED']
const FINAL_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED']

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() })
  )
})
type Purchase = z.infer<typeof purchaseSchema>

/** A purchase token is both the receipt and the subscription ID. */
export function createGooglePlayClient({ apiUrl, serviceAccount }: GooglePlayOptions): StoreClient {
  const getAccessToken = createAccessTokenProvider(serviceAccount)

  async function fetchPurchase(token: string, context: StoreCallContext): Promise<Purchase> {
    const body = await fetchPurchaseJson({
      endpointName: 'purchases.subscriptionsv2.get',
      url: new URL(`${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`, apiUrl),
      headers: { authorization: `Bearer ${await getAccessToken(context)}` },
      signal: context.signal,
      // 410 is a subscription that expired more than 60 days ago.
      unknownPurchaseStatuses: [400, 404, 410]
    })
    return purchaseSchema.parse(body)
  }

  /** Google refunds an unacknowledged purchase after three days. The daily check retries a failure. */
  async function acknowledgePurchase(
    token: string,
    productId: string,
    context: StoreCallContext
  ): Promise<void> {
    const path = `${PURCHASES_PATH}/subscriptions/${productId}/tokens/${token}:acknowledge`
    try {
      await fetchText({
        endpointName: 'purchases.subscriptions.acknowledge',
        url: new URL(path, apiUrl),
        method: 'POST',
        headers: {
          authorization: `Bearer ${await getAccessToken(context)}`,
          'content-type': 'application/json'
        },
        body: '{}',
        signal: context.signal
      })
    } catch (error) {
      context.logger.warn({ error: describeError(error) }, 'Purchase acknowledgement failed')
    }
  }

  async function fetchSubscription(
    token: string,
    context: StoreCallContext
  ): Promise<SubscriptionStatus> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new InvalidReceiptError('The receipt is not a Google Play purchase token')
    }
    const purchase = await fetchPurchase(token, context)
    const item = purchase.lineItems.find(isPremiumProduct)
    if (!item) throw new InvalidReceiptError('The purchase has another productId')

    const status = getSubscriptionStatus(token, purchase)
    if (status.activeUntil && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await acknowledgePurchase(token, item.productId, context)
    }
    return status
  }

  return { verifyReceipt: fetchSubscription, fetchSubscription }
}

function getSubscriptionStatus(token: string, purchase: Purchase): SubscriptionStatus {
  const state = purchase.subscriptionState
  return {
    subscriptionId: token,
    activeUntil: ENTITLED_STATES.includes(state) ? findLatestExpiry(purchase) : null,
    canRenew: !FINAL_STATES.includes(state),
    // Until a change of plan is paid, the linked subscription stays in force.
    replacedSubscriptionId: UNPAID_STATES.includes(state) ? undefined : purchase.linkedPurchaseToken
  }
}

/** A deferred change of plan lists both products, and the one yet to start has no `expiryTime`. */
function findLatestExpiry({ lineItems }: Purchase): Date | null {
  const expiryTimes = lineItems
    .filter(isPremiumProduct)
    .flatMap(({ expiryTime }) => (expiryTime ? [Date.parse(expiryTime)] : []))
  return expiryTimes.length > 0 ? new Date(Math.max(...expiryTimes)) : null
}
