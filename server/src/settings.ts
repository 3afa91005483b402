import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { z } from 'zod'

type Variables = Record<string, string>

const ENVIRONMENT_FILE = '.env'

export const portSchema = z.coerce
  .number('must be a number from 0 to 65535')
  .int()
  .min(0)
  .max(65_535)

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
})

export const httpSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  /** The proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (addresses) => addresses.every((address) => proxyAddressSchema.safeParse(address).success),
      'must be IP addresses or CIDR ranges, separated by commas'
    )
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info')
})

/** The process's environment, over the `.env` file of the working directory if there is one. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (!existsSync(ENVIRONMENT_FILE)) return process.env
  // TextDecoder drops the byte order mark that some editors add, which `--env-file` does not.
  return { ...parseEnv(new TextDecoder().decode(readFileSync(ENVIRONMENT_FILE))), ...process.env }
}

/** A group that parses to null when none of its variables is set. Setting only some is an error. */
export function createOptionalSettingsSchema<Schema extends z.ZodObject>(
  schema: Schema
): z.ZodType<z.output<Schema> | null> {
  const names = Object.keys(schema.shape)
  return z.preprocess(
    (variables: Variables) => (names.some((name) => name in variables) ? variables : null),
    schema.nullable()
  )
}

/** Gives every group the whole environment, so that one parse reports the problems of them all. */
export function combineSettingsSchemas<Groups extends Record<string, z.ZodType>>(
  groups: Groups
): z.ZodType<z.output<z.ZodObject<Groups>>> {
  return z.preprocess(
    (variables) => Object.fromEntries(Object.keys(groups).map((group) => [group, variables])),
    z.object(groups) as z.ZodObject<Groups>
  )
}

/** Parses environment variables. Values are trimmed, and an empty variable counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv
): z.output<Schema> {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()])
  const result = schema.safeParse(Object.fromEntries(entries.filter(([, value]) => value)), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined)
  })
  if (result.success) return result.data
  const problems = result.error.issues.map(
    ({ path, message }) => `${String(path.at(-1))}: ${message}`
  )
  throw new Error(`Invalid settings (see .env.example). ${problems.join('; ')}`)
}
