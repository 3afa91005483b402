import type { KeyObject } from 'node:crypto'
import { SignJWT } from 'jose'
import { z } from 'zod'
import { fetchText } from '../http/fetch-text'
import type { StoreCallContext } from './services'

export interface ServiceAccount {
  email: string
  privateKey: KeyObject
  tokenUrl: string
}

/** An OAuth scope name. Nothing requests this URL. */
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const ASSERTION_LIFETIME_MS = 5 * 60 * 1000
const EXPIRY_MARGIN_MS = 60_000

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() })

/** Returns a function that gets an access token by the JWT bearer grant (RFC 7523), and caches it. */
export function createAccessTokenProvider(
  account: ServiceAccount
): (context: StoreCallContext) => Promise<string> {
  let cached: { accessToken: string; refreshAtMs: number } | undefined

  return async ({ now, signal }) => {
    if (cached && now.getTime() < cached.refreshAtMs) return cached.accessToken

    const body = await fetchText({
      endpointName: "Google's OAuth token endpoint",
      url: new URL(account.tokenUrl),
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: await signAssertion(account, now)
      }),
      signal
    })
    const token = tokenResponseSchema.parse(JSON.parse(body))
    const refreshAtMs = now.getTime() + token.expires_in * 1000 - EXPIRY_MARGIN_MS
    cached = { accessToken: token.access_token, refreshAtMs }
    return cached.accessToken
  }
}

function signAssertion(
  { email, privateKey, tokenUrl }: ServiceAccount,
  now: Date
): Promise<string> {
  return new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
    .sign(privateKey)
}
