import { compareKeys, findScoreTrend } from '@keyhako/core'
import { describe, expect, test } from 'vitest'
import { createPerformances } from '../../shared/performances'

describe('a score trend', () => {
  const findTrend = (rows) =>
    findScoreTrend(createPerformances(rows.map(([machine, score]) => ({ machine, score }))))

  test('needs three scores from one machine', () => {
    expect(
      findTrend([
        ['DAM', 90],
        ['DAM', 85],
        ['DAM', null],
        ['JOYSOUND', 95]
      ])
    ).toBeNull()
  })

  test('runs from oldest to newest and leaves other machines out', () => {
    const trend = findTrend([
      ['JOYSOUND', 99],
      ['DAM', 90],
      ['DAM', 85],
      ['DAM', 0]
    ])
    expect(trend).toMatchObject({
      machine: 'DAM',
      scores: [{ score: 0 }, { score: 85 }, { score: 90 }]
    })
  })

  test('keeps the latest 20 scores', () => {
    const { scores } = findTrend(Array.from({ length: 30 }, (_, index) => [null, 100 - index]))
    expect([scores[0].score, scores.at(-1).score]).toEqual([81, 100])
  })
})

describe('a key comparison', () => {
  const compareRows = (rows) =>
    compareKeys(
      createPerformances(
        rows.map(([keyShift, rating, octaveShift = 0]) => ({ keyShift, rating, octaveShift }))
      )
    )

  test('needs ratings in two known keys', () => {
    expect(
      compareRows([
        [-3, 5],
        [-3, 4],
        [null, 2],
        [1, null]
      ])
    ).toBeNull()
  })

  test('ranks keys by average rating', () => {
    expect(
      compareRows([
        [0, 5],
        [0, 2],
        [-3, 4]
      ])
    ).toMatchObject({
      bestKey: { keyShift: -3 },
      results: [
        { averageRating: 4, ratingCount: 1 },
        { averageRating: 3.5, ratingCount: 2 }
      ]
    })
  })

  test('treats another octave as another key', () => {
    expect(
      compareRows([
        [4, 2],
        [4, 5, -1]
      ]).bestKey
    ).toEqual({ keyShift: 4, octaveShift: -1 })
  })

  test('names no best key on a tie', () => {
    expect(
      compareRows([
        [0, 4],
        [-2, 4]
      ]).bestKey
    ).toBeNull()
  })
})
