import { getSessionDate } from '../library'

/**
 * The session day, as YYYY-MM-DD, that heads a row of a list sorted by date. It is null if the row
 * above, sung at `previousSungAt`, is of the same session.
 */
export function findDayHeading(sungAt: Date, previousSungAt: Date | null): string | null {
  const sessionDate = getSessionDate(sungAt)
  return previousSungAt && getSessionDate(previousSungAt) === sessionDate ? null : sessionDate
}
