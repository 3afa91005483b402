import { z } from 'zod'
import type { AuthServices } from './services'
import { createSmtpMailer } from './smtp-mailer'

/** Leaves time for the reply to arrive inside the app's request timeout. */
const MAIL_TIMEOUT_MS = 10_000

export const authSettingsSchema = z.object({
  AUTH_SECRET: z.string().min(32, 'must be at least 32 characters (openssl rand -hex 32)'),
  SMTP_URL: z.string().pipe(
    z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// URL, with any password percent-encoded'
    })
  ),
  MAIL_FROM: z.string().regex(/@/, 'must contain an e-mail address')
})

export function createAuthServices(settings: z.infer<typeof authSettingsSchema>): AuthServices {
  return {
    authSecret: settings.AUTH_SECRET,
    mailer: createSmtpMailer({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      timeoutMs: MAIL_TIMEOUT_MS
    })
  }
}
