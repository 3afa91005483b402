import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'

/**
 * Starts a real SMTP server on loopback. It rejects a recipient that starts with "rejected", and
 * never answers for one that starts with "stalled".
 */
export async function startSmtpInbox() {
  const messages = []
  const stalledRecipients = []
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

  const getLatestMessage = (email) =>
    messages.findLast(({ recipients }) => recipients.includes(email))
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stalledRecipients,
    getLatestMessage,
    getLatestCode: (email) => /code is (\d{6})/.exec(getLatestMessage(email).source)[1],
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve))
  }
}
