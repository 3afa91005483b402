import { z } from 'zod'

export const portSchema = z.coerce.number().int().min(0).max(65_535)

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
})

export const httpSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info')
})

/** Parses environment variables. An empty variable counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined)
  })
  if (result.success) return result.data
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`)
  throw new Error(`Invalid settings (see .env.example). ${problems.join('; ')}`)
}
