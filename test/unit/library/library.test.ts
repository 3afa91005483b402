import { Library } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const createSongRef = (id) => ({ kind: 'custom', id })

function createPerformanceRow(fields) {
  const row = {
    songRef: createSongRef('a'),
    keyShift: 0,
    octaveShift: 0,
    rating: 3,
    score: null,
    sungAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
    ...fields
  }
  return { table: 'performances', row }
}

function createLibrary(rows) {
  const library = new Library()
  library.applyRows(rows)
  return library
}

test('updating the indexes row by row gives the same result as rebuilding them', () => {
  const songRef = fc.constantFrom('a', 'b', 'c').map(createSongRef)
  const performanceRow = fc
    .record({
      id: fc.constantFrom('1', '2', '3', '4', '5', '6'),
      songRef,
      rating: fc.integer({ min: 1, max: 5 }),
      sungAt: fc.integer({ min: 1, max: 3 }).map((day) => `2027-01-0${day}T00:00:00.000Z`),
      deleted: fc.boolean()
    })
    .map(createPerformanceRow)
  const mergeRow = fc.boolean().map((deleted) => ({
    table: 'customSongs',
    row: { id: 'c', deleted, mergedInto: deleted ? createSongRef('a') : null }
  }))

  fc.assert(
    fc.property(
      fc.array(fc.oneof({ arbitrary: performanceRow, weight: 8 }, mergeRow), {
        maxLength: 40,
        size: 'max'
      }),
      (rows) => {
        const library = new Library()
        for (const row of rows) {
          library.listPerformances()
          library.applyRows([row])
        }
        const rebuilt = createLibrary(rows)
        expect([library.listPerformances(), library.listSongHistories()]).toEqual([
          rebuilt.listPerformances(),
          rebuilt.listSongHistories()
        ])
      }
    )
  )
})

test("a save leaves another song's history the same object", () => {
  const library = createLibrary([createPerformanceRow({ id: '1' })])
  const history = library.findSongHistory(createSongRef('a'))
  library.applyRows([createPerformanceRow({ id: '2', songRef: createSongRef('b') })])
  expect(library.findSongHistory(createSongRef('a'))).toBe(history)
})

test('the last key skips performances whose key is unknown', () => {
  const library = createLibrary([
    createPerformanceRow({ id: '1', keyShift: 4, octaveShift: -1 }),
    createPerformanceRow({ id: '2', keyShift: null, sungAt: '2027-01-02T00:00:00.000Z' })
  ])
  expect(library.findSongHistory(createSongRef('a')).lastKey).toEqual({
    keyShift: 4,
    octaveShift: -1
  })
})

test('the best performance is chosen by rating before score', () => {
  const library = createLibrary([
    createPerformanceRow({ id: '1', rating: 5, score: 80 }),
    createPerformanceRow({ id: '2', rating: 5, score: null }),
    createPerformanceRow({ id: '3', rating: 4, score: 95 })
  ])
  expect(library.findSongHistory(createSongRef('a'))).toMatchObject({
    bestPerformance: { id: '1' },
    bestScore: 95
  })
})

test('tags resolve through merges, once each, without the deleted ones', () => {
  const tags = [
    { id: 'live', deleted: false },
    { id: 'merged', deleted: true, mergedInto: 'live' },
    { id: 'deleted', deleted: true, mergedInto: null }
  ]
  const library = createLibrary(tags.map((row) => ({ table: 'moodTags', row })))
  expect(library.resolveTags(['merged', 'live', 'deleted', 'unknown'])).toEqual([tags[0]])
})
