import type { SongRef } from '../../contract'
import { formatTimestamp, planSaveRange, type RowDraft } from '../../library'
import { isSameRange, type VocalRange } from '../../notes'
import { POSITION_GAP, getNextPosition } from '../../setlist'
import type { ExportItem, ExportedRange } from '../json/export-schema'
import { DuplicateFinder, addIfAbsent } from './duplicate-finder'
import type { ImportContext, ImportRecord, ListEntryItem, PerformanceItem } from './import-record'
import { hasLiveRow } from './saved-rows'
import { SongResolver, type ResolvedSong } from './song-resolver'
import { TagResolver } from './tag-resolver'

export interface ImportContents {
  records: readonly ImportRecord[]
  range: ExportedRange | null
  /** True for our own exports, in which a name that merely resembles a catalogue song is a custom song. */
  hasExactNames: boolean
}

export interface ImportChoices {
  /** The instant given to undated performances. */
  undatedSungAt: string
  shouldReplaceRange: boolean
}

export interface ImportPlan {
  /** Referenced rows come first, so saving any prefix leaves no dangling reference. */
  drafts: RowDraft[]
  /** The songs of the rows to add. */
  songs: ResolvedSong[]
  duplicateCount: number
  /** How many of the performances to add take `undatedSungAt`. */
  undatedCount: number
  /** Set when the phone and the file hold different ranges. */
  rangeConflict: { current: VocalRange; imported: VocalRange } | null
}

/**
 * Decides what an import adds. It changes no live row, apart from the range when the singer chooses
 * to. Pass each of `contents.records` to `addRecord` in order, which a caller can do in slices.
 */
export class ImportPlanner {
  private readonly songs: SongResolver
  private readonly tags: TagResolver
  private readonly duplicates: DuplicateFinder
  private readonly recordIds = new Set<string>()
  private readonly includedSongs = new Map<string, ResolvedSong>()
  private readonly rowDrafts: RowDraft[] = []
  private duplicateCount = 0
  private undatedCount = 0

  constructor(
    private readonly context: ImportContext,
    private readonly contents: ImportContents,
    private readonly choices: ImportChoices
  ) {
    this.songs = new SongResolver(context, contents.hasExactNames)
    this.tags = new TagResolver(context)
    this.duplicates = new DuplicateFinder(context.library, this.songs, contents.records)
  }

  addRecord({ section, item }: ImportRecord): void {
    if (!addIfAbsent(this.recordIds, item.id)) this.duplicateCount += 1
    else if (section === 'tags') this.tags.resolveTag(item)
    else if (section === 'customSongs') this.addCustomSong(item)
    else if (section === 'performances') this.addRow(this.draftPerformance(item))
    else if (section === 'myList') this.addRow(this.draftListEntry(item))
    else this.addRow(this.draftSetlistItem(item))
  }

  getPlan(): ImportPlan {
    const current = this.context.library.getVocalRange()
    const imported = this.contents.range
    const rangeConflict =
      current && imported && !isSameRange(current, imported) ? { current, imported } : null
    const shouldSaveRange = rangeConflict ? this.choices.shouldReplaceRange : current === null

    const songs = Array.from(this.includedSongs.values())
    const drafts = this.tags.drafts.concat(
      songs.flatMap((song) => song.draft ?? []),
      this.rowDrafts,
      imported && shouldSaveRange ? planSaveRange(imported, imported.source) : []
    )
    const { duplicateCount, undatedCount } = this
    return { drafts, songs, duplicateCount, undatedCount, rangeConflict }
  }

  /** `draft` is null for a duplicate. */
  private addRow(draft: RowDraft | null): void {
    if (draft) this.rowDrafts.push(draft)
    else this.duplicateCount += 1
  }

  private addCustomSong(item: ExportItem<'customSongs'>): void {
    const song = this.songs.resolveCustomSong(item)
    if (song.draft) this.includeSong(song)
  }

  private draftPerformance(item: PerformanceItem): RowDraft | null {
    if (hasLiveRow(this.context.library, 'performances', item.id)) return null
    const song = this.songs.resolveSong(item)
    const sungAt = item.sungAt ?? this.choices.undatedSungAt
    if (this.duplicates.claimPerformance(song, sungAt, item)) return null

    if (item.sungAt === null) this.undatedCount += 1
    const row = {
      id: item.id,
      songRef: this.includeSong(song),
      keyShift: item.keyShift,
      octaveShift: item.octaveShift,
      score: item.score,
      rating: item.rating,
      memo: item.memo,
      machine: item.machine,
      tagIds: this.tags.resolveNames(item.tags),
      sungAt,
      deleted: false
    }
    return { table: 'performances', row }
  }

  private draftListEntry(item: ListEntryItem): RowDraft | null {
    if (hasLiveRow(this.context.library, 'listEntries', item.id)) return null
    const song = this.songs.resolveSong(item)
    if (!this.duplicates.reserveListEntry(song)) return null

    const { title, artist, catalogId, ...fields } = item
    const row = {
      ...fields,
      songRef: this.includeSong(song),
      position: this.getAppendedPosition(this.context.library.listEntries()),
      createdAt: item.createdAt ?? formatTimestamp(this.context.now),
      deleted: false
    }
    return { table: 'listEntries', row }
  }

  private draftSetlistItem(item: ExportItem<'setlists'>): RowDraft | null {
    if (hasLiveRow(this.context.library, 'setlistItems', item.id)) return null
    const song = this.songs.resolveSong(item)
    if (!this.duplicates.reserveSetlistItem(song, item.sessionDate)) return null

    const { title, artist, catalogId, ...fields } = item
    const row = {
      ...fields,
      songRef: this.includeSong(song),
      position: this.getAppendedPosition(this.context.library.listSetlistItems()),
      deleted: false
    }
    return { table: 'setlistItems', row }
  }

  private includeSong(song: ResolvedSong): SongRef {
    if (!this.includedSongs.has(song.songRef.id)) this.includedSongs.set(song.songRef.id, song)
    return song.songRef
  }

  /** A position after `savedRows` and after every row drafted so far. */
  private getAppendedPosition(savedRows: readonly { position: number }[]): number {
    return getNextPosition(savedRows) + this.rowDrafts.length * POSITION_GAP
  }
}
