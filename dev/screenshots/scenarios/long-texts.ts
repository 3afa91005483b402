import {
  formatTimestamp,
  planAddListEntry,
  planAddSetlistItems,
  planEditListEntry,
  planSaveCustomSong,
  planSavePerformance,
  planSaveRange,
  type SongRef,
  type WritePlan
} from '@keyhako/core'
import { subDays } from 'date-fns/subDays'
import { DEMO_RANGE } from '../../demo/demo-singer'
import type { Driver, Scenario } from './driver'

const JAPANESE_SONG = {
  title: '夜明け前のカラオケボックスで最後にもう一度だけ歌いたいとても長い題名の歌',
  artist: 'とても長い名前の合唱団とゆかいな仲間たち'
}
const ENGLISH_SONG = {
  title: 'The Extraordinarily Long Title of a Made-Up Song (Extended Anniversary Version)',
  artist: 'The Imaginary Philharmonic Orchestra and Friends'
}
const TAG_NAMES = ['みんなで盛り上がれる最後の一曲にぴったり', 'late-night favourite', 'duet']
const MEMO =
  'サビの前でしっかり息を吸う。Start the second verse softer and save the voice for the end.'

/** Made-up songs whose title, artist, memo, tags and machine are all long. */
export const longTexts: Scenario = {
  name: 'long-texts',
  async preparePhone({ libraryStore, services }) {
    const plans = [JAPANESE_SONG, ENGLISH_SONG].flatMap((song) =>
      listSongPlans(song, { kind: 'custom', id: services.createId() })
    )
    await libraryStore.saveRows(() => planSaveRange(DEMO_RANGE, 'manual'))
    for (const plan of plans) await libraryStore.saveRows(plan)
  },
  async runSteps(driver) {
    await visitLists(driver)
    await visitCustomSong(driver)
  }
}

function listSongPlans(song: typeof ENGLISH_SONG, songRef: SongRef): WritePlan[] {
  const key = { keyShift: 4, octaveShift: -1 }
  const fields = { score: 100, rating: 5, memo: MEMO, machine: 'LIVE DAM STADIUM STAGE' }
  return [
    (context) =>
      planSaveCustomSong(context, { ...song, id: songRef.id, originalLow: 55, originalHigh: 79 }),
    (context) =>
      planSavePerformance(context, {
        ...key,
        ...fields,
        id: context.createId(),
        songRef,
        tagNames: TAG_NAMES,
        sungAt: formatTimestamp(subDays(context.now, 400))
      }),
    (context) => planAddListEntry(context, songRef, key),
    (context) =>
      planEditListEntry(context, context.library.findListEntry(songRef)!.id, { note: MEMO }),
    (context) => planAddSetlistItems(context, [{ songRef }])
  ]
}

async function visitLists(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl, openTab, goBack } = driver
  await openTab(t('common.tabs.History'))
  await inspectScreen('long-history')
  await driver.swipeRow(ENGLISH_SONG.title)
  await inspectScreen('history-swipe')
  await tapControl(t('common.edit'))
  await inspectScreen('long-edit-performance')
  await tapControl(t('log.form.memo'), 'textbox')
  await inspectScreen('long-edit-performance-end')
  await goBack()
  await openTab(t('history.segments.signature'))
  await inspectScreen('long-signature-songs')
  await tapControl(t('history.moods.title'))
  await inspectScreen('long-mood-lists')
  await goBack()

  await openTab(t('common.tabs.MyList'))
  await inspectScreen('long-my-list')
  await openTab(t('lists.segments.setlist', { total: 0 }))
  await tapControl(t('lists.pick.title'))
  await driver.waitForText(t('lists.pick.another'))
  await inspectScreen('long-auto-pick')
  await driver.closeSheet()
}

async function visitCustomSong(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl, fillField, waitForText } = driver
  await driver.openTab(t('common.tabs.Log'))
  await fillField(t('common.search.placeholder'), 'Qzx Qzx', 'searchbox')
  await waitForText(t('common.search.noResults'))
  await inspectScreen('log-no-results')
  await tapControl(t('common.search.addCustomSong'))
  await inspectScreen('add-custom-song')
  await driver.goBack()

  await fillField(t('common.search.placeholder'), '', 'searchbox')
  await driver.openSongDetail(JAPANESE_SONG.title)
  await inspectScreen('long-song-detail')
  await tapControl(t('song.custom.editTitle'))
  await inspectScreen('edit-custom-song')
  await driver.goBack()
  await tapControl(t('song.link.title'))
  await fillField(t('common.search.placeholder'), 'love', 'searchbox')
  await inspectScreen('link-custom-song')
}
