import { Library } from '@keyhako/core'
import fc from 'fast-check'

const START_TIME = Date.UTC(2026, 0, 1)
const MINUTE_MS = 60_000

export const DEFAULT_PERFORMANCE_FIELDS = {
  keyShift: 0,
  octaveShift: 0,
  score: null,
  rating: 3,
  memo: null,
  machine: null
}

/** Completes each item of `fieldsList` to a performance. By default they are a minute apart, newest first. */
export function createPerformances(fieldsList) {
  return fieldsList.map(({ songId = 'song', ...fields }, index) => ({
    id: `performance-${index}`,
    songRef: { kind: 'catalog', id: songId },
    ...DEFAULT_PERFORMANCE_FIELDS,
    tagIds: [],
    sungAt: new Date(START_TIME - index * MINUTE_MS).toISOString(),
    updatedAt: new Date(START_TIME).toISOString(),
    deleted: false,
    ...fields
  }))
}

export function createLibrary(fieldsList) {
  const library = new Library()
  library.applyRows(createPerformances(fieldsList).map((row) => ({ table: 'performances', row })))
  return library
}

export const scoreArbitrary = fc.oneof(
  fc.constantFrom(0, 64.002, 64.003, 100),
  fc.integer({ min: 0, max: 100_000 }).map((thousandths) => thousandths / 1000)
)

export const ratingArbitrary = fc.option(fc.integer({ min: 1, max: 5 }))
