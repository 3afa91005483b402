import { normalizeName } from '../../text'
import type { TableRow } from './table'

/** The header names of each field, most preferred first. */
export type ColumnAliases<Field extends string> = Record<Field, readonly string[]>

/** The 0-based column index of each field that has a column. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>

export interface HeaderRow<Field extends string> {
  /** The header's index in `rows`. Data starts at the next index. */
  rowIndex: number
  mapping: ColumnMapping<Field>
}

interface AliasMatch<Field extends string> {
  field: Field
  /** The lowest rank wins when several columns match one field. */
  rank: number
}

const SEARCHED_ROW_COUNT = 30
const MAX_HEADER_LENGTH = 80
const PARTIAL_MATCH_PENALTY = 1000
const PUNCTUATION = /[_\-.:*・()[\]【】]/g
/** A unit or translation after the name: "Score (%)", "曲名 / Title". */
const QUALIFIER = /(?!^)[([【（［/／].*/s

/**
 * Finds the leading row that names the most fields, including all of `requiredFields`. Case,
 * width, spacing, punctuation and a bracketed unit are ignored.
 */
export function findHeaderRow<Field extends string>(
  rows: readonly TableRow[],
  aliases: ColumnAliases<Field>,
  requiredFields: readonly NoInfer<Field>[]
): HeaderRow<Field> | null {
  const mapColumns = createColumnMapper(aliases)
  let best: HeaderRow<Field> | null = null
  let bestFieldCount = 0

  for (const [rowIndex, row] of rows.slice(0, SEARCHED_ROW_COUNT).entries()) {
    const mapping = mapColumns(row.cells)
    const fieldCount = Object.keys(mapping).length
    if (fieldCount > bestFieldCount && requiredFields.every((field) => field in mapping)) {
      best = { rowIndex, mapping }
      bestFieldCount = fieldCount
    }
  }
  return best
}

/** Returns the function that finds the fields that a row's cells name. */
export function createColumnMapper<Field extends string>(
  aliases: ColumnAliases<Field>
): (cells: readonly string[]) => ColumnMapping<Field> {
  const fields = Object.keys(aliases) as Field[]
  const aliasIndex = new Map(
    fields.flatMap((field) =>
      aliases[field].map((alias, rank) => [normalizeHeader(alias), { field, rank }] as const)
    )
  )
  return (cells) => matchAliases(cells, aliasIndex)
}

function matchAliases<Field extends string>(
  cells: readonly string[],
  aliasIndex: Map<string, AliasMatch<Field>>
): ColumnMapping<Field> {
  const mapping: ColumnMapping<Field> = {}
  const bestRanks = new Map<Field, number>()

  cells.forEach((cell, column) => {
    if (cell.length > MAX_HEADER_LENGTH) return
    const exactMatch = aliasIndex.get(normalizeHeader(cell))
    const match = exactMatch ?? aliasIndex.get(normalizeHeader(cell.replace(QUALIFIER, '')))
    if (!match) return

    const rank = match.rank + (exactMatch ? 0 : PARTIAL_MATCH_PENALTY)
    if (rank < (bestRanks.get(match.field) ?? Infinity)) {
      bestRanks.set(match.field, rank)
      mapping[match.field] = column
    }
  })
  return mapping
}

function normalizeHeader(name: string): string {
  return normalizeName(name).replace(PUNCTUATION, '')
}
