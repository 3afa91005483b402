import { LogController, type FastifyReply, type FastifyRequest } from 'fastify'
import { describeError } from '../describe-error'

/** Logs each request once, with its result, where Fastify's default logs its start as well. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply
  ): void {
    const { method, url, ip, log } = request
    const durationMs = Math.round(reply.elapsedTime)
    const fields = { method, url, ip, statusCode: reply.statusCode, durationMs }
    if (error) log.error({ ...fields, error: describeError(error) }, 'Response failed')
    else log.info(fields, 'Request completed')
  }
}
