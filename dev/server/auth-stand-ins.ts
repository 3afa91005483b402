import type { AuthServices } from '../../server/src/auth/services'
import { createOutbox, type Outbox } from './outbox'

export function createAuthStandIns(): AuthServices & { outbox: Outbox } {
  const outbox = createOutbox()
  return {
    outbox,
    authSecret: 'development-only-secret',
    mailer: { sendMail: async (message) => outbox.addMessage({ ...message, channel: 'mail' }) },
    sms: {
      sendSms: async (message) => outbox.addMessage({ ...message, channel: 'sms', subject: null })
    }
  }
}
