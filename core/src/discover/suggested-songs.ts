import type { AiSuggestion, SongRef } from '../contract'
import {
  findCustomSongByName,
  getSongRef,
  planSaveCustomSong,
  type Library,
  type RowDraft,
  type WriteContext
} from '../library'
import { planAddListEntry } from '../setlist'
import { sanitizeText } from '../text'

/**
 * The catalogue song of a suggestion, or the singer's custom song of that name. Otherwise it is the
 * custom song that `planSaveSuggestedSong` creates, which takes the suggestion's id.
 */
export function getSuggestedSongRef(library: Library, suggestion: AiSuggestion): SongRef {
  if (suggestion.catalogSongId !== null) return { kind: 'catalog', id: suggestion.catalogSongId }
  const customSong = findCustomSongByName(library, suggestion)
  return customSong
    ? getSongRef(customSong)
    : library.resolveSongRef({ kind: 'custom', id: suggestion.id })
}

/** Creates a custom song for a suggestion, unless its song exists. */
export function planSaveSuggestedSong(context: WriteContext, suggestion: AiSuggestion): RowDraft[] {
  const { kind, id } = getSuggestedSongRef(context.library, suggestion)
  if (kind === 'catalog' || context.library.getRow('customSongs', id)?.deleted === false) return []
  return planSaveCustomSong(context, {
    id,
    title: sanitizeText(suggestion.title),
    artist: sanitizeText(suggestion.artist),
    originalLow: null,
    originalHigh: null
  })
}

/** Creates a suggestion's custom song and its My List entry in one write, so Undo removes both. */
export function planListSuggestedSong(context: WriteContext, suggestion: AiSuggestion): RowDraft[] {
  return [
    ...planSaveSuggestedSong(context, suggestion),
    ...planAddListEntry(context, getSuggestedSongRef(context.library, suggestion), null)
  ]
}
