import {
  POSITION_GAP,
  createPlannedKeyFields,
  formatTimestamp,
  getSessionDate,
  getSongRef,
  planSavePerformance,
  planSaveRange,
  type CatalogSong,
  type RowDraft,
  type WriteContext
} from '@keyhako/core'
import { subDays } from 'date-fns/subDays'
import { DEMO_RANGE } from '../../demo/demo-singer'
import type { Scenario } from './driver'

const SUNG_TITLES = ['Lemon', 'チェリー', 'Let It Be']
const UNSUNG_TITLE = 'Your Song'

/** What the app proposes by itself: a wider range, and the last session's unsung song. */
export const offers: Scenario = {
  name: 'offers',
  async preparePhone({ libraryStore, songFinder }) {
    const findSong = (title: string): CatalogSong =>
      songFinder.listCatalogSongs().find((song) => song.title === title)!
    await libraryStore.saveRows(() =>
      planSaveRange({ ...DEMO_RANGE, falsettoHigh: null }, 'manual')
    )
    await libraryStore.saveRows((context) => [
      ...SUNG_TITLES.flatMap((title) => planHighPerformance(context, findSong(title))),
      planUnsungItem(context, findSong(UNSUNG_TITLE))
    ])
  },
  async runSteps({ t, inspectScreen, tapControl, openTab }) {
    await openTab(t('common.tabs.MyList'))
    await openTab(t('lists.segments.setlist', { total: 0 }))
    await inspectScreen('carry-over-offer')
    await openTab(t('common.tabs.History'))
    await tapControl(t('progress.titleWithOffer'))
    await inspectScreen('range-offer')
  }
}

/** A five-star performance that reaches one semitone above the range. */
function planHighPerformance(context: WriteContext, song: CatalogSong): RowDraft[] {
  return planSavePerformance(context, {
    id: context.createId(),
    songRef: getSongRef(song),
    keyShift: DEMO_RANGE.high + 1 - song.originalHigh!,
    octaveShift: 0,
    score: null,
    rating: 5,
    memo: null,
    machine: null,
    tagNames: [],
    sungAt: formatTimestamp(context.now)
  })
}

function planUnsungItem({ createId, now }: WriteContext, song: CatalogSong): RowDraft {
  const row = {
    ...createPlannedKeyFields(null),
    id: createId(),
    songRef: getSongRef(song),
    listEntryId: null,
    sessionDate: getSessionDate(subDays(now, 7)),
    position: POSITION_GAP,
    sung: false,
    deleted: false
  }
  return { table: 'setlistItems', row }
}
