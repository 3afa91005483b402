import {
  ORIGINAL_KEY,
  POSITION_GAP,
  clampKeyShift,
  createPlannedKeyFields,
  findTagByName,
  formatTimestamp,
  getSessionDate,
  getSongRef,
  planSaveRange,
  suggestKeyForSong,
  type CatalogSong,
  type RowDraft,
  type VocalRange,
  type WriteContext
} from '@keyhako/core'
import { addMinutes, set, subDays } from 'date-fns'
import { createSeededRandom } from '../seeded-random'
import {
  DEMO_LIST,
  DEMO_MEMOS,
  DEMO_RANGE,
  DEMO_REPERTOIRE,
  DEMO_TAGS,
  type RepertoireSong
} from './demo-singer'

const NIGHT_COUNT = 27
const LAST_NIGHT_OF_RETIRED_SONGS = 18
const DAYS_BETWEEN_NIGHTS = 13
const SONGS_PER_NIGHT = 5
const MINUTES_BETWEEN_SONGS = 17
const SETLIST_LENGTH = 3

interface DemoContext extends WriteContext {
  voice: VocalRange
  tagIdsByName: Map<string, string>
  findSong(title: string): CatalogSong | undefined
  getRandomNumber(): number
}

/** A year of one imaginary singer's karaoke nights, over real catalogue songs. A saved range is kept. */
export function planDemoRows(
  context: WriteContext,
  catalogSongs: readonly CatalogSong[]
): RowDraft[] {
  const savedRange = context.library.getVocalRange()
  const demoContext: DemoContext = {
    ...context,
    voice: savedRange ?? DEMO_RANGE,
    tagIdsByName: new Map(
      DEMO_TAGS.map((name) => [
        name,
        findTagByName(context.library, name)?.id ?? context.createId()
      ])
    ),
    findSong: (title) => catalogSongs.find((song) => song.title === title),
    getRandomNumber: createSeededRandom(7)
  }
  return [
    ...(savedRange ? [] : planSaveRange(DEMO_RANGE, 'recorded')),
    ...planTags(demoContext),
    ...Array.from({ length: NIGHT_COUNT }, (_, nightIndex) =>
      planNight(demoContext, nightIndex)
    ).flat(),
    ...planLists(demoContext)
  ]
}

function planTags({ now, tagIdsByName }: DemoContext): RowDraft[] {
  return Array.from(tagIdsByName, ([name, id], index) => {
    const createdAt = formatTimestamp(subDays(now, 365 - index))
    return { table: 'moodTags', row: { id, name, createdAt, mergedInto: null, deleted: false } }
  })
}

function planNight(context: DemoContext, nightIndex: number): RowDraft[] {
  const daysAgo = (NIGHT_COUNT - 1 - nightIndex) * DAYS_BETWEEN_NIGHTS + 3
  const startTime = set(subDays(context.now, daysAgo), {
    hours: 20,
    minutes: 10,
    seconds: 0,
    milliseconds: 0
  })
  const songs = new Set<RepertoireSong>()
  while (songs.size < SONGS_PER_NIGHT) {
    // Squaring favours the start of the repertoire, as a singer returns to their favourites.
    songs.add(DEMO_REPERTOIRE[Math.floor(context.getRandomNumber() ** 2 * DEMO_REPERTOIRE.length)]!)
  }
  return Array.from(songs).flatMap((song, index) =>
    planPerformance(context, song, nightIndex, addMinutes(startTime, index * MINUTES_BETWEEN_SONGS))
  )
}

function planPerformance(
  context: DemoContext,
  { title, skill, tags, isRetired }: RepertoireSong,
  nightIndex: number,
  sungAt: Date
): RowDraft[] {
  const { getRandomNumber } = context
  const song = context.findSong(title)
  if (!song || (isRetired && nightIndex > LAST_NIGHT_OF_RETIRED_SONGS)) return []

  const { keyShift, octaveShift } = suggestKeyForSong(context.voice, song) ?? ORIGINAL_KEY
  const keyOffset = getRandomNumber() < 0.3 ? 1 : 0
  const quality =
    skill * 0.55 + (nightIndex / NIGHT_COUNT) * 0.35 + getRandomNumber() * 0.15 - keyOffset * 0.1
  const row = {
    id: context.createId(),
    songRef: getSongRef(song),
    keyShift: clampKeyShift(keyShift + keyOffset),
    octaveShift,
    score: getRandomNumber() < 0.1 ? null : Number((77 + quality * 18).toFixed(3)),
    rating: Math.min(5, Math.round(1.8 + quality * 3.4)),
    memo: DEMO_MEMOS[Math.floor(getRandomNumber() * DEMO_MEMOS.length * 2)] ?? null,
    machine: nightIndex % 4 === 1 ? 'JOYSOUND' : 'DAM',
    tagIds: tags.map((name) => context.tagIdsByName.get(name)!),
    sungAt: formatTimestamp(sungAt),
    deleted: false
  }
  return [{ table: 'performances', row }]
}

function planLists({ library, now, voice, createId, findSong }: DemoContext): RowDraft[] {
  return DEMO_LIST.flatMap(({ title, practice, note }, index): RowDraft[] => {
    const song = findSong(title)
    if (!song || library.findListEntry(getSongRef(song))) return []
    const fields = {
      songRef: getSongRef(song),
      ...createPlannedKeyFields(suggestKeyForSong(voice, song)),
      position: (index + 1) * POSITION_GAP,
      deleted: false
    }
    const entry = { ...fields, id: createId(), practice, note, createdAt: formatTimestamp(now) }
    if (index >= SETLIST_LENGTH) return [{ table: 'listEntries', row: entry }]
    const item = {
      ...fields,
      id: createId(),
      listEntryId: entry.id,
      sessionDate: getSessionDate(now),
      sung: false
    }
    return [
      { table: 'listEntries', row: entry },
      { table: 'setlistItems', row: item }
    ]
  })
}
