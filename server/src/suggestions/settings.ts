import { z } from 'zod'
import { parseSettings } from '../settings'
import { createChatCompletionsModel } from './chat-completions'
import type { SuggestionServices } from './services'

// fetch rejects a URL with credentials or a malformed header, and quotes the secret in its error.
const modelSettingsSchema = z.object({
  LLM_BASE_URL: z
    .string()
    .regex(/^https?:\/\/[^/@]+(\/|$)/, 'must start with http:// or https://, with no credentials')
    .pipe(z.url()),
  LLM_MODEL: z.string().trim(),
  LLM_API_KEY: z
    .string()
    .trim()
    .regex(/^[!-~]+$/, 'must be printable ASCII, with no spaces')
    .optional()
})

export function createSuggestionServices(environment: NodeJS.ProcessEnv): SuggestionServices {
  const hasAnySetting = Object.keys(modelSettingsSchema.shape).some((name) => environment[name])
  if (!hasAnySetting) return { languageModel: null }

  const settings = parseSettings(modelSettingsSchema, environment)
  return {
    languageModel: createChatCompletionsModel({
      baseUrl: settings.LLM_BASE_URL,
      model: settings.LLM_MODEL,
      apiKey: settings.LLM_API_KEY
    })
  }
}
