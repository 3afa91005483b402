import { addDays } from 'date-fns/addDays'
import { lightFormat } from 'date-fns/lightFormat'
import { set } from 'date-fns/set'
import { subDays } from 'date-fns/subDays'

/** Karaoke runs past midnight, so a session's day turns over at this local hour. */
const SESSION_START_HOUR = 6

/** The start of the session day that contains `time`, in the time zone of `time`. */
export function getSessionStart(time: Date): Date {
  const day = time.getHours() < SESSION_START_HOUR ? subDays(time, 1) : time
  return set(day, { hours: SESSION_START_HOUR, minutes: 0, seconds: 0, milliseconds: 0 })
}

/** The session day that contains `time`, as YYYY-MM-DD. */
export function getSessionDate(time: Date): string {
  return lightFormat(getSessionStart(time), 'yyyy-MM-dd')
}

/** The instant at `time` on the session day `day`. An hour before 06:00 is on the next calendar day. */
export function getTimeInSession(day: Date, time: { hours: number; minutes: number }): Date {
  return set(time.hours < SESSION_START_HOUR ? addDays(day, 1) : day, time)
}

/** The stored form of an instant: UTC with milliseconds, which sorts as text. */
export function formatTimestamp(time: Date): string {
  return new Date(time.getTime()).toISOString()
}
