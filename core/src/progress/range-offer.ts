import type { CatalogSong } from '../contract'
import type { Library, Song } from '../library'
import { SINGING_RANGE, containsNote, getTopNote, type NoteRange, type VocalRange } from '../notes'
import { findRangeProblem } from '../range'
import { listRangeEvidence, type RangeEvidence } from './range-evidence'

/** This many different songs must agree. */
const MIN_SONG_COUNT = 3
const MIN_GOOD_RATING = 4
const MAX_POOR_RATING = 2
/** In semitones. A song further out was probably sung in another octave than the one logged. */
const MAX_EDGE_CHANGE = 3
const MAX_DECLINED_KEY_COUNT = 1000

export interface RangeOffer {
  /** The note that changes. With a falsetto set the top is `falsettoHigh`, and `high` never changes. */
  edge: keyof VocalRange
  change: 'widen' | 'narrow'
  currentNote: number
  offeredNote: number
  currentRange: VocalRange
  offeredRange: VocalRange
  /** The different songs that reached `reachedNote`: rated well to widen, poorly to narrow. */
  songs: Song[]
  reachedNote: number
  /** The notes of those songs, as far as `reachedNote`. */
  evidenceRange: NoteRange
}

interface Edge {
  name: keyof VocalRange
  note: number
  side: keyof NoteRange
  /** The direction that leads out of the range. */
  sign: 1 | -1
}

/** The change that recent ratings call for, unless `declinedKeys` already covers all its songs. */
export function findRangeOffer(
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>,
  declinedKeys: readonly string[]
): RangeOffer | null {
  const range = library.getVocalRange()
  if (!range) return null
  const evidence = listRangeEvidence(library, catalogSongsById)
  const declinedKeySet = new Set(declinedKeys)
  return (
    listEdges(range)
      .flatMap((edge) => createEdgeOffer(range, edge, evidence) ?? [])
      .find((offer) => listOfferKeys(offer).some((key) => !declinedKeySet.has(key))) ?? null
  )
}

/** Returns the declined keys that hold `offer` back until another song supports it. */
export function declineRangeOffer(declinedKeys: readonly string[], offer: RangeOffer): string[] {
  const offerKeys = listOfferKeys(offer)
  const otherKeys = declinedKeys.filter((key) => !offerKeys.includes(key))
  return [...otherKeys, ...offerKeys].slice(-MAX_DECLINED_KEY_COUNT)
}

function listOfferKeys({ change, edge, currentNote, songs }: RangeOffer): string[] {
  return songs.map((song) => `${change}/${edge}/${currentNote}/${song.id}`)
}

/** A rating does not say which voice sang a note, so only the outer ends of a range are judged. */
function listEdges(range: VocalRange): Edge[] {
  const topName = range.falsettoHigh == null ? 'high' : 'falsettoHigh'
  return [
    { name: topName, note: getTopNote(range), side: 'high', sign: 1 },
    { name: 'low', note: range.low, side: 'low', sign: -1 }
  ]
}

/** Semitones past the edge. It is negative for a song that stays inside. */
function measureReach(edge: Edge, { notes }: RangeEvidence): number {
  return edge.sign * (notes[edge.side] - edge.note)
}

/**
 * Well-rated songs past the edge support a wider range. Without any, poorly rated songs just inside
 * the edge support a narrower one, if they reach further than every well-rated song.
 */
function selectSupport(
  edge: Edge,
  evidence: readonly RangeEvidence[]
): { change: RangeOffer['change']; support: RangeEvidence[] } {
  const getReach = (item: RangeEvidence): number => measureReach(edge, item)
  const wellRated = evidence.filter(
    (item) => item.rating >= MIN_GOOD_RATING && getReach(item) <= MAX_EDGE_CHANGE
  )
  // Poor ratings alone do not point at the range.
  if (wellRated.length === 0) return { change: 'narrow', support: [] }

  const bestReach = Math.max(-MAX_EDGE_CHANGE, ...wellRated.map(getReach))
  if (bestReach > 0)
    return { change: 'widen', support: wellRated.filter((item) => getReach(item) > 0) }
  const support = evidence.filter(
    (item) => item.rating <= MAX_POOR_RATING && getReach(item) > bestReach && getReach(item) <= 0
  )
  return { change: 'narrow', support }
}

function createEdgeOffer(
  currentRange: VocalRange,
  edge: Edge,
  evidence: readonly RangeEvidence[]
): RangeOffer | null {
  const { change, support } = selectSupport(edge, evidence)
  const furthestBySong = keepFurthestBySong(edge, support)
  const decidingItem = furthestBySong[MIN_SONG_COUNT - 1]
  if (!decidingItem) return null

  const reachedNote = decidingItem.notes[edge.side]
  const offeredNote = change === 'widen' ? reachedNote : reachedNote - edge.sign
  const offeredRange = { ...currentRange, [edge.name]: offeredNote }
  if (!containsNote(SINGING_RANGE, offeredNote) || findRangeProblem(offeredRange)) return null

  const minReach = measureReach(edge, decidingItem)
  const agreeingItems = furthestBySong.filter((item) => measureReach(edge, item) >= minReach)
  return {
    edge: edge.name,
    change,
    currentNote: edge.note,
    offeredNote,
    currentRange,
    offeredRange,
    songs: agreeingItems.map((item) => item.song),
    reachedNote,
    evidenceRange: {
      low: Math.min(...agreeingItems.map((item) => item.notes.low)),
      high: Math.max(...agreeingItems.map((item) => item.notes.high)),
      [edge.side]: reachedNote
    }
  }
}

/** One item for each song, the furthest reach first. */
function keepFurthestBySong(edge: Edge, evidence: readonly RangeEvidence[]): RangeEvidence[] {
  const sortedEvidence = [...evidence].sort(
    (first, second) => measureReach(edge, second) - measureReach(edge, first)
  )
  const itemsBySongId = new Map<string, RangeEvidence>()
  for (const item of sortedEvidence) {
    if (!itemsBySongId.has(item.song.id)) itemsBySongId.set(item.song.id, item)
  }
  return Array.from(itemsBySongId.values())
}
