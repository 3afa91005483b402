import { constructFrom } from 'date-fns/constructFrom'
import type { Performance } from '../contract'
import type { Library } from './library'
import type { WriteContext } from './row-writes'
import { formatTimestamp, getSessionDate } from './session-day'
import { listSessionItems } from './session-items'
import type { RowDraft } from './tables'
import { deduplicateNames, findTagByName } from './tag-names'

export interface PerformanceInput extends Omit<Performance, 'updatedAt' | 'deleted' | 'tagIds'> {
  tagNames: readonly string[]
}

/** Creates or updates a performance and its new tags. A new one ticks its song in that day's setlist. */
export function planSavePerformance(context: WriteContext, input: PerformanceInput): RowDraft[] {
  const { tagNames, ...fields } = input
  const { tagIds, tagDrafts } = planTags(context, tagNames)
  const isNew = context.library.getRow('performances', input.id) === undefined
  return [
    ...tagDrafts,
    { table: 'performances', row: { ...fields, tagIds, deleted: false } },
    ...(isNew ? planSetlistTick(context, input) : [])
  ]
}

/** Whether `input` beats every other score of its song on the same machine. A first score does not. */
export function isNewBestScore(library: Library, input: PerformanceInput): boolean {
  const { id, songRef, machine, score } = input
  const otherScores = (library.findSongHistory(songRef)?.performances ?? [])
    .filter((performance) => performance.id !== id && performance.machine === machine)
    .flatMap((performance) => performance.score ?? [])
  return (
    score !== null &&
    otherScores.length > 0 &&
    otherScores.every((otherScore) => score > otherScore)
  )
}

function planTags(
  { library, now, createId }: WriteContext,
  names: readonly string[]
): { tagIds: string[]; tagDrafts: RowDraft[] } {
  const tagIds: string[] = []
  const tagDrafts: RowDraft[] = []
  for (const name of deduplicateNames(names)) {
    const existingTag = findTagByName(library, name)
    const id = existingTag?.id ?? createId()
    tagIds.push(id)
    if (!existingTag) {
      const row = { id, name, createdAt: formatTimestamp(now), mergedInto: null, deleted: false }
      tagDrafts.push({ table: 'moodTags', row })
    }
  }
  return { tagIds, tagDrafts }
}

/** A performance dated to another day leaves today's setlist alone. */
function planSetlistTick(
  { library, now }: WriteContext,
  { songRef, sungAt }: PerformanceInput
): RowDraft[] {
  const sessionDate = getSessionDate(constructFrom(now, sungAt))
  return listSessionItems(library, sessionDate)
    .filter((item) => !item.sung && library.isSameSong(item.songRef, songRef))
    .map((item) => ({ table: 'setlistItems', row: { ...item, sung: true } }))
}
