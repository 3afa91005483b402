import { describeError } from '../describe-error'
import { InvalidReceiptError } from './invalid-receipt-error'

interface StoreRequest extends RequestInit {
  /** Names the call in errors. They are logged, and `url` can hold a purchase token. */
  operation: string
  url: URL
  signal: AbortSignal
  /** The HTTP statuses by which the store reports that it has no such purchase. */
  unknownPurchaseStatuses?: number[]
}

/** Returns the body of a 2xx response, and rejects for any other status. */
export async function sendStoreRequest({
  operation,
  url,
  unknownPurchaseStatuses = [],
  ...options
}: StoreRequest): Promise<string> {
  const response = await fetch(url, { ...options, redirect: 'error' }).catch((error: Error) => {
    // For a network error the message is only "fetch failed", and `cause` has the reason.
    throw new Error(`${operation} failed: ${describeError(error.cause ?? error).message}`)
  })
  const body = await response.text()
  if (unknownPurchaseStatuses.includes(response.status)) {
    throw new InvalidReceiptError('The store has no record of this purchase')
  }
  if (!response.ok) throw new Error(`${operation} responded with HTTP ${response.status}`)
  return body
}
