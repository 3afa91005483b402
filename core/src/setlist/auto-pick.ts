import { z } from 'zod'
import { dateSchema, songIdSchema, songRefSchema, type SongRef } from '../contract'
import { getSessionDate, type Library } from '../library'
import { drawCandidate, listPickCandidates } from './pick-pool'

export const sessionPicksSchema = z.object({
  sessionDate: dateSchema.nullable(),
  pickCount: z.int().min(0),
  /** The songs drawn since the pool was last exhausted. */
  drawnSongIds: z.array(songIdSchema),
  /** The latest pick, which can be shown again at no cost. */
  currentSongRef: songRefSchema.nullable()
})
export type SessionPicks = z.infer<typeof sessionPicksSchema>

export const NO_PICKS: SessionPicks = {
  sessionDate: null,
  pickCount: 0,
  drawnSongIds: [],
  currentSongRef: null
}

export interface PickContext {
  library: Library
  now: Date
  /** They may belong to an earlier session. */
  storedPicks: SessionPicks
  pickLimit: number
  /** Uniform in [0, 1). */
  randomNumber: number
}

export type PickRefusal = 'noSongs' | 'allSung' | 'noOtherSong' | 'limitReached'

export type PickResult =
  { outcome: 'picked'; songRef: SongRef; picks: SessionPicks } | { outcome: PickRefusal }

export function getSessionPicks(storedPicks: SessionPicks, sessionDate: string): SessionPicks {
  return storedPicks.sessionDate === sessionDate ? storedPicks : NO_PICKS
}

/** Returns the current pick at no cost while it is still in the pool. Otherwise it draws. */
export function resumeOrDrawPick(context: PickContext): PickResult {
  const { library, now, storedPicks } = context
  const songRef = getSessionPicks(storedPicks, getSessionDate(now)).currentSongRef
  const isInPool =
    songRef !== null &&
    listPickCandidates(library, now).some((other) => library.isSameSong(other.songRef, songRef))
  return isInPool ? { outcome: 'picked', songRef, picks: storedPicks } : drawPick(context)
}

/** Draws a song other than the current pick. No song repeats until the pool is exhausted. */
export function drawPick(context: PickContext): PickResult {
  const { library, now, storedPicks, pickLimit, randomNumber } = context
  const sessionDate = getSessionDate(now)
  const { pickCount, drawnSongIds, currentSongRef } = getSessionPicks(storedPicks, sessionDate)

  const pool = listPickCandidates(library, now)
  if (pool.length === 0) {
    const hasSongs = library.listEntries().length + library.listSongHistories().length > 0
    return { outcome: hasSongs ? 'allSung' : 'noSongs' }
  }
  const currentSongId = currentSongRef && library.resolveSongRef(currentSongRef).id
  const otherCandidates = pool.filter(({ songRef }) => songRef.id !== currentSongId)
  if (otherCandidates.length === 0) return { outcome: 'noOtherSong' }
  if (pickCount >= pickLimit) return { outcome: 'limitReached' }

  const drawnIds = new Set(drawnSongIds)
  const undrawnCandidates = otherCandidates.filter(({ songRef }) => !drawnIds.has(songRef.id))
  const isPoolExhausted = undrawnCandidates.length === 0
  const { songRef } = drawCandidate(
    isPoolExhausted ? otherCandidates : undrawnCandidates,
    randomNumber
  )
  const picks = {
    sessionDate,
    pickCount: pickCount + 1,
    drawnSongIds: isPoolExhausted ? [songRef.id] : [...drawnSongIds, songRef.id],
    currentSongRef: songRef
  }
  return { outcome: 'picked', songRef, picks }
}
