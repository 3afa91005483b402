import { z } from 'zod'
import { ApiError } from '../http/api-error'
import type { RouteRegistrar } from '../http/api-server'

const healthResponseSchema = z.object({ status: z.literal('ok') })

export const registerHealthRoutes: RouteRegistrar = (server, { database }) => {
  server.get(
    '/health',
    {
      schema: { summary: 'Check that PostgreSQL answers', response: { 200: healthResponseSchema } }
    },
    async () => {
      try {
        await database.execute('select 1')
      } catch {
        throw new ApiError('service_unavailable', 'PostgreSQL is not answering')
      }
      return { status: 'ok' as const }
    }
  )
}
