import type { MoodTag, Performance, SongRef } from '../contract'
import type { Library } from '../library'

export type PerformanceFilter = (performance: Performance) => boolean

export interface MoodList {
  tag: MoodTag
  /** Each different song with the tag, the most recently tagged first. */
  songs: SongRef[]
}

// The loops here use indexes, because without a JIT an iterator costs more than their bodies.

/** Accepts the performances that have the tag, or a tag that was merged into it. */
export function createMoodFilter(library: Library, tagId: string): PerformanceFilter {
  const isMatchingTag = memoizeById((storedId) => library.resolveTag(storedId)?.id === tagId)
  return ({ tagIds }) => {
    for (let index = 0; index < tagIds.length; index += 1) {
      if (isMatchingTag(tagIds[index]!)) return true
    }
    return false
  }
}

/** One list for each tag, the longest first. */
export function listMoods(library: Library): MoodList[] {
  const songsByTag = new Map(library.listTags().map((tag) => [tag, new Map<string, SongRef>()]))
  const findTagSongs = memoizeById((storedId) => {
    const tag = library.resolveTag(storedId)
    return (tag && songsByTag.get(tag)) ?? null
  })
  library.listPerformances().forEach(({ tagIds, songRef: storedRef }) => {
    for (let index = 0; index < tagIds.length; index += 1) {
      const songRef = library.resolveSongRef(storedRef)
      findTagSongs(tagIds[index]!)?.set(songRef.id, songRef)
    }
  })
  return Array.from(songsByTag, ([tag, songs]) => ({
    tag,
    songs: Array.from(songs.values())
  })).sort((first, second) => second.songs.length - first.songs.length)
}

function memoizeById<Value>(computeValue: (id: string) => Value): (id: string) => Value {
  const valuesById = new Map<string, Value>()
  return (id) => {
    let value = valuesById.get(id)
    if (value === undefined) {
      value = computeValue(id)
      valuesById.set(id, value)
    }
    return value
  }
}
