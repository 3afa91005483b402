import type { Performance } from '../../contract'
import type { Library } from '../../library'
import type { ImportRecord, PerformanceItem } from './import-record'
import type { ResolvedSong, SongResolver } from './song-resolver'

/** Recognizes the rows that the phone already holds under another id. */
export class DuplicateFinder {
  private readonly unclaimedPerformances = new Map<string, Performance[]>()
  private readonly listedSongIds = new Set<string>()
  private readonly setlistKeys = new Set<string>()
  private recordContents: Set<string> | undefined

  constructor(
    library: Library,
    songs: SongResolver,
    private readonly records: readonly ImportRecord[]
  ) {
    const recordIds = new Set(records.map((record) => record.item.id))
    for (const performance of library.listPerformances()) {
      // The record with the same id claims it.
      if (recordIds.has(performance.id)) continue
      const key = `${performance.sungAt} ${songs.getExistingSong(performance.songRef).identity}`
      const performances = this.unclaimedPerformances.get(key)
      if (performances) performances.push(performance)
      else this.unclaimedPerformances.set(key, [performance])
    }
    for (const { songRef } of library.listEntries()) {
      this.reserveListEntry(songs.getExistingSong(songRef))
    }
    for (const { songRef, sessionDate } of library.listSetlistItems()) {
      this.reserveSetlistItem(songs.getExistingSong(songRef), sessionDate)
    }
  }

  /**
   * Returns whether a saved performance is the same as `item`. Each is claimed once, so a song that
   * a file has twice in one day and the phone has once is added once.
   */
  claimPerformance(song: ResolvedSong, sungAt: string, item: PerformanceItem): boolean {
    const candidates = this.unclaimedPerformances.get(`${sungAt} ${song.identity}`)
    if (!candidates) return false
    const content = getContent({ ...item, sungAt })
    let index = candidates.findIndex((candidate) => getContent(candidate) === content)
    if (index < 0) index = candidates.findIndex((candidate) => this.isEditOf(candidate, item))
    if (index >= 0) candidates.splice(index, 1)
    return index >= 0
  }

  /** Returns false if `song` is in My List or has been reserved. */
  reserveListEntry(song: ResolvedSong): boolean {
    return addIfAbsent(this.listedSongIds, song.songRef.id)
  }

  /** Returns false if `song` is in the setlist of `sessionDate` or has been reserved for it. */
  reserveSetlistItem(song: ResolvedSong, sessionDate: string): boolean {
    return addIfAbsent(this.setlistKeys, `${sessionDate} ${song.songRef.id}`)
  }

  /** `performance` has the song and time of `item`, and some other value. */
  private isEditOf(performance: Performance, item: PerformanceItem): boolean {
    // With no time of day, only the score tells two performances of one day apart.
    if (item.isTimeUnknown && performance.score !== item.score) return false
    this.recordContents ??= new Set(
      this.records.flatMap((record) =>
        record.section === 'performances' ? getContent(record.item) : []
      )
    )
    return !this.recordContents.has(getContent(performance))
  }
}

function getContent(performance: Performance | PerformanceItem): string {
  const { sungAt, score, keyShift, rating, memo } = performance
  return [sungAt, score, keyShift, rating, memo].join('\n')
}

/** Returns whether `value` was added. */
export function addIfAbsent(values: Set<string>, value: string): boolean {
  if (values.has(value)) return false
  values.add(value)
  return true
}
