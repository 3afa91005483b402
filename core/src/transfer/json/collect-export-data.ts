import type { CatalogSong, Performance, SongRef } from '../../contract'
import { PROFILE_ROW_ID, findSong, type Library } from '../../library'
import type { ExportData, ExportItem, ExportedRange, ExportedSong } from './export-schema'

type SongsById = ReadonlyMap<string, CatalogSong>

/** A song that has not reached this phone has its id as its title. */
export function describeSong(
  library: Library,
  catalogSongsById: SongsById,
  songRef: SongRef
): ExportedSong {
  const { kind, id } = library.resolveSongRef(songRef)
  const { title, artist } = findSong(library, catalogSongsById, songRef) ?? {
    title: id,
    artist: ''
  }
  return { title, artist, catalogId: kind === 'catalog' ? id : null }
}

/** Whether an export would name any song by its id. */
export function hasMissingSongs(library: Library, catalogSongsById: SongsById): boolean {
  return [library.listSongHistories(), library.listEntries(), library.listSetlistItems()].some(
    (rows) => rows.some(({ songRef }) => !findSong(library, catalogSongsById, songRef))
  )
}

/** The live rows, with songs and tags by name. Fields are listed, so that no other can leak. */
export function collectExportData(library: Library, catalogSongsById: SongsById): ExportData {
  return {
    range: getExportedRange(library),
    tags: library.listTags().map(({ name, createdAt, id }) => ({ name, createdAt, id })),
    customSongs: library.listCustomSongs().map((song) => ({
      title: song.title,
      artist: song.artist,
      originalLow: song.originalLow,
      originalHigh: song.originalHigh,
      createdAt: song.createdAt,
      id: song.id
    })),
    performances: library
      .listPerformances()
      .map((performance) => describePerformance(library, catalogSongsById, performance)),
    myList: library.listEntries().map((entry) => ({
      ...describeSong(library, catalogSongsById, entry.songRef),
      plannedKey: entry.plannedKey,
      plannedOctave: entry.plannedOctave,
      note: entry.note,
      practice: entry.practice,
      createdAt: entry.createdAt,
      id: entry.id
    })),
    setlists: library.listSetlistItems().map((item) => ({
      sessionDate: item.sessionDate,
      ...describeSong(library, catalogSongsById, item.songRef),
      plannedKey: item.plannedKey,
      plannedOctave: item.plannedOctave,
      sung: item.sung,
      listEntryId: item.listEntryId,
      id: item.id
    }))
  }
}

function describePerformance(
  library: Library,
  catalogSongsById: SongsById,
  performance: Performance
): ExportItem<'performances'> {
  const { title, artist, catalogId } = describeSong(library, catalogSongsById, performance.songRef)
  const { sungAt, keyShift, octaveShift, score, rating, machine, memo, id } = performance
  const tags = library.resolveTags(performance.tagIds).map((tag) => tag.name)
  return {
    title,
    artist,
    catalogId,
    sungAt,
    keyShift,
    octaveShift,
    score,
    rating,
    machine,
    tags,
    memo,
    id
  }
}

function getExportedRange(library: Library): ExportedRange | null {
  const range = library.getVocalRange()
  if (!range) return null
  const source = library.getRow('profile', PROFILE_ROW_ID)?.rangeSource ?? 'manual'
  return { low: range.low, high: range.high, falsettoHigh: range.falsettoHigh ?? null, source }
}
