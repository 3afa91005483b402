import { buildSuggestionPrompt } from '@keyhako/core'
import Fastify from 'fastify'
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest'
import { parseSettings } from '../../../server/src/settings'
import {
  createSuggestionServices,
  modelSettingsSchema
} from '../../../server/src/suggestions/settings'

const PROMPT = buildSuggestionPrompt({ performances: [], range: null, timeZone: 'UTC' }, [
  { title: 'チェリー', artist: 'スピッツ' }
])
const CONTENT = '{"suggestions":[{"title":"チェリー","artist":"スピッツ","reason":"歌いやすい"}]}'

const handleRequest = vi.fn()
const modelServer = Fastify({ forceCloseConnections: true }).post('/*', (request, reply) =>
  handleRequest(request, reply)
)
let modelUrl

beforeAll(async () => {
  modelUrl = await modelServer.listen({ host: '127.0.0.1', port: 0 })
})
beforeEach(() => {
  handleRequest.mockReset().mockResolvedValue(createCompletion())
})
afterAll(() => modelServer.close())

function createCompletion(messageFields = {}, finishReason = 'stop') {
  const message = { role: 'assistant', content: CONTENT, refusal: null, ...messageFields }
  return {
    object: 'chat.completion',
    choices: [{ index: 0, message, finish_reason: finishReason }]
  }
}

function callModel(settings = {}, signal = new AbortController().signal) {
  const environment = { LLM_BASE_URL: `${modelUrl}/v1`, LLM_MODEL: 'test-model', ...settings }
  const { languageModel } = createSuggestionServices(
    parseSettings(modelSettingsSchema, environment)
  )
  return languageModel.completePrompt(PROMPT, signal)
}

const getLastRequest = () => handleRequest.mock.lastCall[0]

test('a complete reply gives its content', async () => {
  expect(await callModel()).toBe(CONTENT)
})

test('the request has a strict schema and no token limit', async () => {
  await callModel()
  const text = { type: 'string' }
  const items = {
    type: 'object',
    properties: { title: text, artist: text, reason: text },
    required: ['title', 'artist', 'reason'],
    additionalProperties: false
  }
  const schema = {
    type: 'object',
    properties: { suggestions: { type: 'array', items } },
    required: ['suggestions'],
    additionalProperties: false
  }
  expect(getLastRequest().body).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: PROMPT.instructions },
      { role: 'user', content: JSON.stringify(PROMPT.data) }
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'song_suggestions', strict: true, schema }
    }
  })
})

test.each([
  ['/v1', '/v1/chat/completions'],
  ['/v1/', '/v1/chat/completions'],
  ['', '/chat/completions'],
  ['/v1?api-version=1', '/v1/chat/completions?api-version=1']
])('the base path "%s" is called at %s', async (basePath, expectedUrl) => {
  await callModel({ LLM_BASE_URL: modelUrl + basePath })
  expect(getLastRequest().url).toBe(expectedUrl)
})

test.each([
  ['test-key', 'Bearer test-key'],
  ['', undefined]
])('the API key "%s" gives the authorization header %s', async (apiKey, expectedHeader) => {
  await callModel({ LLM_API_KEY: apiKey })
  expect(getLastRequest().headers.authorization).toBe(expectedHeader)
})

test.each([
  ['null content', createCompletion({ content: null })],
  ['a refusal', createCompletion({ refusal: 'I cannot help with that' })],
  ['finish_reason length', createCompletion({}, 'length')],
  ['finish_reason content_filter', createCompletion({}, 'content_filter')],
  ['no choices', { choices: [] }],
  ['an HTML page', '<html>Gateway</html>']
])('a reply with %s is malformed output', async (_name, body) => {
  handleRequest.mockResolvedValue(body)
  expect(await callModel()).toBeNull()
})

test.each([400, 401, 429, 500, 503])(
  'HTTP %i rejects, without the response body',
  async (status) => {
    handleRequest.mockImplementation((_request, reply) =>
      reply.status(status).send({ error: 'secret' })
    )
    await expect(callModel()).rejects.toThrow(new RegExp(`^LLM_BASE_URL answered HTTP ${status}$`))
  }
)

test('a dropped connection rejects with its cause', async () => {
  handleRequest.mockImplementation((request) => void request.socket.destroy())
  await expect(callModel()).rejects.toThrow('Cannot reach LLM_BASE_URL: other side closed')
})

test('a redirect is not followed', async () => {
  handleRequest.mockImplementationOnce((_request, reply) => reply.redirect('/other', 307))
  await expect(callModel()).rejects.toThrow('HTTP 307')
  expect(handleRequest).toHaveBeenCalledTimes(1)
})

test('an oversized reply rejects before it has ended', async () => {
  handleRequest.mockImplementation((_request, reply) => void reply.raw.write(' '.repeat(300_000)))
  await expect(callModel()).rejects.toThrow('more than 262144 bytes')
})

test('aborting the signal ends a reply that has stalled', async () => {
  const controller = new AbortController()
  handleRequest.mockImplementation((_request, reply) => {
    reply.raw.write('{"choices":', () => controller.abort(new Error('Deadline')))
  })
  await expect(callModel({}, controller.signal)).rejects.toThrow('Deadline')
})
