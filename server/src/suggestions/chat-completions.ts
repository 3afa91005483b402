import { modelReplySchema, type SuggestionPrompt } from '@keyhako/core'
import { z } from 'zod'
import { fetchText } from '../http/fetch-text'
import type { LanguageModel } from './services'

interface ChatCompletionsSettings {
  /** The URL that `/chat/completions` is appended to. It usually ends in `/v1`. */
  baseUrl: string
  model: string
  apiKey?: string
}

const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter']

const { $schema, ...replyJsonSchema } = z.toJSONSchema(modelReplySchema)

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() })
    })
  )
})

/** A client for the OpenAI-compatible `POST /chat/completions`. */
export function createChatCompletionsModel({
  baseUrl,
  model,
  apiKey
}: ChatCompletionsSettings): LanguageModel {
  const url = new URL(baseUrl)
  url.pathname = url.pathname.replace(/\/*$/, '/chat/completions')
  const headers = new Headers({ 'content-type': 'application/json' })
  if (apiKey) headers.set('authorization', `Bearer ${apiKey}`)

  return {
    async completePrompt(prompt, signal) {
      const body = JSON.stringify(buildRequestBody(model, prompt))
      const endpointName = 'LLM_BASE_URL'
      return extractContent(
        await fetchText({ endpointName, url, method: 'POST', headers, body, signal })
      )
    }
  }
}

/** It sets no token limit, because no field for one is accepted by every compatible server. */
function buildRequestBody(model: string, { instructions, data }: SuggestionPrompt): object {
  return {
    model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(data) }
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'song_suggestions', strict: true, schema: replyJsonSchema }
    }
  }
}

function extractContent(responseText: string): string | null {
  try {
    const [choice] = completionSchema.parse(JSON.parse(responseText)).choices
    if (!choice || choice.message.refusal) return null
    if (INCOMPLETE_FINISH_REASONS.includes(choice.finish_reason ?? '')) return null
    return choice.message.content ?? null
  } catch {
    return null
  }
}
