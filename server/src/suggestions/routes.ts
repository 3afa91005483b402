import { randomUUID } from 'node:crypto'
import { finished } from 'node:stream'
import {
  REQUEST_TIMEOUT_MS,
  suggestionRequestSchema,
  suggestionResponseSchema
} from '@keyhako/core'
import type { FastifyReply } from 'fastify'
import { BEARER_SECURITY, createAuthenticationHook } from '../auth/authenticate'
import { consumeRateLimit } from '../auth/rate-limits'
import { describeError } from '../describe-error'
import { ApiError } from '../http/api-error'
import type { RouteRegistrar } from '../http/api-server'
import { createCatalogLoader } from './catalog-cache'
import { chargeReservation, deleteReservation, reserveRefresh } from './quota'
import { suggestSongs } from './suggest-songs'

/** Both attempts share one deadline, which leaves the network 2 s of the app's timeout. */
const DEADLINE_MS = REQUEST_TIMEOUT_MS - 2_000

/** Room for 10,000 catalogue ids and 10,000 custom songs. */
const BODY_LIMIT_BYTES = 2 * 1024 * 1024

export const registerSuggestionRoutes: RouteRegistrar = (server, services) => {
  const { database, languageModel, getNow } = services
  const loadCatalog = createCatalogLoader(database)

  server.post(
    '/ai/suggestions',
    {
      onRequest: createAuthenticationHook(services),
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: 'Suggest songs, using one of the day’s AI refreshes',
        security: BEARER_SECURITY,
        body: suggestionRequestSchema,
        response: { 200: suggestionResponseSchema }
      }
    },
    async ({ userId, body, log }, reply) => {
      if (!languageModel) {
        throw new ApiError('suggestions_unavailable', 'No language model is configured')
      }

      const signal = createDeadlineSignal(reply)
      const reservation = await reserveRefresh(database, userId, getNow(), body.timeZone)
      try {
        // A failed or abandoned call uses no quota, but the operator still pays for it.
        await consumeRateLimit(services, 'suggestionsPerUser', userId)
        const songs = await suggestSongs(languageModel, await loadCatalog(), body, signal)
        const usage = await chargeReservation(database, reservation, signal)
        const batch = { batchId: randomUUID(), createdAt: getNow().toISOString() }
        return {
          suggestions: songs.map((song) => ({ id: randomUUID(), ...song, ...batch })),
          ...usage
        }
      } catch (error) {
        await deleteReservation(database, reservation)
        if (error instanceof ApiError) throw error
        log.warn({ error: describeError(error) }, 'AI suggestions failed')
        throw new ApiError('suggestions_unavailable', 'Suggestions failed. No refresh was used')
      }
    }
  )
}

/** Aborts at the deadline, or when the caller disconnects. */
function createDeadlineSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController()
  const timer = setTimeout(
    () => controller.abort(new Error(`The model did not answer within ${DEADLINE_MS} ms`)),
    DEADLINE_MS
  )
  finished(reply.raw, () => {
    clearTimeout(timer)
    controller.abort(new Error('The caller disconnected'))
  })
  return controller.signal
}
