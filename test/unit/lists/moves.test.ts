import { POSITION_GAP, planMoveListEntry, planMoveSetlistItem, repositionRows } from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { compareByPosition } from '../../../core/src/library/row-table'
import {
  addListEntries,
  addSetlistItems,
  createSongRefs,
  joinSongIds,
  listTodaysItems
} from '../../shared/lists'
import { launchPhone } from '../../shared/phone'

function createRows(positions) {
  return positions
    .map((position, index) => ({ id: `row-${index}`, position }))
    .sort(compareByPosition)
}

function createSparseRows(rowCount) {
  return createRows(Array.from({ length: rowCount }, (_, index) => (index + 1) * POSITION_GAP))
}

function applyChanges(rows, changedRows) {
  return rows
    .map((row) => changedRows.find(({ id }) => id === row.id) ?? row)
    .sort(compareByPosition)
}

describe('repositionRows', () => {
  test('any sequence of moves gives the order of the same moves on an array', () => {
    // Small positions collide, as those from two phones do.
    const positionArbitrary = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer())
    const positionsArbitrary = fc.array(positionArbitrary, { minLength: 1, maxLength: 12 })
    const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 40, size: 'max' })
    fc.assert(
      fc.property(positionsArbitrary, movesArbitrary, (positions, moves) => {
        let rows = createRows(positions)
        const expectedIds = rows.map(({ id }) => id)
        for (const move of moves) {
          const [sourceIndex, targetIndex] = move.map((index) => index % rows.length)
          const [movedId] = expectedIds.splice(sourceIndex, 1)
          expectedIds.splice(targetIndex, 0, movedId)
          rows = applyChanges(rows, repositionRows(rows, movedId, targetIndex))
        }
        expect(rows.map(({ id }) => id)).toEqual(expectedIds)
        expect(rows.every(({ position }) => Number.isSafeInteger(position))).toBe(true)
      })
    )
  })

  test('a move among sparse positions changes only the moved row', () => {
    const indexPairArbitrary = fc.uniqueArray(fc.nat(19), { minLength: 2, maxLength: 2 })
    fc.assert(
      fc.property(indexPairArbitrary, ([sourceIndex, targetIndex]) => {
        const id = `row-${sourceIndex}`
        expect(repositionRows(createSparseRows(20), id, targetIndex)).toMatchObject([{ id }])
      })
    )
  })

  test('one gap takes twenty moves before the rows are renumbered', () => {
    let rows = createSparseRows(5)
    const changedRowCounts = []
    for (let moveIndex = 0; moveIndex < 22; moveIndex += 1) {
      const changedRows = repositionRows(rows, rows.at(-1).id, 1)
      changedRowCounts.push(changedRows.length)
      rows = applyChanges(rows, changedRows)
    }
    expect(changedRowCounts).toEqual([...Array(20).fill(1), 4, 1])
  })

  test.each([
    ['to its own index', 'row-1', 1],
    ['of the last row past the end', 'row-2', 9],
    ['of a row that is gone', 'row-9', 0]
  ])('a move %s changes nothing', (_, rowId, targetIndex) => {
    expect(repositionRows(createSparseRows(3), rowId, targetIndex)).toEqual([])
  })
})

test('a move in My List survives a relaunch', async () => {
  const phone = await launchPhone()
  await addListEntries(phone, createSongRefs('abc'))
  const { id } = phone.getLibrary().listEntries()[2]
  await phone.libraryStore.saveRows((context) => planMoveListEntry(context, id, 0))

  const relaunchedPhone = await launchPhone(phone.services)
  expect(joinSongIds(relaunchedPhone.getLibrary().listEntries())).toBe('cab')
})

test("a move in today's setlist ignores the rows of earlier sessions", async () => {
  const phone = await launchPhone()
  await addSetlistItems(phone, createSongRefs('xyz'))
  phone.services.clock.advanceTime(2 * 86_400_000)
  await addSetlistItems(phone, createSongRefs('abc'))
  const { id } = listTodaysItems(phone)[0]
  await phone.libraryStore.saveRows((context) => planMoveSetlistItem(context, id, 1))
  expect(joinSongIds(listTodaysItems(phone))).toBe('bac')
})
