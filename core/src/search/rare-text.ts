import type { NameColumn } from './name-table'

/** Past this many occurrences, a scan that stops at the best rows is cheaper than ranking them all. */
const MAX_RARE_COUNT = 300
/** Enough for the spellings of two consecutive queries. */
const MAX_CACHED_SCAN_COUNT = 16

/**
 * Every offset of `text` in the column, or null if there are more than MAX_RARE_COUNT. A keystroke
 * usually extends a recent text, so it filters that text's offsets instead of scanning the column.
 */
export function findRareOffsets(column: NameColumn, text: string): readonly number[] | null {
  const prefixScan = column.recentScans.find((scan) => text.startsWith(scan.text))
  if (prefixScan?.text === text) return prefixScan.offsets

  const offsets = prefixScan
    ? prefixScan.offsets.filter((offset) => column.text.startsWith(text, offset))
    : scanColumn(column, text)
  if (offsets) {
    column.recentScans.unshift({ text, offsets })
    column.recentScans.splice(MAX_CACHED_SCAN_COUNT)
  }
  return offsets
}

function scanColumn(column: NameColumn, text: string): number[] | null {
  const offsets: number[] = []
  for (let hit = column.text.indexOf(text); hit !== -1; hit = column.text.indexOf(text, hit + 1)) {
    if (offsets.length === MAX_RARE_COUNT) return null
    offsets.push(hit)
  }
  return offsets
}
