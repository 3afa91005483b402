import { receiptRequestSchema, receiptResponseSchema, type ReceiptRequest } from '@keyhako/core'
import { millisecondsInMinute } from 'date-fns/constants'
import type { FastifyBaseLogger } from 'fastify'
import { BEARER_SECURITY, createAuthenticationHook } from '../auth/authenticate'
import { consumeRateLimit } from '../auth/rate-limits'
import { describeError } from '../describe-error'
import { ApiError } from '../http/api-error'
import type { RouteRegistrar } from '../http/api-server'
import { schedulePeriodicTask } from '../periodic-task'
import type { ServerServices } from '../services'
import { InvalidReceiptError } from './invalid-receipt-error'
import { recheckDueSubscriptions } from './recheck'
import type { SubscriptionStatus } from './services'
import { createStoreCallContext } from './store-call-context'
import { redeemSubscription } from './subscriptions'

export const registerBillingRoutes: RouteRegistrar = (server, services) => {
  schedulePeriodicTask(server, {
    name: 'Recheck of due subscriptions',
    intervalMs: millisecondsInMinute,
    runTask: (stopSignal) => recheckDueSubscriptions(services, server.log, stopSignal)
  })

  server.post(
    '/billing/receipt',
    {
      onRequest: createAuthenticationHook(services),
      schema: {
        summary: "Verify a store's receipt and bind its subscription to the account",
        security: BEARER_SECURITY,
        body: receiptRequestSchema,
        response: { 200: receiptResponseSchema }
      }
    },
    async ({ userId, body, log }) => {
      await consumeRateLimit(services, 'receiptsPerUser', userId)
      const status = await verifyReceipt(services, body, log)
      const claimant = { userId, store: body.store }
      return redeemSubscription(services.database, claimant, status, services.getNow())
    }
  )
}

async function verifyReceipt(
  { storeClients, getNow }: ServerServices,
  { store, receipt }: ReceiptRequest,
  logger: FastifyBaseLogger
): Promise<SubscriptionStatus> {
  const client = storeClients[store]
  if (!client) throw new ApiError('service_unavailable', `The store "${store}" is not configured`)
  try {
    return await client.verifyReceipt(receipt, createStoreCallContext(getNow(), logger))
  } catch (error) {
    if (error instanceof InvalidReceiptError) throw error
    logger.error({ store, error: describeError(error) }, 'Receipt verification failed')
    throw new ApiError('service_unavailable', `The store "${store}" gave no usable response`)
  }
}
