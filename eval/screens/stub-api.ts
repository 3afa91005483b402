import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { POPULAR_LIST_SIZE, type CatalogResponse, type PopularResponse } from '@keyhako/core'
import { createSyntheticCatalog } from '../support/catalog-fixtures'

const periodStart = '2026-04-01'

const RESPONSES_BY_PATH: Record<string, CatalogResponse | PopularResponse> = {
  '/catalog': { songs: [], updatedAt: `${periodStart}T00:00:00.000Z`, hasMore: false },
  '/popular': {
    periodStart,
    entries: createSyntheticCatalog(POPULAR_LIST_SIZE)
      .reverse()
      .map((song, index) => ({ rank: index + 1, catalogSongId: song.id, periodStart }))
  }
}

/** Answers a launch's two requests: no change to the catalogue, and a ranking of synthetic songs. */
export async function startStubApi(): Promise<{ url: string; stopServer(): void }> {
  const server = createServer((request, response) => {
    const body = RESPONSES_BY_PATH[request.url!.split('?')[0]!]
    response.writeHead(body ? 200 : 404, { 'content-type': 'application/json' })
    response.end(JSON.stringify(body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  return { url: `http://127.0.0.1:${port}`, stopServer: () => void server.close() }
}
