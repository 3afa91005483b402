import { z } from 'zod'
import { createOptionalSettingsSchema } from '../settings'
import { createChatCompletionsModel } from './chat-completions'
import type { SuggestionServices } from './services'

// fetch rejects a URL with credentials or a malformed header, and quotes the secret in its error.
export const modelSettingsSchema = createOptionalSettingsSchema(
  z.object({
    LLM_BASE_URL: z
      .string()
      .regex(/^https?:\/\/[^/@]+(\/|$)/, 'must start with http:// or https://, with no credentials')
      .pipe(z.url()),
    LLM_MODEL: z.string(),
    LLM_API_KEY: z
      .string()
      .regex(/^[!-~]+$/, 'must be printable ASCII, with no spaces')
      .optional()
  })
)

export function createSuggestionServices(
  settings: z.infer<typeof modelSettingsSchema>
): SuggestionServices {
  if (!settings) return { languageModel: null }
  return {
    languageModel: createChatCompletionsModel({
      baseUrl: settings.LLM_BASE_URL,
      model: settings.LLM_MODEL,
      apiKey: settings.LLM_API_KEY
    })
  }
}
