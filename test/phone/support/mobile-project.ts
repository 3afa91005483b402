import { execFile } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..')
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile')

const CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/react-native/cli.js')

export const runExecutable = promisify(execFile)

export function runMobileScript(scriptPath: string, args: string[], environment = {}) {
  return runExecutable(process.execPath, [...process.execArgv, scriptPath, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined, ...environment }
  })
}

export function runReactNativeCli(args: string[], environment = {}) {
  return runMobileScript(CLI_PATH, args, environment)
}

export function readMobileFile(relativePath: string) {
  return readFileSync(path.join(MOBILE_DIRECTORY, relativePath))
}

/** The directory is deleted after the enclosing suite. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'keyhako-phone-'))
  afterAll(() => rmSync(directory, { recursive: true }))
  return directory
}
