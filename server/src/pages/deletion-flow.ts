import {
  emailAddressSchema,
  phoneNumberSchema,
  signInCodeSchema,
  type Language,
  type SignInAddress
} from '@keyhako/core'
import type { FastifyBaseLogger } from 'fastify'
import { deleteAccount } from '../auth/accounts'
import { requestCode } from '../auth/request-code'
import { runWithVerifiedCode } from '../auth/verify-code'
import { describeError } from '../describe-error'
import { ApiError } from '../http/api-error'
import type { ServerServices } from '../services'

type DeletionError =
  | { reason: 'invalidEmail' | 'invalidEmailOrPhone' | 'invalidCode' | 'unavailable' }
  | { reason: 'rateLimited'; retryAfterSeconds: number }

export interface DeletionState {
  step: 'address' | 'code' | 'deleted' | 'notFound'
  address: string
  error?: DeletionError
}

interface Submission {
  address: string
  /** Absent in the first step. */
  code?: string
  language: Language
  callerNetwork: string
  logger: FastifyBaseLogger
}

/** Sends a code, or checks it and deletes the account. A failure returns to the submitted step. */
export async function submitDeletionStep(
  services: ServerServices,
  submission: Submission
): Promise<DeletionState> {
  const { address, code, language, callerNetwork, logger } = submission
  const step = code === undefined ? 'address' : 'code'
  const signInAddress = parseAddress(services, address)
  if (!signInAddress) {
    const reason = services.sms ? 'invalidEmailOrPhone' : 'invalidEmail'
    return { step: 'address', address, error: { reason } }
  }

  try {
    if (step === 'code') return await confirmDeletion(services, signInAddress, submission)
    await requestCode(services, { ...signInAddress, language }, callerNetwork, logger)
    return { step: 'code', address }
  } catch (error) {
    if (error instanceof ApiError) return { step, address, error: getDeletionError(error) }
    logger.error({ error: describeError(error) }, 'Account deletion failed')
    return { step, address, error: { reason: 'unavailable' } }
  }
}

async function confirmDeletion(
  services: ServerServices,
  signInAddress: SignInAddress,
  submission: Submission
): Promise<DeletionState> {
  const address = signInAddress.email ?? signInAddress.phone
  const code = signInCodeSchema.safeParse(submission.code).data
  if (!code) return { step: 'code', address, error: { reason: 'invalidCode' } }

  const attempt = { address, code, callerNetwork: submission.callerNetwork }
  const hadAccount = await runWithVerifiedCode(services, attempt, (transaction) =>
    deleteAccount(transaction, services.authSecret, { address })
  )
  return { step: hadAccount ? 'deleted' : 'notFound', address }
}

function parseAddress({ sms }: ServerServices, text: string): SignInAddress | null {
  const email = emailAddressSchema.safeParse(text).data
  if (email) return { email }
  const phone = phoneNumberSchema.safeParse(text).data
  return phone && sms ? { phone } : null
}

function getDeletionError({ code, retryAfterSeconds }: ApiError): DeletionError {
  if (retryAfterSeconds !== undefined) return { reason: 'rateLimited', retryAfterSeconds }
  return { reason: code === 'invalid_code' ? 'invalidCode' : 'unavailable' }
}
