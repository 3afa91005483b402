import { SIGN_IN_CODE_LENGTH } from '@keyhako/core'

export interface OutboxMessage {
  /** Rises by one with each message. */
  id: number
  channel: 'mail' | 'sms'
  to: string
  subject: string | null
  text: string
  /** The sign-in code found in `text`. */
  code: string | null
  sentAt: string
}

type OutboxListener = (message: OutboxMessage) => void

export interface Outbox {
  addMessage(message: Pick<OutboxMessage, 'channel' | 'to' | 'subject' | 'text'>): void
  /** Newest first. */
  getMessages(): OutboxMessage[]
  /** The latest code sent to the normalized `address`. Throws if there is none. */
  getLatestCode(address: string): string
  addListener(listener: OutboxListener): void
}

const MAX_MESSAGES = 200
const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`)

/** Keeps mail and SMS in memory instead of sending them. */
export function createOutbox(): Outbox {
  let messages: OutboxMessage[] = []
  const listeners: OutboxListener[] = []

  return {
    addMessage(fields) {
      const message = {
        ...fields,
        id: (messages[0]?.id ?? 0) + 1,
        code: CODE_PATTERN.exec(fields.text)?.[0] ?? null,
        sentAt: new Date().toISOString()
      }
      messages = [message, ...messages].slice(0, MAX_MESSAGES)
      for (const listener of listeners) listener(message)
    },
    getMessages: () => messages,
    getLatestCode(address) {
      const code = messages.find((message) => message.to === address)?.code
      if (!code) throw new Error(`The outbox has no sign-in code for ${address}`)
      return code
    },
    addListener(listener) {
      listeners.push(listener)
    }
  }
}
