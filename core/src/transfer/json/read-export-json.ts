import { z } from 'zod'
import type { ImportRecord } from '../plan/import-record'
import { unwrapJson } from '../table/file-format'
import { MAX_TABLE_LINES } from '../table/table'
import {
  EXPORT_FORMAT,
  EXPORT_ITEM_SCHEMAS,
  EXPORT_SECTIONS,
  EXPORT_VERSION,
  exportedRangeSchema,
  type ExportSection,
  type ExportedRange
} from './export-schema'

/** Why a whole JSON file is refused. */
export type ExportFailure = 'damagedJson' | 'foreignJson' | 'newerVersion' | 'tooLarge'

interface UncheckedExportItem {
  section: ExportSection
  /** 1-based, within the section. */
  itemNumber: number
  value: unknown
}

export interface ExportProblem {
  section: ExportSection | 'range'
  itemNumber: number
  /** The first invalid field, or null when the item as a whole is invalid. */
  field: string | null
  title: string | null
}

export interface ExportFile {
  range: ExportedRange | null
  items: UncheckedExportItem[]
  problems: ExportProblem[]
  failure: ExportFailure | null
}

type ExportItemResult =
  { record: ImportRecord; problem: null } | { record: null; problem: ExportProblem }

const envelopeSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT) })
const versionSchema = z.int().min(1)
const titledItemSchema = z.object({ title: z.string() })

/** Opens a JSON export, and leaves its items for `readExportItem`. Never throws. */
export function readExportJson(text: string): ExportFile {
  const json = parseJson(text)
  if (json === undefined) return createFailure('damagedJson')
  const envelope = envelopeSchema.safeParse(json).data
  if (!envelope) return createFailure('foreignJson')
  const version = versionSchema.safeParse(envelope.version).data
  if (version === undefined) return createFailure('damagedJson')
  if (version > EXPORT_VERSION) return createFailure('newerVersion')

  const items: UncheckedExportItem[] = []
  for (const section of EXPORT_SECTIONS) {
    const values = envelope[section]
    if (!Array.isArray(values)) return createFailure('damagedJson')
    if (items.length + values.length > MAX_TABLE_LINES) return createFailure('tooLarge')
    values.forEach((value, index) => items.push({ section, itemNumber: index + 1, value }))
  }

  const range = exportedRangeSchema.nullable().safeParse(envelope.range)
  const problems: ExportProblem[] = range.success
    ? []
    : [{ section: 'range', itemNumber: 1, field: getInvalidField(range.error), title: null }]
  return { range: range.data ?? null, items, problems, failure: null }
}

export function readExportItem({
  section,
  itemNumber,
  value
}: UncheckedExportItem): ExportItemResult {
  const { data: item, error } = EXPORT_ITEM_SCHEMAS[section].safeParse(value)
  if (!error) return { record: { section, item } as ImportRecord, problem: null }
  const title = titledItemSchema.safeParse(value).data?.title ?? null
  return { record: null, problem: { section, itemNumber, field: getInvalidField(error), title } }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(unwrapJson(text))
  } catch {
    return undefined
  }
}

function getInvalidField(error: z.ZodError): string | null {
  return error.issues[0]?.path[0]?.toString() ?? null
}

function createFailure(failure: ExportFailure): ExportFile {
  return { range: null, items: [], problems: [], failure }
}
