import { millisecondsInMinute } from 'date-fns/constants'
import Papa from 'papaparse'
import { formatTags } from '../cells/tags'
import { FORMULA_START } from '../table/formula-escape'
import { IMPORT_FIELDS, type HistoryCsvRow, type ImportField } from './imported-row'
import { createOffsetLookup, type OffsetLookup } from './time-zone'

type CellValue = string | number | null

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'
/** ASCII control characters other than tab and line ends, which make a file look binary. */
const CONTROL_CHARACTERS = /[^\t\n\r -~\x80-\uffff]/g

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  escapeFormulae: FORMULA_START,
  quotes: (cell) => typeof cell === 'string' && /[\t;|]/.test(cell)
}

/** Returns the function that formats one row for `joinCsvRecords`, so a caller can work in slices. */
export function createCsvRowFormatter(timeZone: string): (row: HistoryCsvRow) => string {
  const getOffset = createOffsetLookup(timeZone)
  return (row) => {
    const cells = formatCells(row, getOffset)
    const record = IMPORT_FIELDS.map((field) => removeControlCharacters(cells[field]))
    return Papa.unparse([record], UNPARSE_CONFIG)
  }
}

/** The text of a CSV file with its header, to be saved as UTF-8. `readHistoryCsv` reads it back. */
export function joinCsvRecords(records: readonly string[]): string {
  return `${BYTE_ORDER_MARK}${[IMPORT_FIELDS.join(',')].concat(records).join('\r\n')}\r\n`
}

function formatCells(row: HistoryCsvRow, getOffset: OffsetLookup): Record<ImportField, CellValue> {
  const [date = null, time = null] = row.sungAt
    ? formatLocalDateTime(row.sungAt, getOffset).split('T')
    : []
  return {
    title: row.title,
    artist: row.artist,
    key: row.keyShift,
    octave: row.octaveShift,
    score: row.score,
    rating: row.rating,
    date,
    // With its offset the time stays text in a spreadsheet, so saving there keeps the instant.
    time,
    machine: row.machine,
    tags: formatTags(row.tags),
    memo: row.memo
  }
}

/** Formats an instant as "2026-03-15T00:30:00+09:00", with milliseconds when it has any. */
function formatLocalDateTime(instant: string, getOffset: OffsetLookup): string {
  const timestamp = Date.parse(instant)
  const offsetMs = getOffset(timestamp) * millisecondsInMinute
  const wallClock = new Date(timestamp + offsetMs).toISOString().replace(/(\.000)?Z$/, '')
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16)
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`
}

function removeControlCharacters(cell: CellValue): CellValue {
  return typeof cell === 'string' ? cell.replace(CONTROL_CHARACTERS, '').trim() : cell
}
