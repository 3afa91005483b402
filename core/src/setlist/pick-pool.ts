import type { SongRef } from '../contract'
import type { Library } from '../library'
import { collectSungSongIds } from './session'

/** Why a song is in the pool. Where several reasons hold, it is the one with the highest weight. */
type PickReason = 'practice' | 'highRating' | 'listed' | 'sungBefore'

interface PickCandidate {
  songRef: SongRef
  weight: number
}

const PICK_WEIGHTS: Record<PickReason, number> = {
  practice: 2,
  highRating: 1.5,
  listed: 1,
  sungBefore: 1
}

const MIN_HIGH_RATING = 4

export function getPickReason(library: Library, songRef: SongRef): PickReason {
  const entry = library.findListEntry(songRef)
  if (entry?.practice) return 'practice'
  const bestRating = library.findSongHistory(songRef)?.bestPerformance.rating ?? 0
  if (bestRating >= MIN_HIGH_RATING) return 'highRating'
  return entry ? 'listed' : 'sungBefore'
}

/** Each song of My List and History once, without those sung in the session that contains `now`. */
export function listPickCandidates(library: Library, now: Date): PickCandidate[] {
  const skippedSongIds = collectSungSongIds(library, now)
  const candidates: PickCandidate[] = []
  for (const source of [...library.listEntries(), ...library.listSongHistories()]) {
    const songRef = library.resolveSongRef(source.songRef)
    if (skippedSongIds.has(songRef.id)) continue
    skippedSongIds.add(songRef.id)
    candidates.push({ songRef, weight: PICK_WEIGHTS[getPickReason(library, songRef)] })
  }
  return candidates
}

/** Draws by weight. `candidates` is not empty, and `randomNumber` is uniform in [0, 1). */
export function drawCandidate(
  candidates: readonly PickCandidate[],
  randomNumber: number
): PickCandidate {
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0)
  let remainingWeight = randomNumber * totalWeight
  for (const candidate of candidates) {
    remainingWeight -= candidate.weight
    if (remainingWeight < 0) return candidate
  }
  return candidates.at(-1)!
}
