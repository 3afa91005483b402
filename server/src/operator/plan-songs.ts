import { randomUUID } from 'node:crypto'
import { getSongIdentity, normalizeName } from '@keyhako/core'
import type { ImportPlan } from './import-plan'
import { describeSong, quoteValue, type LineProblem } from './problems'
import type { ParsedFile } from './read-rows'
import { EMPTY_SONG, SONG_COLUMNS, type SongRecord } from './records'
import { findSongProblem } from './song-rules'

interface SongEdit {
  line: number
  before: SongRecord | undefined
  after: SongRecord
}

/** Each row edits the song with its id, or else with its title and artist, or adds a song. */
export function planSongImport(
  rows: ParsedFile<Partial<SongRecord>>['rows'],
  storedSongs: SongRecord[]
): ImportPlan<SongRecord> {
  const findStoredSongs = createStoredSongFinder(storedSongs)
  const editsById = new Map<string, SongEdit>()
  const problems: LineProblem[] = []
  const warnings: string[] = []

  for (const { line, values } of rows) {
    const [before, otherMatch] = findStoredSongs({ ...EMPTY_SONG, ...values })
    const after = applyValues(before, values)
    const earlierEdit = editsById.get(after.id)
    const editProblem = findEditProblem({ line, before, after }, Boolean(values.id))

    if (otherMatch) {
      problems.push({ line, message: `several songs are ${describeSong(after)}. Give the id` })
    } else if (earlierEdit) {
      problems.push({
        line,
        message: `the song ${quoteValue(after.id)} is also on line ${earlierEdit.line}`
      })
    } else if (editProblem) {
      problems.push({ line, message: editProblem })
    } else {
      editsById.set(after.id, { line, before, after })
    }
    if (before?.deleted && values.deleted === undefined) {
      warnings.push(
        `${describeSong(before)} on line ${line} stays deleted. To restore it, set deleted to false.`
      )
    }
  }

  const edits = [...editsById.values()].filter((edit) => listChangedColumns(edit).length > 0)
  return {
    changes: edits.map((edit) => ({
      record: edit.after,
      isNew: !edit.before,
      description: describeEdit(edit)
    })),
    problems: [...problems, ...findNewDuplicates(edits, storedSongs)],
    warnings
  }
}

/** Finds songs by id or, without one, by name. A deleted song matches when no active one does. */
function createStoredSongFinder(songs: SongRecord[]): (query: SongRecord) => SongRecord[] {
  const songsById = new Map(songs.map((song) => [song.id, [song]]))
  const songsByIdentity = new Map<string, SongRecord[]>()
  for (const song of songs) {
    const identity = getSongIdentity(song)
    songsByIdentity.set(identity, [...(songsByIdentity.get(identity) ?? []), song])
  }
  return (query) => {
    const matches =
      (query.id ? songsById.get(query.id) : songsByIdentity.get(getSongIdentity(query))) ?? []
    const activeMatches = matches.filter((song) => !song.deleted)
    return activeMatches.length > 0 ? activeMatches : matches
  }
}

function applyValues(before: SongRecord | undefined, values: Partial<SongRecord>): SongRecord {
  if (!before) return { ...EMPTY_SONG, ...values, id: values.id || randomUUID() }
  if (values.id) return { ...before, ...values }
  // A title and artist that only identify the song do not change its spelling.
  return { ...before, ...values, id: before.id, title: before.title, artist: before.artist }
}

function findEditProblem({ before, after }: SongEdit, hasId: boolean): string | null {
  if (!before && hasId && !after.title) {
    return `no song has the id ${quoteValue(after.id)}, and a new song needs a title`
  }
  return findSongProblem(after) ?? (before ? findReusedId(before, after) : null)
}

/** A reused id, such as a row number, would replace the song in singers' histories. */
function findReusedId(before: SongRecord, after: SongRecord): string | null {
  const isSameTitle = normalizeName(before.title) === normalizeName(after.title)
  const isSameArtist = normalizeName(before.artist) === normalizeName(after.artist)
  if (isSameTitle || isSameArtist) return null
  return `the id ${quoteValue(before.id)} belongs to ${describeSong(before)}. Leave it empty for a new song`
}

/** Reports each added, renamed or restored song whose title and artist another song has. */
function findNewDuplicates(edits: SongEdit[], storedSongs: SongRecord[]): LineProblem[] {
  const nameEdits = edits.filter(
    ({ before, after }) =>
      before?.deleted !== after.deleted || getSongIdentity(before) !== getSongIdentity(after)
  )
  const editedIds = new Set(nameEdits.map(({ after }) => after.id))
  const locationsByIdentity = new Map(
    storedSongs
      .filter((song) => !song.deleted && !editedIds.has(song.id))
      .map((song) => [getSongIdentity(song), `in the catalogue with the id ${quoteValue(song.id)}`])
  )

  const problems: LineProblem[] = []
  for (const { line, after } of nameEdits.filter((edit) => !edit.after.deleted)) {
    const identity = getSongIdentity(after)
    const location = locationsByIdentity.get(identity)
    if (location) problems.push({ line, message: `${describeSong(after)} is already ${location}` })
    else locationsByIdentity.set(identity, `on line ${line}`)
  }
  return problems
}

function listChangedColumns({ before, after }: SongEdit): (keyof SongRecord)[] {
  return SONG_COLUMNS.filter((column) => before?.[column] !== after[column])
}

function describeEdit(edit: SongEdit): string {
  const { before, after } = edit
  if (!before) return `add ${describeSong(after)}`
  const differences = listChangedColumns(edit).map(
    (column) => `${column} ${JSON.stringify(before[column])} -> ${JSON.stringify(after[column])}`
  )
  return `update ${describeSong(before)}: ${differences.join(', ')}`
}
