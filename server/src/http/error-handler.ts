import { ERROR_STATUS, type ErrorCode, type ErrorResponse } from '@keyhako/core'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { isDatabaseUnavailable } from '../database/availability'
import { describeError } from '../describe-error'
import { ApiError } from './api-error'

const MAX_MESSAGE_LENGTH = 500

const CLIENT_ERROR_CODES: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type'
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  if (error instanceof ApiError) {
    sendError(reply, error)
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_request'
    sendError(reply, new ApiError(code, error.message.slice(0, MAX_MESSAGE_LENGTH)))
  } else if (isDatabaseUnavailable(error)) {
    const { message, code } = describeError(error)
    request.log.error({ error: { message, code } }, 'PostgreSQL is unavailable')
    sendError(reply, new ApiError('service_unavailable', 'The database is unavailable'))
  } else {
    request.log.error({ error: describeError(error) }, 'Request failed')
    sendError(reply, new ApiError('internal_error', 'The server could not complete the request'))
  }
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, new ApiError('not_found', 'No route matches this method and path'))
}

function sendError(reply: FastifyReply, { code, message, retryAfterSeconds }: ApiError): void {
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds)
  reply
    .status(ERROR_STATUS[code])
    .send({ code, message, retryAfterSeconds } satisfies ErrorResponse)
}
