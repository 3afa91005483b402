import { parseScore } from '../../text'
import type { ParsedCell } from './cell'

const UNIT = / ?(点|%|pts?\.?|points?|点? ?\/ ?100点?)$/
/** Floating-point noise after three decimals, as in "88.05199999999999". */
const NOISY_DECIMAL = /^\d+\.\d{3}(0{5}|9{5})\d*$/
const THOUSANDTHS = /^(\d\d|100)(\d{3})(\.0+)?$/
const EXPONENT_NOTATION = /^\d(\.\d+)?e[-+]?\d+$/

/** DAM's history gives 90.577 as 90577. A column is read so if most of its numbers have that form. */
export function createScoreParser(
  columnCells: readonly string[]
): (text: string) => ParsedCell<number> {
  const numberCells = columnCells.filter((cell) => /[1-9]/.test(cell))
  const isInThousandths =
    numberCells.filter((cell) => THOUSANDTHS.test(cell)).length > numberCells.length / 2
  return (text) => parseScoreWithUnit(isInThousandths ? text.replace(THOUSANDTHS, '$1.$2') : text)
}

/** Parses normalized text such as "90.577点", "88,5 %" or "90/100". */
export function parseScoreWithUnit(text: string): ParsedCell<number> {
  const { score, problem } = parseScore(toPlainDecimal(text.replace(UNIT, '').replace(',', '.')))
  if (problem === 'notANumber' || score === null) return { problem: 'unreadable' }
  return problem ? { problem } : { value: score }
}

function toPlainDecimal(text: string): string {
  if (NOISY_DECIMAL.test(text)) return Number(text).toFixed(3)
  return EXPONENT_NOTATION.test(text) ? String(Number(text)) : text
}
