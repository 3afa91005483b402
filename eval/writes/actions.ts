import {
  formatTimestamp,
  getSessionDate,
  listSessionItems,
  planEditSetlistItem,
  planMoveListEntry,
  planMoveSetlistItem,
  planSavePerformance,
  type RowDraft,
  type WriteContext
} from '@keyhako/core'

/** `pickIndex(count)` returns a seeded random index below `count`. */
export type PlanAction = (context: WriteContext, pickIndex: (count: number) => number) => RowDraft[]

export const ACTIONS: Record<string, PlanAction> = {
  'Save a performance': (context, pickIndex) => {
    const histories = context.library.listSongHistories()
    return planSavePerformance(context, {
      id: context.createId(),
      songRef: histories[pickIndex(histories.length)]!.songRef,
      keyShift: -2,
      octaveShift: 0,
      score: 90.125,
      rating: 4,
      memo: 'Synthetic memo',
      machine: 'DAM',
      tagNames: ['upbeat'],
      sungAt: formatTimestamp(context.now)
    })
  },
  'Tick a setlist row': (context, pickIndex) => {
    const items = listSessionItems(context.library, getSessionDate(context.now))
    return planEditSetlistItem(context, items[pickIndex(items.length)]!.id, { sung: true })
  },
  'Move a setlist row': (context, pickIndex) => {
    const items = listSessionItems(context.library, getSessionDate(context.now))
    return planMoveSetlistItem(context, ...pickMove(items, pickIndex))
  },
  'Move a My List row': (context, pickIndex) =>
    planMoveListEntry(context, ...pickMove(context.library.listEntries(), pickIndex))
}

function pickMove(
  rows: readonly { id: string }[],
  pickIndex: (count: number) => number
): [rowId: string, targetIndex: number] {
  const sourceIndex = pickIndex(rows.length)
  const distance = 1 + pickIndex(rows.length - 1)
  return [rows[sourceIndex]!.id, (sourceIndex + distance) % rows.length]
}
