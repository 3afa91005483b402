/** The development receipt: unsigned text that only the stand-in verifier accepts. */
export interface LocalReceipt {
  subscriptionId: string
  expiresAt: Date
}

const RECEIPT_PATTERN = /^local:([\w-]{1,64}):(\d{1,13})$/

export function formatLocalReceipt({ subscriptionId, expiresAt }: LocalReceipt): string {
  return `local:${subscriptionId}:${expiresAt.getTime()}`
}

export function parseLocalReceipt(receipt: string): LocalReceipt | null {
  const [, subscriptionId, expiryMs] = RECEIPT_PATTERN.exec(receipt) ?? []
  return subscriptionId ? { subscriptionId, expiresAt: new Date(Number(expiryMs)) } : null
}
