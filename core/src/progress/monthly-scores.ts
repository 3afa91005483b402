import { startOfMonth } from 'date-fns/startOfMonth'
import type { Performance } from '../contract'
import { formatTimestamp } from '../library'

/** A machine's chart covers this many months, ending with its latest score. */
const MAX_CHART_MONTHS = 24

export interface MonthlyScore {
  /** The start of the month, in local time. */
  month: Date
  /** Counts calendar months, so that a month without scores leaves a gap. */
  monthIndex: number
  averageScore: number
  scoreCount: number
}

export interface MachineScores {
  /** Null for the scores that name no machine. */
  machine: string | null
  /** Oldest first, and never empty. */
  months: MonthlyScore[]
  scoreCount: number
}

/**
 * Averages scores by month for each machine, the most used machine first. `performances` is newest
 * first, so a date is parsed once for each month and not for each row.
 */
export function listMonthlyScores(performances: readonly Performance[]): MachineScores[] {
  const scoresByMachine = new Map<string | null, MachineScores>()
  let period: MonthPeriod | undefined

  for (const { score, machine, sungAt } of performances) {
    if (score === null) continue
    if (!period || sungAt < period.startTimestamp) period = getMonthPeriod(sungAt)

    let scores = scoresByMachine.get(machine)
    if (!scores) {
      scores = { machine, months: [createEmptyMonth(period)], scoreCount: 0 }
      scoresByMachine.set(machine, scores)
    }
    const { months } = scores
    if (months[months.length - 1]!.monthIndex - period.monthIndex >= MAX_CHART_MONTHS) continue
    if (months[0]!.monthIndex !== period.monthIndex) months.unshift(createEmptyMonth(period))

    const month = months[0]!
    month.scoreCount += 1
    month.averageScore += (score - month.averageScore) / month.scoreCount
    scores.scoreCount += 1
  }
  return Array.from(scoresByMachine.values()).sort(
    (first, second) => second.scoreCount - first.scoreCount
  )
}

interface MonthPeriod extends Pick<MonthlyScore, 'month' | 'monthIndex'> {
  startTimestamp: string
}

function getMonthPeriod(timestamp: string): MonthPeriod {
  const month = startOfMonth(timestamp)
  const monthIndex = month.getFullYear() * 12 + month.getMonth()
  return { month, monthIndex, startTimestamp: formatTimestamp(month) }
}

function createEmptyMonth({ month, monthIndex }: MonthPeriod): MonthlyScore {
  return { month, monthIndex, averageScore: 0, scoreCount: 0 }
}
