import Fastify from 'fastify'
import { buildReleaseServer, startServerProcess } from '../../dev/server/server-process'
import { buildStandInReply } from '../../dev/server/suggestion-stand-ins'
import { startSmtpInbox } from '../../test/shared/smtp-inbox'
import type { TemporaryCluster } from './cluster'

/** The built release server, with a mail server and a model on loopback. */
export interface Deployment {
  url: string
  cluster: TemporaryCluster
  /** While true, the model accepts requests and never answers them. */
  isModelStalled: boolean
  /** Resolves to the exit code. */
  stopServer(signal: NodeJS.Signals): Promise<number | null>
  /** Starts the server again on the same port, as a process supervisor would. */
  restartServer(): Promise<void>
  stopDeployment(): Promise<void>
}

export async function startDeployment(cluster: TemporaryCluster): Promise<Deployment> {
  const entryPath = buildReleaseServer()
  const inbox = await startSmtpInbox()
  const modelServer = Fastify({ forceCloseConnections: true })
  modelServer.post<{ Body: { messages: { content: string }[] } }>(
    '/chat/completions',
    ({ body }, reply) => {
      if (deployment.isModelStalled) return
      const content = buildStandInReply(JSON.parse(body.messages.at(-1)!.content))
      reply.send({ choices: [{ message: { content } }] })
    }
  )

  const settings = {
    DATABASE_URL: cluster.databaseUrl,
    SMTP_URL: inbox.url,
    LLM_BASE_URL: await modelServer.listen({ host: '127.0.0.1', port: 0 }),
    LLM_MODEL: 'stand-in'
  }
  let server = await startServerProcess(entryPath, settings)

  const deployment: Deployment = {
    url: server.url,
    cluster,
    isModelStalled: false,
    stopServer: (signal) => server.stopServer(signal),
    async restartServer() {
      server = await startServerProcess(entryPath, { ...settings, PORT: new URL(server.url).port })
    },
    async stopDeployment() {
      await Promise.all([server.stopServer('SIGKILL'), inbox.stopServer(), modelServer.close()])
    }
  }
  return deployment
}
