import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

export interface ServerProcess {
  url: string
  childProcess: ChildProcess
  /** The most recent stdout and stderr. */
  getOutput(): string
  stopServer(): Promise<void>
}

const RELEASE_ENTRY_PATH = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url))
const MAX_OUTPUT_CHUNKS = 10_000

/** Runs a Fastify entry point, by default the release server, on a free loopback port. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv & { DATABASE_URL: string; SMTP_URL: string },
  entryPath = RELEASE_ENTRY_PATH
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      AUTH_SECRET: 'secret-of-a-temporary-server-process',
      MAIL_FROM: 'codes@example.com',
      ...settings
    }
  })
  const closed = once(childProcess, 'close')
  const outputChunks: string[] = []
  const getOutput = (): string => outputChunks.join('')

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [childProcess.stdout, childProcess.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        if (outputChunks.push(chunk) > MAX_OUTPUT_CHUNKS) outputChunks.shift()
        const listeningUrl = /Server listening at ([^"]+)"/.exec(chunk)?.[1]
        if (listeningUrl) resolve(listeningUrl)
      })
    }
    closed.then(
      () => reject(new Error(`${entryPath} exited before listening: ${getOutput()}`)),
      reject
    )
  })

  async function stopServer(): Promise<void> {
    childProcess.kill()
    await closed
  }
  return { url, childProcess, getOutput, stopServer }
}
