import {
  ImportPlanner,
  type ImportChoices,
  type ImportContents,
  type ImportPlan
} from '@keyhako/core'
import type { BaseStores } from '../base-stores'
import { deriveId } from './derive-id'
import type { Slicer } from './slicer'

export interface ImportRequest {
  contents: ImportContents
  choices: ImportChoices
}

/** Matches `contents` against the phone's current data. It writes nothing. */
export async function planImport(
  { services, libraryStore, catalog, songFinder }: BaseStores,
  { contents, choices }: ImportRequest,
  slicer: Slicer
): Promise<ImportPlan> {
  do await slicer.yieldIfDue({ stage: 'matching', fraction: 0 })
  while (songFinder.indexNextTitleSlice())
  const context = {
    library: libraryStore.state.getState().library,
    now: services.clock.getNow(),
    createId: services.createId,
    catalogSongsById: catalog.state.getState().songsById,
    matchCatalogSong: songFinder.matchCatalogSong,
    deriveId
  }
  const planner = new ImportPlanner(context, contents, choices)
  await slicer.mapItems('matching', contents.records, (record) => planner.addRecord(record))
  return planner.getPlan()
}
