import { execFileSync, spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

export interface ServerProcess {
  url: string
  childProcess: ChildProcess
  /** The most recent stdout and stderr. */
  getOutput(): string
  /** Sends `signal`, by default SIGTERM, and resolves to the exit code. */
  stopServer(signal?: NodeJS.Signals): Promise<number | null>
}

class ServerExitError extends Error {
  constructor(
    readonly exitCode: number | null,
    readonly output: string
  ) {
    super(`The server exited with code ${exitCode} before listening: ${output}`)
  }
}

export const SERVER_DIRECTORY = join(import.meta.dirname, '../../server')

const MAX_OUTPUT_CHUNKS = 1_000
/** A developer's own Keyhako settings are not inherited, because they can name real services. */
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|USER|TMPDIR|PG[A-Z]+)$/

/** Runs `npm run build`, and returns the path of the built entry point. */
export function buildReleaseServer(): string {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' })
  return join(SERVER_DIRECTORY, 'dist/main.js')
}

/** Runs a Fastify entry point on loopback, on a free port unless `settings` has a PORT. */
export async function startServerProcess(
  entryPath: string,
  settings: NodeJS.ProcessEnv
): Promise<ServerProcess> {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : []
  const inheritedEntries = Object.entries(process.env).filter(([name]) =>
    INHERITED_VARIABLE_PATTERN.test(name)
  )
  const childProcess = spawn(process.execPath, [...loaderArguments, entryPath], {
    // This directory has no .env file.
    cwd: import.meta.dirname,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...Object.fromEntries(inheritedEntries),
      PORT: '0',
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
    closed.then(() => reject(new ServerExitError(childProcess.exitCode, getOutput())), reject)
  })

  async function stopServer(signal?: NodeJS.Signals): Promise<number | null> {
    childProcess.kill(signal)
    await closed
    return childProcess.exitCode
  }
  return { url, childProcess, getOutput, stopServer }
}
