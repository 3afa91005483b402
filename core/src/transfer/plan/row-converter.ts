import { millisecondsInMinute } from 'date-fns/constants'
import { createPlannedKeyFields } from '../../key'
import { getSongIdentity } from '../../text'
import type { ImportedRow } from '../history/imported-row'
import { createOffsetLookup } from '../history/time-zone'
import type { DeriveId, ImportRecord } from './import-record'

/**
 * Returns the function that turns a table's rows, in order, into records. A record's id is derived
 * from the row's values, so a second import recognizes it whatever has been edited in the app since.
 * Changing what goes into an id would make released phones import their old files again.
 */
export function createRowConverter(
  deriveId: DeriveId,
  timeZone: string
): (row: ImportedRow) => ImportRecord {
  const getOffset = createOffsetLookup(timeZone)
  const occurrenceCounts = new Map<string, number>()

  /** A plain date is local noon, so its wall-clock time is the same in every time zone. */
  function getStatedTime(sungAt: string, hasTime: boolean): number {
    const timestamp = Date.parse(sungAt)
    return hasTime ? timestamp : timestamp + getOffset(timestamp) * millisecondsInMinute
  }

  function derivePerformanceId(row: ImportedRow): string {
    const { sungAt, hasTime, score, keyShift, rating, memo } = row
    // A dated row whose memo has changed in the file is still recognized, by its song and time.
    const datedValues = sungAt === null ? [] : [getStatedTime(sungAt, hasTime), hasTime, memo]
    const content = [getSongIdentity(row), score, keyShift, rating, ...datedValues].join('\n')
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1
    occurrenceCounts.set(content, occurrence)
    return deriveId(`performance\n${occurrence}\n${content}`)
  }

  return (row) => {
    const { line, hasTime, ...values } = row
    if (isPerformance(row)) {
      const id = derivePerformanceId(row)
      const item = { ...values, id, catalogId: null, isTimeUnknown: !hasTime }
      return { section: 'performances', item }
    }

    const { title, artist, keyShift, octaveShift, memo } = row
    const item = {
      id: deriveId(`listEntry\n${getSongIdentity(row)}`),
      title,
      artist,
      catalogId: null,
      ...createPlannedKeyFields(keyShift === null ? null : { keyShift, octaveShift }),
      note: memo,
      practice: false,
      createdAt: null
    }
    return { section: 'myList', item }
  }
}

function isPerformance({ sungAt, score, rating, tags }: ImportedRow): boolean {
  return sungAt !== null || score !== null || rating !== null || tags.length > 0
}
