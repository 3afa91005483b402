import { useState, type ReactElement } from 'react'
import { createApiClient } from '../../../mobile/src/data/api-client'
import { verifyReceipt } from '../../../mobile/src/data/premium/verify-receipt'
import type { PurchaseOutcome } from '../../local-billing'
import type { BrowserServices } from '../services/browser-services'

const OUTCOMES: PurchaseOutcome[] = ['purchased', 'cancelled', 'pending', 'failed']

/** Ends the subscription in the local store and, as a store's own report would, on the server. */
async function endSubscription({
  billing,
  tokenStore,
  apiBaseUrl
}: BrowserServices): Promise<void> {
  const expiredReceipt = await billing.endSubscription()
  const token = await tokenStore.readToken()
  if (!expiredReceipt || token === null) return
  const api = createApiClient(apiBaseUrl)
  api.setSession({ token, onRejected: () => {} })
  await verifyReceipt(api, expiredReceipt)
}

/** The controls that a store's own screens would offer. */
export function BillingControls({ services }: { services: BrowserServices }): ReactElement {
  const [message, setMessage] = useState('')

  function chooseOutcome(outcome: PurchaseOutcome): void {
    services.billing.setNextOutcome(outcome)
    setMessage(`Set to "${outcome}" for one purchase.`)
  }

  async function changeStore(applyChange: () => Promise<void>): Promise<void> {
    setMessage('')
    await applyChange().catch((error: Error) => setMessage(error.message))
    // The app asks the store and the server again on reconnect.
    window.dispatchEvent(new Event('online'))
  }

  return (
    <>
      <label>
        Next purchase
        <select value="" onChange={(event) => chooseOutcome(event.target.value as PurchaseOutcome)}>
          <option value="" disabled>
            Choose its outcome
          </option>
          {OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <button onClick={() => changeStore(services.billing.approvePendingPurchase)}>
        Approve the pending purchase
      </button>
      <button onClick={() => changeStore(() => endSubscription(services))}>
        End the subscription
      </button>
      {message && <p role="status">{message}</p>}
    </>
  )
}
