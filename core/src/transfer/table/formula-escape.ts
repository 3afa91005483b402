/**
 * Text that a spreadsheet would evaluate, which a writer prefixes with an apostrophe. It also
 * matches text that already looks escaped, so that unescaping is exact.
 */
export const FORMULA_START = /^'*[=+\-@＝＋－＠]/

const STRING_FORMULA = /^="((?:[^"]|"")*)"$/

/** Reverses both ways of keeping a cell as text: `'=LOVE` and `="007"`. */
export function unescapeFormula(cell: string): string {
  if (cell[0] === "'" && FORMULA_START.test(cell)) return cell.slice(1)
  if (cell[0] !== '=') return cell
  return STRING_FORMULA.exec(cell)?.[1]?.replace(/""/g, '"') ?? cell
}
