import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

interface ReceivedMessage {
  recipients: string[]
  source: string
}

export interface SmtpInbox {
  url: string
  stalledRecipients: string[]
  getLatestMessage(email: string): ReceivedMessage | undefined
  getLatestCode(email: string): string | undefined
  stopServer(): Promise<void>
}

/**
 * Starts a real SMTP server on loopback. It rejects a recipient that starts with "rejected", and
 * never answers for one that starts with "stalled".
 */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messages: ReceivedMessage[] = []
  const stalledRecipients: string[] = []
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      if (address.startsWith('stalled')) stalledRecipients.push(address)
      else if (address.startsWith('rejected')) callback(new Error(`No mailbox for ${address}`))
      else callback()
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      messages.push({ recipients, source: await text(stream) })
      callback()
    }
  })
  // A client that times out resets its connection.
  smtpServer.on('error', () => {})
  const listener = smtpServer.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  const getLatestMessage = (email: string): ReceivedMessage | undefined =>
    messages.findLast(({ recipients }) => recipients.includes(email))
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stalledRecipients,
    getLatestMessage,
    getLatestCode: (email) => /code is (\d{6})/.exec(getLatestMessage(email)?.source ?? '')?.[1],
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve))
  }
}
