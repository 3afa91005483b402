import { expect, test } from 'vitest'
import {
  findTargetIndex,
  getAutoScrollVelocity,
  getRowShift
} from '../../../mobile/src/lists/reorder/drag-geometry'

const ROW_LAYOUTS = [
  { y: 0, height: 200 },
  { y: 200, height: 80 },
  { y: 280, height: 100 },
  { y: 380, height: 80 }
]

test.each([
  [-500, 0],
  [99, 0],
  [101, 1],
  [249, 1],
  [251, 2],
  [5000, 3]
])('row 1 dragged to y = %i among rows of unequal height targets index %i', (y, expectedIndex) => {
  expect(findTargetIndex((index) => ROW_LAYOUTS[index], 1, { y, height: 80 })).toBe(expectedIndex)
})

test.each([
  [0, 2, [0, -80, -80, 0]],
  [3, 1, [0, 80, 80, 0]]
])(
  'a drag from index %i to %i shifts only the rows that it passes',
  (sourceIndex, targetIndex, expectedShifts) => {
    const move = { sourceIndex, targetIndex, rowHeight: 80 }
    expect([0, 1, 2, 3].map((index) => getRowShift(index, move))).toEqual(expectedShifts)
  }
)

test.each([
  ['up at the top edge', 20, -100, -1],
  ['down at the bottom edge', 580, 100, 1],
  ['nowhere in the middle', 300, 100, 0],
  ['nowhere while it leaves the top edge', 20, 10, 0]
])('a dragged row scrolls the list %s', (_, rowCenter, dragDistance, expectedSign) => {
  expect(Math.sign(getAutoScrollVelocity(rowCenter, dragDistance, 600))).toBe(expectedSign)
})
