import { createHmac } from 'node:crypto'

/** An HMAC, because a code or an address is easy to recover from a hash that has no key. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url')
}
