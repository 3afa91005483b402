import {
  ROW_SCHEMAS,
  TABLE_NAMES,
  syncMarkSchema,
  type RowRecord,
  type TableName
} from '@keyhako/core'
import { z } from 'zod'
import { PERSONAL_PREFIX, type LocalStorage } from './local-storage'

export const ROW_PREFIX = `${PERSONAL_PREFIX}rows/`
export const ROW_PAGE_PREFIX = `${PERSONAL_PREFIX}row-pages/`

/** A save rewrites one page, of about 12 kB. */
const RECORDS_PER_PAGE = 32

const [firstTableSchema, ...otherTableSchemas] = TABLE_NAMES.map((table) =>
  syncMarkSchema.extend({ table: z.literal(table), row: ROW_SCHEMAS[table] })
)
// Without a JIT, a compiled schema validates rows about seven times faster.
export const recordSchema = z.compile(
  z.discriminatedUnion('table', [firstTableSchema!, ...otherTableSchemas])
) as z.ZodType<RowRecord>

const pageSchema = z.object({ index: z.int(), records: z.array(recordSchema) })
type Page = z.infer<typeof pageSchema>

/**
 * Stores each record under its own key, and in the same write a copy in a page. A launch reads only
 * the pages, which is far faster. If they are damaged, it rebuilds them from the records' own keys.
 */
export interface RecordStorage {
  getRecord(table: TableName, id: string): RowRecord | undefined
  listRecords(): RowRecord[]
  /** Writes all of `records` or none. Calls must not overlap. */
  writeRecords(records: readonly RowRecord[]): Promise<void>
  eraseRecords(): Promise<void>
}

export async function openRecordStorage(storage: LocalStorage): Promise<RecordStorage> {
  const pagedRecords = await readPagedRecords(storage)
  // A record keeps its index, and so its page, until the pages are rebuilt.
  const records = pagedRecords ?? (await storage.readValuesAtLaunch(ROW_PREFIX, recordSchema))
  const indexesByKey = new Map<string, number>()
  records.forEach(({ table, row }, index) => indexesByKey.set(getRecordKey(table, row.id), index))
  let hasInvalidPages = pagedRecords === null

  async function writeRecords(newRecords: readonly RowRecord[]): Promise<void> {
    // An old page left beside new ones could hold an outdated copy of a record.
    if (hasInvalidPages) await storage.removeValues(ROW_PAGE_PREFIX)
    hasInvalidPages = false

    const recordsByKey = Object.fromEntries(
      newRecords.map((record) => [getRecordKey(record.table, record.row.id), record])
    )
    let nextIndex = records.length
    const updates = Object.entries(recordsByKey).map(([key, record]) => ({
      key,
      record,
      index: indexesByKey.get(key) ?? nextIndex++
    }))
    await storage.writeValues({ ...recordsByKey, ...createUpdatedPages(records, updates) })
    for (const { key, record, index } of updates) {
      records[index] = record
      indexesByKey.set(key, index)
    }
  }

  async function eraseRecords(): Promise<void> {
    await storage.removeValues(ROW_PAGE_PREFIX)
    await storage.removeValues(ROW_PREFIX)
    records.length = 0
    indexesByKey.clear()
  }

  // On a full disk the pages stay incomplete, and the next launch tries again.
  if (hasInvalidPages) await writeRecords(records).catch(() => undefined)

  return {
    getRecord(table, id) {
      const index = indexesByKey.get(getRecordKey(table, id))
      return index === undefined ? undefined : records[index]
    },
    listRecords: () => records.slice(),
    writeRecords,
    eraseRecords
  }
}

export function getRecordKey(table: TableName, id: string): string {
  return `${ROW_PREFIX}${table}/${id}`
}

/** Null unless the pages are all there, in sequence, with one record for each stored key. */
async function readPagedRecords(storage: LocalStorage): Promise<RowRecord[] | null> {
  const pages = await storage.readValuesAtLaunch(ROW_PAGE_PREFIX, pageSchema)
  pages.sort((first, second) => first.index - second.index)
  const records = pages.flatMap((page) => page.records)
  const isComplete =
    pages.every((page, index) => page.index === index) &&
    records.length === storage.countKeysAtLaunch(ROW_PREFIX)
  return isComplete ? records : null
}

/** Copies the pages that `updates` touch, with the updates applied. `records` is not changed. */
function createUpdatedPages(
  records: readonly RowRecord[],
  updates: readonly { record: RowRecord; index: number }[]
): Record<string, Page> {
  const pagesByKey: Record<string, Page> = {}
  for (const { record, index } of updates) {
    const pageIndex = Math.floor(index / RECORDS_PER_PAGE)
    const startIndex = pageIndex * RECORDS_PER_PAGE
    const page = (pagesByKey[`${ROW_PAGE_PREFIX}${pageIndex}`] ??= {
      index: pageIndex,
      records: records.slice(startIndex, startIndex + RECORDS_PER_PAGE)
    })
    page.records[index - startIndex] = record
  }
  return pagesByKey
}
