import Papa from 'papaparse'
import { unescapeFormula } from './formula-escape'
import type { Table } from './table'

/** A blank cell, or part of a horizontal rule or code fence around a pasted table. */
const DECORATION = /^(|-{3,}|:-+:?|-+:|```\w*)$/

/** Splits `text`, whose lines end in LF, into rows that know their line numbers. */
export function parseRows(text: string, delimiter: string): Table {
  const input = removeSpacesBeforeQuotes(text, delimiter)
  const table: Table = { rows: [], problems: [], failure: null }
  let line = 1
  let offset = 0

  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const sourceLines = input.slice(offset, meta.cursor).split('\n')
      if (errors.length === 0) addRow(table, line, data)
      // An unclosed quote makes one record of many lines, so each is parsed again on its own.
      else sourceLines.forEach((source, index) => addLine(table, line + index, source, delimiter))
      line += sourceLines.length - 1
      offset = meta.cursor
    }
  })
  return table
}

/** Papa Parse honours a quote only as a cell's first character, but people type `a, "b, c"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text
  const quotedCell = `(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[\n${delimiter}]|$))`
  return text.replace(new RegExp(quotedCell, 'g'), '$1$2')
}

function addLine(table: Table, line: number, source: string, delimiter: string): void {
  const { data, errors } = Papa.parse<string[]>(source.trimEnd(), {
    delimiter,
    newline: '\n',
    // Spreadsheets copy a cell such as `"Heroes" (Live)` between tabs without escaping it.
    fastMode: delimiter === '\t'
  })
  const hasUnpairedQuote = source.split('"').length % 2 === 0
  if (errors.length > 0 || hasUnpairedQuote) {
    table.problems.push({ line, code: 'malformedQuotes', value: source })
  } else {
    addRow(table, line, data[0] ?? [])
  }
}

function addRow(table: Table, line: number, rawCells: string[]): void {
  const cells = rawCells.map((cell) => unescapeFormula(cell.trim()))
  if (!cells.every((cell) => DECORATION.test(cell))) table.rows.push({ line, cells })
}
