import type { CodeRequest } from '@keyhako/core'
import type { FastifyBaseLogger } from 'fastify'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'
import { formatCodeMessages } from './code-messages'
import { createCode } from './codes'
import { consumeRateLimit, refundRateLimit } from './rate-limits'

/** Sends a new code. It never reads `users`, so it cannot reveal whether the account exists. */
export async function requestCode(
  services: ServerServices,
  request: CodeRequest,
  callerNetwork: string,
  logger: FastifyBaseLogger
): Promise<void> {
  const address = request.email ?? request.phone
  const sendCode = createCodeSender(services, request)
  await consumeRateLimit(services, 'codesPerCaller', callerNetwork)
  await consumeRateLimit(services, 'codesPerAddress', address)
  const code = await createCode(services, address)

  try {
    await sendCode(code)
  } catch (error) {
    // The error's message is left out, because a mail server quotes the recipient in it.
    const { name, code: errorCode, responseCode } = error as Record<string, unknown>
    logger.error({ error: { name, code: errorCode, responseCode } }, 'Code delivery failed')
    await refundRateLimit(services, 'codesPerAddress', address)
    throw new ApiError('delivery_failed', 'The code could not be sent')
  }
}

function createCodeSender(
  { mailer, sms }: ServerServices,
  { email, phone, language = 'en' }: CodeRequest
): (code: string) => Promise<void> {
  if (email !== undefined) {
    return (code) => {
      const { mailSubject, mailText } = formatCodeMessages(code, language)
      return mailer.sendMail({ to: email, subject: mailSubject, text: mailText })
    }
  }
  if (!sms) throw new ApiError('phone_sign_in_unavailable', 'This server cannot send SMS')
  return (code) => sms.sendSms({ to: phone, text: formatCodeMessages(code, language).smsText })
}
