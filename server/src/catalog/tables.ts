import { MAX_LENGTH, MAX_STORED_NOTE, MIN_STORED_NOTE, POPULAR_LIST_SIZE } from '@keyhako/core'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex
} from 'drizzle-orm/pg-core'

// The operator edits these tables directly, so a constraint's name is its error message.
// Triggers, deferred constraints and comments are in the catalog_guards migration.

const SONG_CHECKS = {
  id_must_be_1_to_64_characters_without_spaces: `id ~ '^\\S{1,64}$'`,
  title_must_not_be_blank: `title ~ '[^\\s\\u00a0\\u3000]'`,
  artist_must_not_be_blank: `artist ~ '[^\\s\\u00a0\\u3000]'`,
  text_must_be_at_most_200_characters: `greatest(length(title), length(artist), length(title_reading), length(artist_reading), length(genre), length(source)) <= ${MAX_LENGTH.title}`,
  notes_must_be_midi_24_to_108: `original_low >= ${MIN_STORED_NOTE} and greatest(original_high, falsetto_high) <= ${MAX_STORED_NOTE}`,
  range_must_have_both_notes_or_neither: '(original_low is null) = (original_high is null)',
  original_low_must_be_below_original_high: 'original_low < original_high',
  falsetto_high_must_be_above_original_high:
    'falsetto_high is null or (falsetto_high > original_high) is true',
  range_probe_must_have_a_range: 'not range_probe or original_low is not null'
}

export const catalogSongs = pgTable(
  'catalog_songs',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()::text`),
    title: text().notNull(),
    artist: text().notNull(),
    titleReading: text(),
    artistReading: text(),
    originalLow: smallint(),
    originalHigh: smallint(),
    falsettoHigh: smallint(),
    genre: text(),
    rangeProbe: boolean().notNull().default(false),
    source: text(),
    deleted: boolean().notNull().default(false),
    updatedAt: timestamp({ withTimezone: true, mode: 'string' }).notNull().defaultNow()
  },
  (table) => [
    uniqueIndex('catalog_songs_updated_at_index').on(table.updatedAt),
    ...Object.entries(SONG_CHECKS).map(([name, condition]) => check(name, sql.raw(condition)))
  ]
)

export const popularEntries = pgTable(
  'popular_entries',
  {
    periodStart: date()
      .notNull()
      .default(sql`date_trunc('month', now())::date`),
    rank: smallint().notNull(),
    songId: text().notNull()
  },
  (table) => [
    primaryKey({
      name: 'rank_must_be_unique_in_a_month',
      columns: [table.periodStart, table.rank]
    }),
    check('rank_must_be_1_to_30', sql.raw(`rank between 1 and ${POPULAR_LIST_SIZE}`)),
    check('period_start_must_be_the_first_of_a_month', sql`extract(day from period_start) = 1`),
    check(
      'period_start_must_be_in_1900_to_2999',
      sql`period_start between '1900-01-01' and '2999-12-31'`
    )
  ]
)

export const seededRankings = pgTable('seeded_rankings', { periodStart: date().primaryKey() })
