import { foldText, removeLeadingArticle } from './fold-text'
import { HIRAGANA_PATTERN, romanizeKana } from './romanize-kana'

export interface Name {
  text: string
  reading?: string | null
}

/**
 * Every row's spellings in one string, so that `indexOf` searches them all in native code. On
 * Hermes that is many times faster than a regex or a loop over the rows.
 */
export interface NameColumn {
  /** The spellings without their spaces, each between two line breaks. A tab starts each row. */
  text: string
  /** 1 at each offset of `text` before which a space was removed. */
  spaceFlags: Uint8Array
  rowOffsets: number[]
  /** The cache of `findRareOffsets`, newest first. */
  recentScans: { text: string; offsets: readonly number[] }[]
}

export interface NameTable {
  /** Folded names and readings. A space stands between two words. */
  written: NameColumn
  /** The romaji of each name that has kana. A space follows a long sound. */
  romaji: NameColumn
}

function createColumn(): NameColumn {
  return { text: '', spaceFlags: new Uint8Array(), rowOffsets: [], recentScans: [] }
}

function growArray(array: Uint8Array, minLength: number): Uint8Array {
  if (array.length >= minLength) return array
  const grownArray = new Uint8Array(Math.max(minLength, 2 * array.length))
  grownArray.set(array)
  return grownArray
}

function appendRows(column: NameColumn, rows: string[]): void {
  const parts = `\t\n${rows.join('\n\t\n')}\n`.split(' ')
  const text = parts.join('')
  const baseOffset = column.text.length

  column.spaceFlags = growArray(column.spaceFlags, baseOffset + text.length + 1)
  let partEnd = baseOffset
  for (const part of parts) {
    partEnd += part.length
    column.spaceFlags[partEnd] = 1
  }

  for (let offset = 0; offset !== -1; offset = text.indexOf('\t', offset + 1))
    column.rowOffsets.push(baseOffset + offset)
  column.text += text
  column.recentScans = []
}

export function createNameTable(): NameTable {
  return { written: createColumn(), romaji: createColumn() }
}

export function appendNames(table: NameTable, names: Name[]): void {
  if (names.length === 0) return
  const writtenRows: string[] = []
  const romajiRows: string[] = []
  for (const name of names) {
    const text = foldText(name.text)
    const shortText = removeLeadingArticle(text)
    const reading = name.reading ? foldText(name.reading) : text

    let writtenRow = text
    if (shortText !== text) writtenRow += `\n${shortText}`
    if (reading !== text) writtenRow += `\n${reading}`
    writtenRows.push(writtenRow)
    romajiRows.push(HIRAGANA_PATTERN.test(reading) ? romanizeKana(reading) : '')
  }
  appendRows(table.written, writtenRows)
  appendRows(table.romaji, romajiRows)
}

export function findRowAtOffset({ rowOffsets }: NameColumn, offset: number): number {
  let low = 0
  let high = rowOffsets.length
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if ((rowOffsets[middle] as number) <= offset) low = middle
    else high = middle
  }
  return low
}
