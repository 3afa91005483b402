import { z } from 'zod'
import type { RouteRegistrar } from '../http/api-server'

const healthResponseSchema = z.object({ status: z.literal('ok') })

export const registerHealthRoutes: RouteRegistrar = (server, { database }) => {
  server.get(
    '/health',
    {
      schema: { summary: 'Check that PostgreSQL answers', response: { 200: healthResponseSchema } }
    },
    async () => {
      await database.execute('select 1')
      return { status: 'ok' as const }
    }
  )
}
