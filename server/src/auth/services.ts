export interface MailMessage {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>
}

export interface SmsMessage {
  to: string
  text: string
}

export interface Sms {
  sendSms(message: SmsMessage): Promise<void>
}

export interface AuthServices {
  /** The HMAC key for sign-in codes and rate limit keys. Every server process uses the same one. */
  authSecret: string
  mailer: Mailer
  /** Phone sign-in is offered only when this is set. */
  sms?: Sms
}
