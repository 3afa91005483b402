import type { CustomSong, SongRef } from '../../contract'
import { findSong, formatTimestamp, getSongRef, type RowDraft } from '../../library'
import { getSongIdentity } from '../../text'
import { describeSong } from '../json/collect-export-data'
import type { ExportItem, ExportedSong } from '../json/export-schema'
import type { DeriveId, ImportContext } from './import-record'

/** The song that imported rows will belong to. */
export interface ResolvedSong {
  songRef: SongRef
  title: string
  artist: string
  identity: string
  /** Creates the song. Null if it exists. */
  draft: RowDraft | null
}

function deriveSongId(deriveId: DeriveId, identity: string): string {
  return deriveId(`customSong\n${identity}`)
}

/** Whether an import created `song` because nothing matched, and the singer has not edited it. */
export function isUnmatchedImportedSong(song: CustomSong, deriveId: DeriveId): boolean {
  return song.originalLow === null && song.id === deriveSongId(deriveId, getSongIdentity(song))
}

/** Finds a file's songs among the singer's own, then in the catalogue. The rest become custom songs. */
export class SongResolver {
  private readonly songsById = new Map<string, ResolvedSong>()
  private readonly songsByIdentity = new Map<string, ResolvedSong>()

  constructor(
    private readonly context: ImportContext,
    private readonly hasExactNames: boolean
  ) {
    const { library } = context
    const ownSongRefs = [
      ...[...library.listEntries(), ...library.listSongHistories()].map((row) => row.songRef),
      ...library.listCustomSongs().map(getSongRef)
    ]
    for (const songRef of ownSongRefs) {
      const song = this.getExistingSong(songRef)
      this.songsByIdentity.set(song.identity, song)
    }
  }

  getExistingSong(storedRef: SongRef): ResolvedSong {
    const cachedSong = this.songsById.get(storedRef.id)
    if (cachedSong) return cachedSong

    const { library, catalogSongsById } = this.context
    const { title, artist } = describeSong(library, catalogSongsById, storedRef)
    const songRef = library.resolveSongRef(storedRef)
    const identity = getSongIdentity({ title, artist })
    const song = { songRef, title, artist, identity, draft: null }
    this.songsById.set(storedRef.id, song)
    return song
  }

  resolveSong(exportedSong: ExportedSong): ResolvedSong {
    const { title, catalogId } = exportedSong
    // A song that was exported with no title can only stay a reference to the catalogue.
    if (catalogId && (this.context.catalogSongsById.has(catalogId) || title === catalogId)) {
      return this.getExistingSong({ kind: 'catalog', id: catalogId })
    }
    const identity = getSongIdentity(exportedSong)
    const song =
      this.songsByIdentity.get(identity) ??
      this.findCatalogSong(exportedSong, identity) ??
      this.resolveUnmatchedSong(exportedSong, identity)
    this.songsByIdentity.set(identity, song)
    return song
  }

  /** Call it before resolving the rows that name `item`. */
  resolveCustomSong(item: ExportItem<'customSongs'>): ResolvedSong {
    const identity = getSongIdentity(item)
    const sameNameSong = this.songsByIdentity.get(identity)
    const song =
      this.findCustomSong(item.id) ??
      (sameNameSong?.songRef.kind === 'custom' ? sameNameSong : createCustomSong(item, identity))
    this.songsByIdentity.set(identity, song)
    return song
  }

  private findCatalogSong({ title, artist }: ExportedSong, identity: string): ResolvedSong | null {
    const match = this.context.matchCatalogSong(title, artist)
    const song = match && this.getExistingSong(getSongRef(match))
    return this.hasExactNames && song?.identity !== identity ? null : song
  }

  /** The derived id finds the song of an earlier import, even if it has been renamed or linked. */
  private resolveUnmatchedSong({ title, artist }: ExportedSong, identity: string): ResolvedSong {
    const id = deriveSongId(this.context.deriveId, identity)
    const createdAt = formatTimestamp(this.context.now)
    const item = { id, title, artist, originalLow: null, originalHigh: null, createdAt }
    return this.findCustomSong(id) ?? createCustomSong(item, identity)
  }

  private findCustomSong(id: string): ResolvedSong | null {
    const { library, catalogSongsById } = this.context
    const songRef = library.resolveSongRef({ kind: 'custom', id })
    const exists = songRef.kind === 'catalog' || findSong(library, catalogSongsById, songRef)
    return exists ? this.getExistingSong(songRef) : null
  }
}

function createCustomSong(item: ExportItem<'customSongs'>, identity: string): ResolvedSong {
  return {
    songRef: { kind: 'custom', id: item.id },
    title: item.title,
    artist: item.artist,
    identity,
    draft: { table: 'customSongs', row: { ...item, mergedInto: null, deleted: false } }
  }
}
