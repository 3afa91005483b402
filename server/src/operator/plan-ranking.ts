import { POPULAR_LIST_SIZE, createSongMatcher } from '@keyhako/core'
import type { RankingRow } from './file-formats'
import type { ImportPlan } from './import-plan'
import { describeSong, quoteValue } from './problems'
import type { ParsedFile } from './read-rows'
import type { RankingRecord, SongRecord } from './records'

type RankingRows = ParsedFile<RankingRow>['rows']
type SongFinder = (row: RankingRow) => SongRecord | null

/** Each row sets one rank of one month. The ranks that the file omits keep their songs. */
export function planRankingImport(
  rows: RankingRows,
  songs: SongRecord[],
  storedEntries: RankingRecord[]
): ImportPlan<RankingRecord> {
  const rowsByMonth = new Map<string, RankingRows>(
    rows.map(({ values }) => [values.period_start, []])
  )
  for (const row of rows) rowsByMonth.get(row.values.period_start)?.push(row)

  const findSong = createSongFinder(songs)
  const plans = [...rowsByMonth].map(([periodStart, monthRows]) => {
    const monthEntries = storedEntries.filter((entry) => entry.period_start === periodStart)
    return planMonth(periodStart, monthRows, monthEntries, findSong)
  })
  return {
    changes: plans.flatMap((plan) => plan.changes),
    problems: plans.flatMap((plan) => plan.problems),
    warnings: plans.flatMap((plan) => plan.warnings)
  }
}

function createSongFinder(songs: SongRecord[]): SongFinder {
  const activeSongs = songs.filter((song) => !song.deleted)
  const songsById = new Map(activeSongs.map((song) => [song.id, song]))
  const matchSong = createSongMatcher(activeSongs)
  return (row) =>
    row.song_id ? (songsById.get(row.song_id) ?? null) : matchSong(row.title, row.artist)
}

function planMonth(
  periodStart: string,
  rows: RankingRows,
  storedEntries: RankingRecord[],
  findSong: SongFinder
): ImportPlan<RankingRecord> {
  const plan: ImportPlan<RankingRecord> = { changes: [], problems: [], warnings: [] }
  const month = periodStart.slice(0, 'YYYY-MM'.length)
  const fileRanks = new Set(rows.map(({ values }) => values.rank))
  const keptEntries = storedEntries.filter((entry) => !fileRanks.has(entry.rank))
  const ranksBySongId = new Map(keptEntries.map((entry) => [entry.song_id, entry.rank]))
  const linesByRank = new Map<number, number>()

  for (const { line, values } of rows) {
    const { rank } = values
    const song = findSong(values)
    if (linesByRank.has(rank)) {
      plan.problems.push({
        line,
        message: `rank ${rank} of ${month} is also on line ${linesByRank.get(rank)}`
      })
    } else if (!values.song_id && !values.title) {
      plan.problems.push({ line, message: `rank ${rank} has no song_id or title` })
    } else if (!song) {
      const name = values.song_id ? `song_id ${quoteValue(values.song_id)}` : describeSong(values)
      plan.problems.push({ line, message: `${name} is not in the catalogue, or is deleted` })
    } else if (ranksBySongId.has(song.id)) {
      plan.problems.push({
        line,
        message: `${describeSong(song)} also has rank ${ranksBySongId.get(song.id)} in ${month}`
      })
    } else {
      ranksBySongId.set(song.id, rank)
      const storedEntry = storedEntries.find((entry) => entry.rank === rank)
      if (storedEntry?.song_id !== song.id) {
        plan.changes.push({
          record: { period_start: periodStart, rank, song_id: song.id },
          isNew: !storedEntry,
          description: `${month} rank ${rank}: ${describeSong(song)}`
        })
      }
    }
    linesByRank.set(rank, line)
  }

  if (ranksBySongId.size < POPULAR_LIST_SIZE) {
    plan.warnings.push(
      `${month} has ${ranksBySongId.size} of ${POPULAR_LIST_SIZE} ranks, so it will not go live yet.`
    )
  }
  return plan
}
