import { describeError } from '../describe-error'
import type { ApiServer } from './api-server'

/** Starts listening and returns the server's URL. */
export async function startListening(
  server: ApiServer,
  host: string,
  port: number
): Promise<string> {
  try {
    return await server.listen({ host, port })
  } catch (error) {
    if (describeError(error).code !== 'EADDRINUSE') throw error
    throw new Error(`Port ${port} is in use. Stop the process that holds it, or set PORT.`)
  }
}
