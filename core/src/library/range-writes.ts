import type { RangeSource } from '../contract'
import type { VocalRange } from '../notes'
import type { WriteContext } from './row-writes'
import { PROFILE_ROW_ID, type RowDraft } from './tables'

export function planSaveRange(range: VocalRange, rangeSource: RangeSource): RowDraft[] {
  return [
    {
      table: 'profile',
      row: {
        id: PROFILE_ROW_ID,
        deleted: false,
        rangeLow: range.low,
        rangeHigh: range.high,
        falsettoHigh: range.falsettoHigh ?? null,
        rangeSource
      }
    }
  ]
}

/** Changes the saved range and keeps its source. */
export function planAdjustRange({ library }: WriteContext, range: VocalRange): RowDraft[] {
  return planSaveRange(range, library.getRow('profile', PROFILE_ROW_ID)?.rangeSource ?? 'manual')
}
