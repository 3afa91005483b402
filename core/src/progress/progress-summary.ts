import { subDays } from 'date-fns/subDays'
import { listSignatureSongs } from '../history'
import { formatTimestamp, type Library, type SongHistory } from '../library'
import { listMonthlyScores, type MachineScores } from './monthly-scores'

/** A signature song is stale once it has not been sung for this long. */
const STALE_AFTER_DAYS = 60
const MAX_STALE_SONG_COUNT = 5

export interface ProgressSummary {
  performanceCount: number
  songCount: number
  signatureSongCount: number
  machineScores: MachineScores[]
  /** The longest unsung first. */
  staleSignatureSongs: SongHistory[]
}

export function summarizeProgress(library: Library, now: Date): ProgressSummary {
  const performances = library.listPerformances()
  const histories = library.listSongHistories()
  const signatureSongs = listSignatureSongs(histories, 'date')
  const staleBefore = formatTimestamp(subDays(now, STALE_AFTER_DAYS))
  return {
    performanceCount: performances.length,
    songCount: histories.length,
    signatureSongCount: signatureSongs.length,
    machineScores: listMonthlyScores(performances),
    staleSignatureSongs: signatureSongs
      .slice(-MAX_STALE_SONG_COUNT)
      .filter((history) => history.latestPerformance.sungAt < staleBefore)
      .reverse()
  }
}
