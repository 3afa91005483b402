import fc from 'fast-check'
import { expect, test } from 'vitest'
import { chooseScoreTicks, plotPoints } from '../../../mobile/src/ui/chart/chart-scale'
import { scoreArbitrary } from '../../shared/performances'

test.each([
  [
    [82.1, 92.5],
    [95, 90, 85, 80]
  ],
  [
    [0, 100],
    [100, 75, 50, 25, 0]
  ],
  [
    [100, 100],
    [100, 99]
  ],
  [
    [0, 0],
    [1, 0]
  ]
])('scores %j get the ticks %j', (scores, expectedTicks) => {
  expect(chooseScoreTicks(scores)).toEqual(expectedTicks)
})

test('ticks enclose any scores and stay within 0 to 100', () => {
  fc.assert(
    fc.property(fc.array(scoreArbitrary, { minLength: 2 }), (scores) => {
      const ticks = chooseScoreTicks(scores)
      const bounds = [0, ticks.at(-1), Math.min(...scores), Math.max(...scores), ticks[0], 100]
      expect(bounds).toEqual(bounds.toSorted((first, second) => first - second))
    })
  )
})

test('points are spaced by their x, with higher scores nearer the top', () => {
  const points = [
    { x: 1, y: 80 },
    { x: 2, y: 85 },
    { x: 5, y: 90 }
  ]
  expect(plotPoints(points, [90, 85, 80], { width: 120, height: 60, inset: 10 })).toEqual([
    { x: 10, y: 50 },
    { x: 35, y: 30 },
    { x: 110, y: 10 }
  ])
})
