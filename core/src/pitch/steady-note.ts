import { convertSecondsToFrames } from './analysis-format'

export const HOLD_FRAME_COUNT = convertSecondsToFrames(2)

/** Anything shorter is a click or a chance pattern in noise. */
const MIN_VOICE_FRAME_COUNT = convertSecondsToFrames(0.1)

/** The center of the pitch is its mean over this many frames, which spans a vibrato cycle. */
const CENTER_FRAME_COUNT = convertSecondsToFrames(0.3)
const CENTER_TOLERANCE_SEMITONES = 0.5

const MAX_GAP_FRAME_COUNT = convertSecondsToFrames(0.2)
const MAX_MISSED_FRAME_COUNT = Math.round(0.15 * HOLD_FRAME_COUNT)

/** Over twice the longest gap, so that outliers in a tolerated gap never become the median. */
const REFERENCE_FRAME_COUNT = convertSecondsToFrames(0.5)

/** An outlier is this many median deviations from the median, so the limit widens with vibrato. */
const OUTLIER_DEVIATION_FACTOR = 3
const MIN_OUTLIER_SEMITONES = 1.5
const MAX_OUTLIER_SEMITONES = 3.5

/** One fractional MIDI number a frame, newest first. A frame without a voice is null. */
export type NoteHistory = readonly (number | null)[]

export interface Hold {
  /** From the first frame on the note to the last one, with the gaps between them. */
  frameCount: number
  meanNote: number
}

/** Returns the newest center of the pitch, or null if there is too little voice to measure it. */
export function getSmoothedNote(history: NoteHistory): number | null {
  const notes = removeOutliers(history.slice(0, CENTER_FRAME_COUNT)).filter((note) => note !== null)
  if (notes.length < MIN_VOICE_FRAME_COUNT) return null
  return notes.reduce((sum, note) => sum + note) / notes.length
}

/** Returns the longest steady note that is still sounding, or null if there is none. */
export function findHold(history: NoteHistory): Hold | null {
  const notes = removeOutliers(history)
  const newestIndex = notes.findIndex((note) => note !== null)
  const prefixSums = [0]
  const hold = { frameCount: 0, meanNote: 0 }
  let gapLength = 0
  let missedCount = 0
  let lowestCenter = Infinity
  let highestCenter = -Infinity

  for (let index = 0; index < notes.length; index++) {
    const note = notes[index]
    if (note == null) {
      gapLength++
      missedCount++
      if (gapLength > MAX_GAP_FRAME_COUNT || missedCount > MAX_MISSED_FRAME_COUNT) break
      continue
    }
    gapLength = 0
    const noteCount = prefixSums.length
    const sum = prefixSums[noteCount - 1]! + note
    prefixSums.push(sum)
    if (noteCount >= CENTER_FRAME_COUNT) {
      const center = (sum - prefixSums[noteCount - CENTER_FRAME_COUNT]!) / CENTER_FRAME_COUNT
      lowestCenter = Math.min(lowestCenter, center)
      highestCenter = Math.max(highestCenter, center)
    }
    const meanNote = sum / noteCount
    const drift = Math.max(highestCenter - meanNote, meanNote - lowestCenter)
    if (drift <= CENTER_TOLERANCE_SEMITONES) {
      hold.frameCount = index - newestIndex + 1
      hold.meanNote = meanNote
    }
  }
  return hold.frameCount >= MIN_VOICE_FRAME_COUNT ? hold : null
}

/** Replaces with null each note that is far from the median of the newest frames. */
function removeOutliers(history: NoteHistory): NoteHistory {
  const recentNotes = history.slice(0, REFERENCE_FRAME_COUNT).filter((note) => note !== null)
  if (recentNotes.length === 0) return []
  const median = getMedian(recentNotes)
  const deviation = getMedian(recentNotes.map((note) => Math.abs(note - median)))
  const limit = Math.min(
    Math.max(OUTLIER_DEVIATION_FACTOR * deviation, MIN_OUTLIER_SEMITONES),
    MAX_OUTLIER_SEMITONES
  )
  return history.map((note) => (note !== null && Math.abs(note - median) <= limit ? note : null))
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]!
}
