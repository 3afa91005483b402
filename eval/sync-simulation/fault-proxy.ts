import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text as readText } from 'node:stream/consumers'
import type { TemporaryServer } from '../../dev/server/temporary-server'

export interface ProxyResponse {
  statusCode: number
  body: string
}

export interface ProxyRequest {
  /** Such as "POST /sync". */
  route: string
  body: string
  /** Delivers the request to the API. It can be called late, or more than once. */
  forwardRequest(replacementBody?: string): Promise<ProxyResponse>
}

export interface FaultProxy {
  url: string
  /** Replace it to inject faults. A null result closes the connection with no response. */
  handleRequest(request: ProxyRequest): Promise<ProxyResponse | null>
  stopProxy(): void
}

/** Starts an HTTP proxy on loopback, between one phone and `api`. */
export async function startFaultProxy(api: Pick<TemporaryServer, 'server'>): Promise<FaultProxy> {
  async function readRequest(message: IncomingMessage): Promise<ProxyRequest> {
    const body = await readText(message)
    const { authorization = '', 'content-type': contentType = 'text/plain' } = message.headers
    return {
      route: `${message.method} ${message.url!.split('?')[0]}`,
      body,
      forwardRequest: (payload = body) =>
        api.server.inject({
          method: message.method as 'GET' | 'POST' | 'DELETE',
          url: message.url!,
          headers: { authorization, 'content-type': contentType },
          payload
        })
    }
  }

  const server = createServer(async (message, serverResponse) => {
    // Reading fails if the proxy is stopped during a request.
    const response = await readRequest(message).then(proxy.handleRequest, () => null)
    if (response) serverResponse.writeHead(response.statusCode).end(response.body)
    else serverResponse.destroy()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const proxy: FaultProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handleRequest: (request) => request.forwardRequest(),
    stopProxy: () => server.close().closeAllConnections()
  }
  return proxy
}
