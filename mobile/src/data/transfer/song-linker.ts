import { getSongRef, isUnmatchedImportedSong, planMergeCustomSong } from '@keyhako/core'
import { z } from 'zod'
import type { BaseStores } from '../base-stores'
import { deriveId } from './derive-id'
import { createSlicer } from './slicer'

/** Links the songs that became custom songs only because the catalogue had not arrived. */
export interface SongLinker {
  /** Call it before an import matches its songs. It does nothing while the catalogue is current. */
  scheduleLinking(): Promise<void>
  /** Does nothing until linking is scheduled and the catalogue is current. */
  linkSongsIfDue(): Promise<void>
}

const scheduleSchema = z.object({ isScheduled: z.boolean() })

export async function openSongLinker(stores: BaseStores): Promise<SongLinker> {
  const schedule = await stores.personalValues.openValue('import-linking', scheduleSchema, {
    isScheduled: false
  })

  function isCatalogCurrent(): boolean {
    const { songsById, isRefreshing, hasRefreshFailed } = stores.catalog.state.getState()
    return songsById.size > 0 && !isRefreshing && !hasRefreshFailed
  }

  return {
    async scheduleLinking() {
      if (!isCatalogCurrent()) await schedule.updateValue({ isScheduled: true })
    },
    async linkSongsIfDue() {
      if (!schedule.state.getState().isScheduled || !isCatalogCurrent()) return
      await linkImportedSongs(stores)
      await schedule.eraseValue()
    }
  }
}

async function linkImportedSongs({
  services,
  libraryStore,
  songFinder
}: BaseStores): Promise<void> {
  const slicer = createSlicer(services.clock)
  const customSongs = libraryStore.state.getState().library.listCustomSongs()
  const links = await slicer.mapItems('matching', customSongs, (song) => {
    const match = songFinder.matchCatalogSong(song.title, song.artist)
    return match && isUnmatchedImportedSong(song, deriveId)
      ? [{ songId: song.id, target: getSongRef(match) }]
      : []
  })
  await slicer.writeInBatches('saving', links.flat(), (batch) =>
    libraryStore.saveRows((context) =>
      batch.flatMap(({ songId, target }) => planMergeCustomSong(context, songId, target))
    )
  )
}
