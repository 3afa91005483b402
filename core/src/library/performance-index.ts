import type { Performance, SongRef } from '../contract'
import { compareStrings } from '../text'
import { summarizeSongHistory, type SongHistory } from './song-history'
import { SortedList } from './sorted-list'

function compareNewestFirst(first: Performance, second: Performance): number {
  return compareStrings(second.sungAt, first.sungAt) || compareStrings(second.id, first.id)
}

/** Live performances by date and by song. One change costs one song's rows, not the history's. */
export class PerformanceIndex {
  readonly performancesByDate: SortedList<Performance>
  readonly historiesByDate: SortedList<SongHistory>
  readonly historiesBySongId = new Map<string, SongHistory>()

  constructor(
    livePerformances: readonly Performance[],
    private readonly resolveSongRef: (songRef: SongRef) => SongRef
  ) {
    this.performancesByDate = new SortedList(livePerformances, compareNewestFirst)

    const performancesBySongId = new Map<string, Performance[]>()
    for (const performance of this.performancesByDate.getSnapshot()) {
      const songId = resolveSongRef(performance.songRef).id
      const performances = performancesBySongId.get(songId)
      if (performances) performances.push(performance)
      else performancesBySongId.set(songId, [performance])
    }
    for (const [songId, performances] of performancesBySongId) {
      const songRef = resolveSongRef(performances[0]!.songRef)
      this.historiesBySongId.set(songId, summarizeSongHistory(songRef, performances))
    }
    this.historiesByDate = new SortedList(this.historiesBySongId.values(), (first, second) =>
      compareNewestFirst(first.latestPerformance, second.latestPerformance)
    )
  }

  insertPerformance(performance: Performance): void {
    this.performancesByDate.insertItem(performance)
    this.updateHistory(performance.songRef, (performances) =>
      [performance, ...performances].sort(compareNewestFirst)
    )
  }

  removePerformance(performance: Performance): void {
    this.performancesByDate.removeItem(performance)
    this.updateHistory(performance.songRef, (performances) =>
      performances.filter(({ id }) => id !== performance.id)
    )
  }

  private updateHistory(
    storedSongRef: SongRef,
    updatePerformances: (performances: readonly Performance[]) => Performance[]
  ): void {
    const songRef = this.resolveSongRef(storedSongRef)
    const previousHistory = this.historiesBySongId.get(songRef.id)
    if (previousHistory) this.historiesByDate.removeItem(previousHistory)

    const performances = updatePerformances(previousHistory?.performances ?? [])
    if (performances.length === 0) {
      this.historiesBySongId.delete(songRef.id)
      return
    }
    const history = summarizeSongHistory(songRef, performances)
    this.historiesBySongId.set(songRef.id, history)
    this.historiesByDate.insertItem(history)
  }
}
