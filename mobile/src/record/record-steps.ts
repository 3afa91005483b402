export const RECORD_STEPS = ['low', 'high', 'falsettoHigh'] as const
export type RecordStep = (typeof RECORD_STEPS)[number]

export type RecordedNotes = Record<RecordStep, number | null>

export const NO_RECORDED_NOTES: RecordedNotes = { low: null, high: null, falsettoHigh: null }

/** The first required note that is missing. Null means that the result can be shown. */
export function findNextStep({ low, high }: RecordedNotes): RecordStep | null {
  if (low === null) return 'low'
  return high === null ? 'high' : null
}
