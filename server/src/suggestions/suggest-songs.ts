import {
  buildSuggestionPrompt,
  collectKnownSongs,
  readModelReply,
  selectSuggestionCandidates,
  type SuggestedSong,
  type SuggestionCatalog,
  type SuggestionRequest
} from '@keyhako/core'
import type { LanguageModel } from './services'

const MAX_ATTEMPTS = 2

/** Asks the model for songs. Output with no usable song is retried once; a failed call is not. */
export async function suggestSongs(
  languageModel: LanguageModel,
  catalog: SuggestionCatalog,
  request: SuggestionRequest,
  signal: AbortSignal
): Promise<SuggestedSong[]> {
  const knownSongs = collectKnownSongs(catalog, request)
  const candidates = selectSuggestionCandidates(catalog, request, knownSongs, Math.random)
  const prompt = buildSuggestionPrompt(request, candidates)

  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const content = await languageModel.completePrompt(prompt, signal)
    const songs = content === null ? [] : readModelReply(content, catalog, knownSongs)
    if (songs.length > 0) return songs
  }
  throw new Error(`The model's output held no usable song in ${MAX_ATTEMPTS} attempts`)
}
