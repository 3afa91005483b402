import { languageSchema, type Language } from '@keyhako/core'
import type { FastifyRequest } from 'fastify'
import Negotiator from 'negotiator'
import { z } from 'zod'

const querySchema = z.object({ lang: languageSchema })

/** Takes `?lang=`, then Accept-Language, then English. */
export function selectLanguage(request: FastifyRequest): Language {
  const query = querySchema.safeParse(request.query)
  if (query.success) return query.data.lang
  const acceptedLanguage = new Negotiator(request).language(languageSchema.options)
  return languageSchema.catch('en').parse(acceptedLanguage)
}
