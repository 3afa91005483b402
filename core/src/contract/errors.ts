import { z } from 'zod'

export const REQUEST_TIMEOUT_MS = 15_000

/** Each error code with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  phone_sign_in_unavailable: 400,
  invalid_receipt: 400,
  invalid_code: 401,
  unauthorized: 401,
  not_found: 404,
  receipt_in_use: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  free_quota_exceeded: 429,
  premium_quota_exceeded: 429,
  internal_error: 500,
  suggestions_unavailable: 503,
  delivery_failed: 503,
  service_unavailable: 503
} as const
export type ErrorCode = keyof typeof ERROR_STATUS

/** `code` is an open string, so that an older app can read a newer server's errors. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  retryAfterSeconds: z.int().optional()
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>
