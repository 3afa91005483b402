import { HttpStatusError, fetchText, type OutboundRequest } from '../http/fetch-text'
import { InvalidReceiptError } from './invalid-receipt-error'

interface PurchaseRequest extends OutboundRequest {
  /** The HTTP statuses by which the store reports that it has no such purchase. */
  unknownPurchaseStatuses: number[]
}

export async function fetchPurchaseJson({
  unknownPurchaseStatuses,
  ...request
}: PurchaseRequest): Promise<unknown> {
  try {
    return JSON.parse(await fetchText(request))
  } catch (error) {
    if (error instanceof HttpStatusError && unknownPurchaseStatuses.includes(error.status)) {
      throw new InvalidReceiptError('The store has no record of this purchase')
    }
    throw error
  }
}
