import type { MoodTag, Performance } from '../contract'
import type { Library, SongHistory } from '../library'

export type PerformanceFilter = (performance: Performance) => boolean

export interface MoodList {
  tag: MoodTag
  /** Each different song with the tag, the most recently sung first. */
  songs: SongHistory[]
}

/** Accepts the performances that have the tag, or a tag that was merged into it. */
export function createMoodFilter(library: Library, tagId: string): PerformanceFilter {
  const matchesByTagId = new Map<string, boolean>()
  function isMatchingTag(storedTagId: string): boolean {
    let isMatch = matchesByTagId.get(storedTagId)
    if (isMatch === undefined) {
      isMatch = library.resolveTag(storedTagId)?.id === tagId
      matchesByTagId.set(storedTagId, isMatch)
    }
    return isMatch
  }
  return (performance) => performance.tagIds.some(isMatchingTag)
}

/** One list for each tag, the longest first. */
export function listMoods(library: Library): MoodList[] {
  const songsByTag = new Map<MoodTag | undefined, SongHistory[]>(
    library.listTags().map((tag) => [tag, []])
  )
  for (const history of library.listSongHistories()) {
    for (const { tagIds } of history.performances) {
      for (const tagId of tagIds) {
        const songs = songsByTag.get(library.resolveTag(tagId))
        if (songs && songs[songs.length - 1] !== history) songs.push(history)
      }
    }
  }
  return library
    .listTags()
    .map((tag) => ({ tag, songs: songsByTag.get(tag)! }))
    .sort((first, second) => second.songs.length - first.songs.length)
}
