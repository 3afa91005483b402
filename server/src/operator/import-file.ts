import { lockCatalog } from '../catalog/lock'
import type { Database, Transaction } from '../database/connection'
import { runTransaction } from '../database/transaction'
import { RANKING_FILE_FORMAT, SONG_FILE_FORMAT } from './file-formats'
import type { ImportPlan } from './import-plan'
import { planRankingImport } from './plan-ranking'
import { planSongImport } from './plan-songs'
import { quoteValue } from './problems'
import { readRows, type ParsedFile } from './read-rows'
import {
  readRankingRecords,
  readSongRecords,
  upsertRankingRecords,
  upsertSongRecords
} from './records'

export interface ImportOptions {
  isDryRun: boolean
}

/** The changes were written unless there are problems or it was a dry run. */
export interface ImportResult extends ImportPlan<unknown> {
  unchangedCount: number
}

export async function importSongs(
  database: Database,
  bytes: Uint8Array,
  options: ImportOptions
): Promise<ImportResult> {
  const file = readRows(bytes, SONG_FILE_FORMAT)
  return runImport(database, file, options, {
    createPlan: async (transaction) =>
      planSongImport(file.rows, await readSongRecords(transaction)),
    writeRecords: upsertSongRecords
  })
}

export async function importRanking(
  database: Database,
  bytes: Uint8Array,
  options: ImportOptions
): Promise<ImportResult> {
  const file = readRows(bytes, RANKING_FILE_FORMAT)
  return runImport(database, file, options, {
    createPlan: async (transaction) =>
      planRankingImport(
        file.rows,
        await readSongRecords(transaction),
        await readRankingRecords(transaction)
      ),
    writeRecords: upsertRankingRecords
  })
}

interface ImportSteps<TableRecord> {
  createPlan(transaction: Transaction): Promise<ImportPlan<TableRecord>>
  writeRecords(transaction: Transaction, records: TableRecord[]): Promise<void>
}

function runImport<TableRecord>(
  database: Database,
  file: ParsedFile<unknown>,
  { isDryRun }: ImportOptions,
  { createPlan, writeRecords }: ImportSteps<TableRecord>
): Promise<ImportResult> {
  return runTransaction(database, async (transaction) => {
    await lockCatalog(transaction)
    const { changes, ...plan } = await createPlan(transaction)
    const problems = [...file.problems, ...plan.problems].sort(
      (first, second) => first.line - second.line
    )
    if (problems.length === 0 && !isDryRun) {
      await writeRecords(
        transaction,
        changes.map(({ record }) => record)
      )
    }

    const columnWarnings = file.ignoredColumns.map(
      (name) => `The column ${quoteValue(name)} is ignored.`
    )
    const warnings = [...columnWarnings, ...plan.warnings]
    return { changes, problems, warnings, unchangedCount: file.rows.length - changes.length }
  })
}
