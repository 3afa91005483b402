import { DrizzleQueryError } from 'drizzle-orm'

export interface ErrorDescription {
  message: string
  code?: string
  stack?: string
}

/** The parts of an error that are safe to log. Drizzle's own message holds the query's parameters. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof DrizzleQueryError) return describeError(error.cause)
  if (error instanceof AggregateError) return describeError(error.errors[0])
  if (!(error instanceof Error)) return { message: String(error) }
  const { message, code, stack } = error as NodeJS.ErrnoException
  return { message, code, stack }
}
