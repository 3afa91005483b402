import { describeError } from '../describe-error'

/** Expected responses have a few KB. The rest is room for a model that returns its reasoning. */
const MAX_RESPONSE_BYTES = 256 * 1024

export interface OutboundRequest extends Omit<RequestInit, 'redirect'> {
  /** Names the endpoint in errors. They are logged, and `url` can hold a secret. */
  endpointName: string
  url: URL
  signal: AbortSignal
}

export class HttpStatusError extends Error {
  constructor(
    endpointName: string,
    readonly status: number
  ) {
    super(`${endpointName} answered HTTP ${status}`)
  }
}

/** Returns the body of a 2xx response. Any other status rejects with `HttpStatusError`. */
export async function fetchText({
  endpointName,
  url,
  ...options
}: OutboundRequest): Promise<string> {
  // A redirect would send personal data to an address that the operator did not set.
  const response = await fetch(url, { ...options, redirect: 'manual' }).catch((error: Error) => {
    // For a network error the message is only "fetch failed", and `cause` has the reason.
    throw new Error(`Cannot reach ${endpointName}: ${describeError(error.cause ?? error).message}`)
  })
  if (!response.ok) {
    await response.body?.cancel()
    throw new HttpStatusError(endpointName, response.status)
  }

  const chunks: Uint8Array[] = []
  let byteCount = 0
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`${endpointName} sent more than ${MAX_RESPONSE_BYTES} bytes`)
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
}
