import { z } from 'zod'
import {
  booleanCellSchema,
  idCellSchema,
  monthCellSchema,
  noteCellSchema,
  nullableTextCellSchema,
  rankCellSchema,
  textCellSchema
} from './cell-schemas'
import type { FileFormat } from './read-rows'
import type { SongRecord } from './records'

export const SONG_FILE_FORMAT: FileFormat<Partial<SongRecord>> = {
  rowSchema: z
    .object({
      id: idCellSchema,
      title: textCellSchema,
      artist: textCellSchema,
      title_reading: nullableTextCellSchema,
      artist_reading: nullableTextCellSchema,
      original_low: noteCellSchema,
      original_high: noteCellSchema,
      falsetto_high: noteCellSchema,
      genre: nullableTextCellSchema,
      range_probe: booleanCellSchema,
      source: nullableTextCellSchema,
      deleted: booleanCellSchema
    })
    .partial(),
  aliases: {
    id: ['id', 'song_id'],
    title: ['title', 'song', '曲名'],
    artist: ['artist', 'singer', '歌手名', '歌手', 'アーティスト'],
    title_reading: ['title_reading', '曲名よみ'],
    artist_reading: ['artist_reading', '歌手名よみ'],
    original_low: ['original_low', 'low', '地声最低音', '最低音'],
    original_high: ['original_high', 'high', '地声最高音', '最高音'],
    falsetto_high: ['falsetto_high', 'falsetto', '裏声最高音'],
    genre: ['genre', 'ジャンル'],
    range_probe: ['range_probe'],
    source: ['source'],
    deleted: ['deleted']
  },
  requiredColumnSets: [['id'], ['title', 'artist']]
}

const rankingRowSchema = z.object({
  period_start: monthCellSchema,
  rank: rankCellSchema,
  song_id: idCellSchema.default(''),
  title: textCellSchema.default(''),
  artist: textCellSchema.default('')
})
export type RankingRow = z.infer<typeof rankingRowSchema>

export const RANKING_FILE_FORMAT: FileFormat<RankingRow> = {
  rowSchema: rankingRowSchema,
  aliases: {
    period_start: ['period_start', 'month', '年月'],
    rank: ['rank', '順位'],
    song_id: ['song_id', 'catalog_song_id', 'id'],
    title: SONG_FILE_FORMAT.aliases.title,
    artist: SONG_FILE_FORMAT.aliases.artist
  },
  requiredColumnSets: [
    ['period_start', 'rank', 'song_id'],
    ['period_start', 'rank', 'title', 'artist']
  ]
}
