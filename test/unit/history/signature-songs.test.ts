import { listSignatureSongs } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createLibrary, ratingArbitrary } from '../../shared/performances'

function listSongIds(library, order = 'date') {
  return listSignatureSongs(library.listSongHistories(), order).map(({ songRef }) => songRef.id)
}

test('each song with a rating of 5 is listed once', () => {
  const fieldsArbitrary = fc.record({
    songId: fc.constantFrom('a', 'b', 'c'),
    rating: ratingArbitrary
  })
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), (fieldsList) => {
      const expectedIds = new Set(
        fieldsList.filter(({ rating }) => rating === 5).map(({ songId }) => songId)
      )
      expect(listSongIds(createLibrary(fieldsList)).sort()).toEqual([...expectedIds].sort())
    })
  )
})

test('the order by score uses the best score of each song, with no score last', () => {
  const library = createLibrary([
    { songId: 'unscored', rating: 5 },
    { songId: 'second', rating: 5, score: 90 },
    { songId: 'first', rating: 5, score: 80 },
    { songId: 'first', rating: 3, score: 95 }
  ])
  expect(listSongIds(library, 'score')).toEqual(['first', 'second', 'unscored'])
})

test.each([
  ['rated lower', { rating: 4 }],
  ['deleted', { deleted: true }]
])('a song leaves when its only five-star performance is %s', (_, change) => {
  const library = createLibrary([{ rating: 5 }, { rating: 4 }])
  library.applyRows([
    { table: 'performances', row: { ...library.listPerformances()[0], ...change } }
  ])
  expect(listSongIds(library)).toEqual([])
})
