import type { MoodTag } from '../contract'
import { draftDeletion, type Library, type RowDraft, type WriteContext } from '../library'
import { isSameName, sanitizeText } from '../text'

/** The other tag that already has `name`, which renaming the tag `tagId` would merge it into. */
export function findMergeTarget(
  library: Library,
  tagId: string,
  name: string
): MoodTag | undefined {
  return library.listTags().find((tag) => tag.id !== tagId && isSameName(tag.name, name))
}

/** Writes one row, also for a merge: performances keep their tag ids and follow `mergedInto`. */
export function planRenameTag(
  { library }: WriteContext,
  tagId: string,
  typedName: string
): RowDraft[] {
  const tag = library.getRow('moodTags', tagId)
  const name = sanitizeText(typedName)
  if (!tag || tag.deleted || tag.name === name) return []

  const target = findMergeTarget(library, tagId, name)
  return [
    target
      ? draftDeletion('moodTags', { ...tag, mergedInto: target.id })
      : { table: 'moodTags', row: { ...tag, name } }
  ]
}
