import { z } from 'zod'
import { languageSchema } from './fields'
import { accountProfileSchema } from './rows'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10

const MAX_EMAIL_LENGTH = 254

/** Folds full-width characters, and removes the zero-width and direction marks of pasted text. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
}

/** U+30FC is the long vowel mark, which a Japanese keyboard types for the hyphen key. */
function removeDigitSeparators(text: string): string {
  return normalizeInput(text).replace(/[\s().\u2010-\u2015\u2212\u30FC-]/g, '')
}

/** One mailbox in lower case. The pattern allows no comma, bracket, quote or line break. */
export const emailAddressSchema = z
  .string()
  .overwrite((text) => normalizeInput(text).replace(/。/g, '.').trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(z.regexes.email, 'Expected one e-mail address')

/** E.164. A number without its country code is ambiguous, so it is rejected. */
export const phoneNumberSchema = z
  .string()
  .overwrite(removeDigitSeparators)
  .regex(/^\+[1-9]\d{6,14}$/, 'Expected a phone number that starts with + and a country code')

export const signInCodeSchema = z
  .string()
  .overwrite(removeDigitSeparators)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`)

const absentAddressSchema = z.never().optional()
const emailFields = { email: emailAddressSchema, phone: absentAddressSchema }
const phoneFields = { phone: phoneNumberSchema, email: absentAddressSchema }

export type SignInAddress = { email: string; phone?: never } | { phone: string; email?: never }

export const authMethodsResponseSchema = z.object({ phone: z.boolean() })
export type AuthMethodsResponse = z.infer<typeof authMethodsResponseSchema>

export const codeRequestSchema = z.union(
  [
    z.object({ ...emailFields, language: languageSchema.optional() }),
    z.object({ ...phoneFields, language: languageSchema.optional() })
  ],
  'Expected either email or phone, and an optional language of "en" or "ja"'
)
export type CodeRequest = z.infer<typeof codeRequestSchema>

export const signInRequestSchema = z.union(
  [
    z.object({ ...emailFields, code: signInCodeSchema }),
    z.object({ ...phoneFields, code: signInCodeSchema })
  ],
  'Expected either email or phone, and code as a string'
)
export type SignInRequest = z.infer<typeof signInRequestSchema>

export const signInResponseSchema = z.object({ token: z.string(), profile: accountProfileSchema })
export type SignInResponse = z.infer<typeof signInResponseSchema>
