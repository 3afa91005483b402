import { REQUEST_TIMEOUT_MS, errorResponseSchema, type ErrorCode } from '@keyhako/core'
import axios, { type AxiosResponse } from 'axios'
import type { z } from 'zod'

/** 'offline' covers no network, a timeout, and any reply that is not from our server. */
export type RequestErrorCode = ErrorCode | 'offline'

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSeconds?: number
  ) {
    super(`Request failed with code ${code}`)
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): error is RequestError {
  return error instanceof RequestError && error.code === code
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE'
  path: string
  query?: Record<string, string | null>
  body?: unknown
}

/** Both request methods reject with a RequestError. */
export interface ApiClient {
  fetchJson<Reply>(request: ApiRequest, replySchema: z.ZodType<Reply>): Promise<Reply>
  /** For the calls that answer 204. */
  sendCommand(request: ApiRequest): Promise<void>
  /** Sets the token of later calls. `onRejected` runs if the server refuses it while it is current. */
  setSession(session: ApiSession | null): void
}

export interface ApiSession {
  token: string
  onRejected(): void
}

export function createApiClient(baseUrl: string): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null
  })
  let currentSession: ApiSession | null = null

  async function sendRequest(
    { method, path, query, body }: ApiRequest,
    expectedStatus: number
  ): Promise<unknown> {
    const session = currentSession
    const headers = {
      Authorization: session && `Bearer ${session.token}`,
      'Content-Type': body === undefined ? false : 'application/json'
    }
    let response: AxiosResponse<unknown>
    try {
      response = await httpClient.request({ method, url: path, params: query, data: body, headers })
    } catch {
      throw new RequestError('offline')
    }
    if (response.status === expectedStatus) return response.data

    const error = readErrorResponse(response)
    if (error.code === 'unauthorized' && session === currentSession) session?.onRejected()
    throw error
  }

  return {
    async fetchJson(request, replySchema) {
      const result = replySchema.safeParse(await sendRequest(request, 200))
      if (!result.success) throw new RequestError('offline')
      return result.data
    },
    async sendCommand(request) {
      await sendRequest(request, 204)
    },
    setSession(session) {
      currentSession = session
    }
  }
}

function readErrorResponse(response: AxiosResponse<unknown>): RequestError {
  const { data } = errorResponseSchema.safeParse(response.data)
  return data
    ? new RequestError(data.code as ErrorCode, data.retryAfterSeconds)
    : new RequestError('offline')
}
