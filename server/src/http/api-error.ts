import type { ErrorCode } from '@keyhako/core'

/** An expected failure. Its code and message are sent to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number
  ) {
    super(message)
  }
}
