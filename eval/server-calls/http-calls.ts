import {
  MAX_SUGGESTION_PERFORMANCES,
  type CatalogResponse,
  type CatalogSong,
  type SuggestionRequest
} from '@keyhako/core'

/** Reads the whole response, and throws on an error status so that no failure is timed. */
export async function fetchText(url: string, request?: RequestInit): Promise<string> {
  const response = await fetch(url, request)
  const text = await response.text()
  if (!response.ok) throw new Error(`${url} answered HTTP ${response.status}: ${text}`)
  return text
}

/** Downloads every page after `cursor`, and returns the next cursor. */
export async function downloadCatalog(baseUrl: string, cursor = ''): Promise<string> {
  const page: CatalogResponse = JSON.parse(
    await fetchText(`${baseUrl}/catalog?updatedAfter=${cursor}`)
  )
  return page.hasMore ? downloadCatalog(baseUrl, page.updatedAt) : page.updatedAt
}

export function requestSuggestions(
  baseUrl: string,
  token: string,
  knownSongs: CatalogSong[]
): Promise<string> {
  const request: SuggestionRequest = {
    performances: knownSongs
      .slice(0, MAX_SUGGESTION_PERFORMANCES)
      .map(({ title, artist }) => ({ title, artist, rating: 4, tags: ['closer'] })),
    range: { low: 48, high: 67 },
    timeZone: 'Asia/Tokyo',
    excludedCatalogIds: knownSongs.map(({ id }) => id)
  }
  return fetchText(`${baseUrl}/ai/suggestions`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(request)
  })
}
