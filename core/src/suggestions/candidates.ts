import { SUGGESTION_COUNT, type Language, type SuggestionRequest } from '../contract'
import { measureKeyFit, suggestKey } from '../key'
import type { VocalRange } from '../notes'
import type { KnownSongs } from './known-songs'
import type { SuggestableSong, SuggestionCatalog } from './suggestion-catalog'

const MAX_CANDIDATE_COUNT = 60
const MAX_CANDIDATES_PER_ARTIST = 3
const MIN_LIKED_RATING = 3

/** The random term makes each refresh offer different songs. */
const WEIGHTS = { genre: 3, likedArtist: 2, sameOctave: 1, wellKnown: 1, random: 2 }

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
 * The catalogue songs to offer the model, best first. A song that does not fit the singer's range
 * in its suggested key is offered only to fill one batch, closest first.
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
      return { song, fit, score: scoreSong(song, fit, preferences) + WEIGHTS.random * getRandom() }
    })
    .sort(
      (first, second) =>
        first.fit.semitonesOutside - second.fit.semitonesOutside || second.score - first.score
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

function scoreSong(song: SuggestableSong, fit: SongFit, preferences: Preferences): number {
  return (
    WEIGHTS.genre * (preferences.genreShares.get(song.genre) ?? 0) +
    (preferences.likedArtists.has(song.artist) ? WEIGHTS.likedArtist : 0) +
    (fit.isSameOctave ? WEIGHTS.sameOctave : 0) +
    (song.rangeProbe ? WEIGHTS.wellKnown : 0)
  )
}
