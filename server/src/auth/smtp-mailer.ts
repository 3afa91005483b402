import { createTransport } from 'nodemailer'
import pTimeout from 'p-timeout'
import type { Mailer } from './services'

interface SmtpOptions {
  url: string
  from: string
  timeoutMs: number
}

export function createSmtpMailer({ url, from, timeoutMs }: SmtpOptions): Mailer {
  // These timeouts close a stalled socket. Each covers one step, so pTimeout bounds their sum.
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs
  })
  return {
    async sendMail(message) {
      await pTimeout(transport.sendMail({ ...message, from }), { milliseconds: timeoutMs })
    }
  }
}
