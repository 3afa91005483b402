import { modelReplySchema, type SuggestionPrompt } from '@keyhako/core'
import { z } from 'zod'
import { describeError } from '../describe-error'
import type { LanguageModel } from './services'

interface ChatCompletionsSettings {
  /** The URL that `/chat/completions` is appended to. It usually ends in `/v1`. */
  baseUrl: string
  model: string
  apiKey?: string
}

/** A batch is about 3 KB. The rest is room for a model that also returns its reasoning. */
const MAX_RESPONSE_BYTES = 256 * 1024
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
      const response = await sendRequest(url, { method: 'POST', headers, body, signal })
      if (!response.ok) {
        await response.body?.cancel()
        throw new Error(`The server at LLM_BASE_URL answered HTTP ${response.status}`)
      }
      return extractContent(await readBoundedText(response))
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

async function sendRequest(url: URL, request: RequestInit): Promise<Response> {
  try {
    // A redirect would send a singer's history to an address that the operator did not set.
    return await fetch(url, { ...request, redirect: 'manual' })
  } catch (error) {
    // A network error's own message is only "fetch failed".
    if (!(error instanceof TypeError)) throw error
    throw new Error(`Cannot reach LLM_BASE_URL: ${describeError(error.cause).message}`)
  }
}

async function readBoundedText(response: Response): Promise<string> {
  const chunks: Uint8Array[] = []
  let byteCount = 0
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`The server at LLM_BASE_URL sent more than ${MAX_RESPONSE_BYTES} bytes`)
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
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
