import { ANALYSIS_RATE_HZ } from './analysis-format'
import { getBrightness } from './difference-function'
import { findPeriodCandidates, type PeriodCandidate } from './period-candidates'

/** Higher tones, such as microphone feedback, have too few samples a period to be measured. */
const MAX_PITCH_HZ = 2900
const MAX_BRIGHTNESS = 1 - Math.cos((2 * Math.PI * MAX_PITCH_HZ) / ANALYSIS_RATE_HZ)

/** A candidate counts as a multiple of a period when it is within this fraction of the period. */
const MULTIPLE_TOLERANCE = 0.08

// A signal repeats at every multiple of its period, so a longer period must explain more of the
// power to be chosen. The costs below are shares of the signal's power.
const COST_PER_OCTAVE = 0.015

// Noise, the room's sound and the interpolation error of a bright signal all favor some multiple
// by chance, so each raises the octave cost.
const APERIODICITY_COST_FACTOR = 0.15
const ROOM_COST_FACTOR = 0.3
const BRIGHTNESS_COST_FACTOR = 0.025

/** A low voice has many strong harmonics, so a weak gain there is creak and not a lower note. */
const COST_PER_SAMPLE = 0.0006

export interface PitchEstimate {
  hz: number
  aperiodicity: number
}

/** `roomShare` is the room's power divided by the signal's. */
export function estimatePitch(differences: Float64Array, roomShare: number): PitchEstimate | null {
  const candidates = findPeriodCandidates(differences)
  const brightness = getBrightness(differences)
  if (candidates.length === 0 || brightness > MAX_BRIGHTNESS) return null

  // The deepest minimum lies at a whole number of periods. What remains is to find that number.
  const { lag, aperiodicity } = candidates.reduce((deepest, candidate) =>
    candidate.aperiodicity < deepest.aperiodicity ? candidate : deepest
  )
  const octaveCost =
    COST_PER_OCTAVE +
    APERIODICITY_COST_FACTOR * aperiodicity +
    ROOM_COST_FACTOR * roomShare +
    BRIGHTNESS_COST_FACTOR * brightness
  const shorterCandidates = candidates.filter((candidate) => candidate.lag <= lag)

  let bestPeriod = lag
  let lowestCost = Infinity
  for (let periodCount = 1; periodCount <= shorterCandidates.length; periodCount++) {
    const period = lag / periodCount
    const inharmonicShare = 1 - sumPeriodicity(shorterCandidates, period) / periodCount
    const cost = inharmonicShare + octaveCost * Math.log2(period) + COST_PER_SAMPLE * period
    if (cost < lowestCost) {
      lowestCost = cost
      bestPeriod = period
    }
  }
  return { hz: ANALYSIS_RATE_HZ / bestPeriod, aperiodicity }
}

/**
 * Sums 1 - aperiodicity over the multiples of `period`, each counted once. A true period scores at
 * all of them, while a ringing formant scores only at the first few.
 */
function sumPeriodicity(candidates: readonly PeriodCandidate[], period: number): number {
  const periodicityByMultiple: number[] = []
  for (const { lag, aperiodicity } of candidates) {
    const multiple = Math.round(lag / period)
    if (multiple > 0 && Math.abs(lag / period - multiple) < MULTIPLE_TOLERANCE) {
      periodicityByMultiple[multiple] = Math.max(
        periodicityByMultiple[multiple] ?? 0,
        1 - aperiodicity
      )
    }
  }
  return periodicityByMultiple.reduce((sum, periodicity) => sum + periodicity, 0)
}
