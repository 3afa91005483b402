import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'
import type { RowChange, SongRef } from '@keyhako/core'
import { UNEDITED_SONG_ID } from './random-edits'

// The oracle calls none of the app's code. It compares the final rows with every save that succeeded.

/** The fields that the oracle reads, from any table. */
export interface OracleRow {
  table: string
  id: string
  updatedAt: string
  deleted: boolean
  songRef?: SongRef
  mergedInto?: SongRef | string | null
  title?: string
  name?: string
  note?: string | null
  sessionDate?: string
}

export class Oracle {
  private readonly versionsById = new Map<string, OracleRow[]>()
  /** The choice between two ranges overrides their order in time. */
  hasChosenRange = false

  recordSave(changes: readonly RowChange[]): void {
    for (const { written, previous } of changes) {
      const { table, row } = written
      assert(row.updatedAt > (previous?.row.updatedAt ?? ''), `An edit of ${row.id} is not newer`)
      this.versionsById.set(row.id, [...this.listVersions(row.id), { table, ...row }])
    }
  }

  /** Throws an AssertionError if `finalRows` lack anything that was saved. */
  verifyRows(finalRows: OracleRow[]): void {
    const rowsById = new Map(finalRows.map((row) => [row.id, row]))
    assert.deepEqual(new Set(rowsById.keys()), new Set(this.versionsById.keys()))
    for (const row of finalRows) {
      const isExplained = this.isLatestVersion(row) || this.isAllowedRewrite(row, finalRows)
      assert(isExplained, `${row.table}/${row.id} lost its latest saved version`)
      followMerges(rowsById, row.id)
    }
    verifyLiveRows(rowsById)
    this.verifyNotes(finalRows)
  }

  private listVersions(id: string): OracleRow[] {
    return this.versionsById.get(id) ?? []
  }

  private getLatestTime(id: string): string {
    const times = this.listVersions(id).map((version) => version.updatedAt)
    return times.sort().at(-1)!
  }

  private isLatestVersion(row: OracleRow): boolean {
    return (
      row.updatedAt === this.getLatestTime(row.id) &&
      this.listVersions(row.id).some((version) => isDeepStrictEqual(version, row))
    )
  }

  private wasDeletedBySinger(id: string): boolean {
    return this.listVersions(id).some((version) => version.deleted)
  }

  /** Whether sync may have written `row` by itself: in a merge, or to keep a name or a range. */
  private isAllowedRewrite(row: OracleRow, finalRows: OracleRow[]): boolean {
    if (row.table === 'performances') return false
    if (row.table === 'profile') {
      const hasSameRange = (version: OracleRow): boolean =>
        isDeepStrictEqual({ ...version, updatedAt: row.updatedAt }, row)
      return this.hasChosenRange && this.listVersions(row.id).some(hasSameRange)
    }
    // A withdrawn deletion returns a custom song to the server's older version.
    if (row.table === 'customSongs' && this.wasDeletedBySinger(row.id)) return true
    if (row.updatedAt < this.getLatestTime(row.id)) return false
    if (!row.deleted || row.mergedInto) return true
    return finalRows.some(
      (keptRow) =>
        keptRow.table === row.table &&
        keptRow.id < row.id &&
        keptRow.sessionDate === row.sessionDate &&
        this.getSongName(keptRow.songRef!) === this.getSongName(row.songRef!) &&
        (!keptRow.deleted || this.wasDeletedBySinger(keptRow.id))
    )
  }

  private getSongName({ kind, id }: SongRef): string {
    return kind === 'catalog' ? id : this.listVersions(id)[0]!.title!
  }

  private verifyNotes(finalRows: OracleRow[]): void {
    const entries = finalRows.filter((row) => row.songRef?.id === UNEDITED_SONG_ID)
    const versions = entries.flatMap((entry) => this.listVersions(entry.id))
    // Moving another entry can renumber this one, which is an edit.
    if (versions.length > entries.length) return
    const finalNote = entries.find((entry) => !entry.deleted)?.note ?? ''
    for (const { note } of versions) assert(finalNote.includes(note!), `The note ${note} is lost`)
  }
}

/** Every referenced custom song has its title, and nothing exists twice. */
function verifyLiveRows(rowsById: Map<string, OracleRow>): void {
  const identities = new Set<string>()
  for (const { table, id, deleted, songRef, title, name, sessionDate } of rowsById.values()) {
    if (deleted) continue
    const songId = songRef && followMerges(rowsById, songRef.id)
    if (songId) assert(!rowsById.get(songId)?.deleted, `${table}/${id} lost its song's title`)
    if (table === 'performances') continue
    const identity = [table, songId, title, name?.toLowerCase(), sessionDate].join('/')
    assert(!identities.has(identity), `${identity} exists twice`)
    identities.add(identity)
  }
}

/** Returns the last id of a `mergedInto` chain, and throws on a cycle. */
function followMerges(rowsById: Map<string, OracleRow>, id: string, depth = 0): string {
  assert(depth <= rowsById.size, `${id} is in a mergedInto cycle`)
  const target = rowsById.get(id)?.mergedInto
  if (!target) return id
  return followMerges(rowsById, typeof target === 'string' ? target : target.id, depth + 1)
}
