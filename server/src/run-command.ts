import { describeError } from './describe-error'

/** Runs a command-line entry point. A failure prints its message, with no stack trace, and exits 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command()
  } catch (error) {
    console.error(describeError(error).message)
    process.exit(1)
  }
}
