import { SUGGESTION_COUNT, type Language, type SuggestionRequest } from '../contract'
import { measureKeyFit, suggestKey } from '../key'
import type { VocalRange } from '../notes'
import type { KnownSongs } from './known-songs'
import type { SuggestableSong, SuggestionCatalog } from './suggestion-catalog'

const MAX_CANDIDATE_COUNT = 60
const MAX_CANDIDATES_PER_ARTIST = 3
const MIN_LIKED_RATING = 3

/** How many times likelier each property makes a song to be drawn. */
const WEIGHTS = { likedArtist: 30, sameOctave: 3, wellKnown: 4 }
const MIN_GENRE_SHARE = 0.01

/** The genre to favour until the singer's history shows one. */
const DEFAULT_GENRES: Record<Language, string> = { en: 'western', ja: 'japanese' }

interface Preferences {
  likedArtists: Set<string>
  /** Each genre's share of the liked songs, from 0 to 1. */
  genreShares: Map<string | null, number>
}

interface SongFit {
  semitonesOutside: number
  isSameOctave: boolean
}

/** An unknown range sorts after every known one. */
const UNKNOWN_FIT: SongFit = { semitonesOutside: Number.MAX_SAFE_INTEGER, isSameOctave: false }

/**
 * Draws the catalogue songs to offer the model, in proportion to the singer's taste. A song that
 * does not fit the range in its suggested key is offered only to fill one batch, closest first.
 */
export function selectSuggestionCandidates(
  catalog: SuggestionCatalog,
  request: SuggestionRequest,
  knownSongs: KnownSongs,
  getRandom: () => number
): SuggestableSong[] {
  const preferences = inferPreferences(catalog, request)
  const rankedSongs = catalog.activeSongs
    .filter((song) => !knownSongs.catalogIds.has(song.id))
    .map((song) => {
      const fit = measureSongFit(request.range, song)
      // Sorting by this key samples by weight without replacement (Efraimidis and Spirakis).
      return { song, fit, sortKey: getRandom() ** (1 / computeWeight(song, fit, preferences)) }
    })
    .sort(
      (first, second) =>
        first.fit.semitonesOutside - second.fit.semitonesOutside || second.sortKey - first.sortKey
    )

  const candidates: SuggestableSong[] = []
  for (const { song, fit } of rankedSongs) {
    const maxCount = fit.semitonesOutside === 0 ? MAX_CANDIDATE_COUNT : SUGGESTION_COUNT
    if (candidates.length >= maxCount) break
    const artistCount = candidates.filter(({ artist }) => artist === song.artist).length
    if (artistCount < MAX_CANDIDATES_PER_ARTIST) candidates.push(song)
  }
  return candidates
}

function inferPreferences(catalog: SuggestionCatalog, request: SuggestionRequest): Preferences {
  const likedSongs = request.performances
    .filter(({ rating }) => rating === null || rating >= MIN_LIKED_RATING)
    .map(({ title, artist }) => catalog.matchSong(title, artist) ?? { artist, genre: null })

  const genres = likedSongs.flatMap(({ genre }) => genre ?? [])
  if (genres.length === 0) genres.push(DEFAULT_GENRES[request.language ?? 'en'])
  const genreShares = new Map<string | null, number>()
  for (const genre of genres) {
    genreShares.set(genre, (genreShares.get(genre) ?? 0) + 1 / genres.length)
  }
  return { likedArtists: new Set(likedSongs.map(({ artist }) => artist)), genreShares }
}

function measureSongFit(voice: VocalRange | null, song: SuggestableSong): SongFit {
  if (song.originalLow === null || song.originalHigh === null) return UNKNOWN_FIT
  if (voice === null) return { semitonesOutside: 0, isSameOctave: true }

  const songRange = { low: song.originalLow, high: song.originalHigh }
  const key = suggestKey(voice, songRange)
  const { semitonesAbove, semitonesBelow } = measureKeyFit(voice, songRange, key)
  return { semitonesOutside: semitonesAbove + semitonesBelow, isSameOctave: key.octaveShift === 0 }
}

function computeWeight(song: SuggestableSong, fit: SongFit, preferences: Preferences): number {
  return (
    (preferences.genreShares.get(song.genre) ?? MIN_GENRE_SHARE) *
    (preferences.likedArtists.has(song.artist) ? WEIGHTS.likedArtist : 1) *
    (fit.isSameOctave ? WEIGHTS.sameOctave : 1) *
    (song.rangeProbe ? WEIGHTS.wellKnown : 1)
  )
}
