import {
  findCustomSongByName,
  formatTimestamp,
  getSongRef,
  isSongReferenced,
  planAddListEntry,
  planAddSetlistItems,
  planDeleteListEntry,
  planDeleteRow,
  planEditListEntry,
  planMergeCustomSong,
  planMoveListEntry,
  planMoveSetlistItem,
  planRenameTag,
  planSaveCustomSong,
  planSavePerformance,
  planSaveRange,
  type RowDraft,
  type SongRef,
  type WriteContext
} from '@keyhako/core'
import type { RandomSource } from './random-source'

// The pools are small, so that phones often make the same thing twice. A song's name is the id of
// a synthetic catalogue song, and also the title of the custom songs that can be linked to it.
const SONG_NAMES = ['song-1', 'song-2', 'song-3']
const TAG_NAMES = ['upbeat', 'Upbeat', 'ballad', 'closer']

/** Phones add it to My List and never edit it, so none of its notes may be lost to a later edit. */
export const UNEDITED_SONG_ID = 'unedited-song'

type RandomEdit = (context: WriteContext, random: RandomSource) => RowDraft[] | undefined

const RANDOM_EDITS: Record<string, RandomEdit> = {
  logPerformance: (context, random) =>
    planSavePerformance(context, {
      id: context.createId(),
      songRef: pickSongRef(context, random),
      keyShift: 0,
      octaveShift: 0,
      score: null,
      rating: 3,
      memo: createText(random),
      machine: null,
      tagNames: [random.pickItem(TAG_NAMES)!],
      sungAt: formatTimestamp(context.now)
    }),
  editPerformance(context, random) {
    const performance = random.pickItem(context.library.listPerformances())
    const edit = { memo: createText(random), tagNames: [random.pickItem(TAG_NAMES)!] }
    return performance && planSavePerformance(context, { ...performance, ...edit })
  },
  deletePerformance(context, random) {
    const performance = random.pickItem(context.library.listPerformances())
    return performance && planDeleteRow(context, 'performances', performance.id)
  },
  saveCustomSong(context, random) {
    const name = { title: random.pickItem(SONG_NAMES)!, artist: '' }
    const id = findCustomSongByName(context.library, name)?.id ?? context.createId()
    const originalLow = random.pickItem([null, 48, 50]) ?? null
    const originalHigh = originalLow && originalLow + 12
    return planSaveCustomSong(context, { id, ...name, originalLow, originalHigh })
  },
  deleteCustomSong(context, random) {
    const { library } = context
    const song = random.pickItem(
      library.listCustomSongs().filter((song) => !isSongReferenced(library, getSongRef(song)))
    )
    return song && planDeleteRow(context, 'customSongs', song.id)
  },
  linkCustomSong(context) {
    const song = findCustomSongByName(context.library, { title: SONG_NAMES[0]!, artist: '' })
    return song && planMergeCustomSong(context, song.id, { kind: 'catalog', id: song.title })
  },
  renameOrMergeTag(context, random) {
    const tag = random.pickItem(context.library.listTags())
    return tag && planRenameTag(context, tag.id, random.pickItem(TAG_NAMES)!)
  },
  deleteTag(context, random) {
    const tag = random.pickItem(context.library.listTags())
    return tag && planDeleteRow(context, 'moodTags', tag.id)
  },
  addListEntry: (context, random) =>
    planAddNotedEntry(context, pickSongRef(context, random), random),
  addUneditedEntry: (context, random) =>
    planAddNotedEntry(context, { kind: 'catalog', id: UNEDITED_SONG_ID }, random),
  editListEntry(context, random) {
    const id = pickEditableEntryId(context, random)
    return id ? planEditListEntry(context, id, { note: createText(random) }) : []
  },
  moveListEntry(context, random) {
    const id = pickEditableEntryId(context, random)
    const targetIndex = random.getInteger(context.library.listEntries().length)
    return id ? planMoveListEntry(context, id, targetIndex) : []
  },
  deleteListEntry(context, random) {
    const id = pickEditableEntryId(context, random)
    return id ? planDeleteListEntry(context, id) : []
  },
  addSetlistItem: (context, random) =>
    planAddSetlistItems(context, [{ songRef: pickSongRef(context, random) }]),
  moveSetlistItem(context, random) {
    const item = random.pickItem(context.library.listSetlistItems())
    return item && planMoveSetlistItem(context, item.id, 0)
  },
  deleteSetlistItem(context, random) {
    const item = random.pickItem(context.library.listSetlistItems())
    return item && planDeleteRow(context, 'setlistItems', item.id)
  },
  saveRange: (_context, random) =>
    planSaveRange({ low: 40 + random.getInteger(12), high: 60 + random.getInteger(12) }, 'manual')
}

/** One action of a singer, planned by the same functions that the screens call. */
export function planRandomEdit(context: WriteContext, random: RandomSource): RowDraft[] {
  return random.pickItem(Object.values(RANDOM_EDITS))!(context, random) ?? []
}

function createText(random: RandomSource): string {
  return random.createId().slice(0, 8)
}

function pickSongRef({ library }: WriteContext, random: RandomSource): SongRef {
  const catalogRef: SongRef = { kind: 'catalog', id: random.pickItem(SONG_NAMES)! }
  return random.pickItem([catalogRef, catalogRef, ...library.listCustomSongs().map(getSongRef)])!
}

function pickEditableEntryId({ library }: WriteContext, random: RandomSource): string | undefined {
  const entries = library.listEntries().filter((entry) => entry.songRef.id !== UNEDITED_SONG_ID)
  return random.pickItem(entries)?.id
}

function planAddNotedEntry(
  context: WriteContext,
  songRef: SongRef,
  random: RandomSource
): RowDraft[] {
  return planAddListEntry(context, songRef, null).map(
    ({ table, row }) => ({ table, row: { ...row, note: createText(random) } }) as RowDraft
  )
}
