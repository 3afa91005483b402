import { formatTimestamp, type RowDraft, type WriteContext } from '../../library'
import { normalizeName } from '../../text'
import type { ExportItem } from '../json/export-schema'

/** Finds a file's tags among the singer's own, and creates the rest whatever the plan's limit. */
export class TagResolver {
  readonly drafts: RowDraft[] = []
  private readonly idsByName: Map<string, string>

  constructor(private readonly context: WriteContext) {
    const tags = context.library.listTags()
    this.idsByName = new Map(tags.map((tag) => [normalizeName(tag.name), tag.id]))
  }

  /** Returns the tag's id on this phone. `item.id` finds a tag that has been renamed or merged. */
  resolveTag(item: ExportItem<'tags'>): string {
    const name = normalizeName(item.name)
    const existingId = this.context.library.resolveTag(item.id)?.id ?? this.idsByName.get(name)
    if (existingId === undefined) {
      this.drafts.push({ table: 'moodTags', row: { ...item, mergedInto: null, deleted: false } })
    }
    const id = existingId ?? item.id
    this.idsByName.set(name, id)
    return id
  }

  resolveNames(names: readonly string[]): string[] {
    const { createId, now } = this.context
    const ids = names.map(
      (name) =>
        this.idsByName.get(normalizeName(name)) ??
        this.resolveTag({ id: createId(), name, createdAt: formatTimestamp(now) })
    )
    return Array.from(new Set(ids))
  }
}
