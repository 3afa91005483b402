import {
  receiptResponseSchema,
  type ReceiptRequest,
  type ReceiptResponse,
  type ReceiptVerification
} from '@keyhako/core'
import { hasErrorCode, type ApiClient } from '../api-client'

interface VerificationReply {
  result: ReceiptVerification['result']
  /** Absent if the server rejected the receipt without reporting the account's premium. */
  accountFields?: ReceiptResponse
}

/** Rejects only with an error that a retry can resolve. */
export async function verifyReceipt(
  api: ApiClient,
  { store, receipt }: ReceiptRequest
): Promise<VerificationReply> {
  try {
    const accountFields = await api.fetchJson(
      { method: 'POST', path: '/billing/receipt', body: { store, receipt } },
      receiptResponseSchema
    )
    return { result: accountFields.premium ? 'accepted' : 'refused', accountFields }
  } catch (error) {
    if (hasErrorCode(error, 'invalid_receipt')) return { result: 'refused' }
    if (hasErrorCode(error, 'receipt_in_use')) return { result: 'inUse' }
    throw error
  }
}
