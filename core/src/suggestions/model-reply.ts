import { z } from 'zod'
import { MAX_LENGTH, MAX_REASON_LENGTH, SUGGESTION_COUNT, type AiSuggestion } from '../contract'
import { getSongIdentity, sanitizeText } from '../text'
import type { KnownSongs } from './known-songs'
import type { SuggestionCatalog } from './suggestion-catalog'

const modelSuggestionSchema = z.object({
  title: z.string(),
  artist: z.string(),
  reason: z.string()
})
type ModelSuggestion = z.infer<typeof modelSuggestionSchema>

export const modelReplySchema = z.object({ suggestions: z.array(modelSuggestionSchema) })

export type SuggestedSong = Pick<AiSuggestion, 'title' | 'artist' | 'reason' | 'catalogSongId'>

/** White space, control characters, and the marks that reorder the text around them. */
const SEPARATOR_PATTERN = /[\s\p{Cc}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gu

/** The new, distinct songs in the model's output. Malformed output has none. */
export function readModelReply(
  content: string,
  catalog: SuggestionCatalog,
  knownSongs: KnownSongs
): SuggestedSong[] {
  const songsByIdentity = new Map<string, SuggestedSong>()
  for (const suggestion of parseModelReply(content).map(sanitizeSuggestion)) {
    if (!suggestion.title || !suggestion.artist || !suggestion.reason) continue

    const catalogSong = catalog.matchSong(suggestion.title, suggestion.artist)
    if (catalogSong && knownSongs.catalogIds.has(catalogSong.id)) continue

    const { title, artist } = catalogSong ?? suggestion
    const identity = getSongIdentity({ title, artist })
    if (knownSongs.hasSong(title, artist) || songsByIdentity.has(identity)) continue

    const catalogSongId = catalogSong?.id ?? null
    songsByIdentity.set(identity, { title, artist, reason: suggestion.reason, catalogSongId })
    if (songsByIdentity.size === SUGGESTION_COUNT) break
  }
  return [...songsByIdentity.values()]
}

function parseModelReply(content: string): ModelSuggestion[] {
  try {
    return modelReplySchema.parse(JSON.parse(content)).suggestions
  } catch {
    return []
  }
}

function sanitizeSuggestion({ title, artist, reason }: ModelSuggestion): ModelSuggestion {
  return {
    title: sanitizeLine(title, MAX_LENGTH.title),
    artist: sanitizeLine(artist, MAX_LENGTH.artist),
    reason: sanitizeLine(reason, MAX_REASON_LENGTH)
  }
}

function sanitizeLine(text: string, maxLength: number): string {
  const codePoints = Array.from(sanitizeText(text.replace(SEPARATOR_PATTERN, ' ')))
  if (codePoints.length <= maxLength) return codePoints.join('')
  return `${codePoints.slice(0, maxLength - 1).join('')}…`
}
