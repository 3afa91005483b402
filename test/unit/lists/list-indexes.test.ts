import { Library, listSessionItems } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { compareByPosition } from '../../../core/src/library/row-table'
import { createSongRefs } from '../../shared/lists'

const SONG_REFS = createSongRefs('abcdef')
const SESSION_DATES = ['2027-01-07', '2027-01-08', '2027-01-09']

/** Successive versions of six rows, one for each song. */
const writesArbitrary = fc.array(
  fc
    .record({
      songRef: fc.constantFrom(...SONG_REFS),
      position: fc.nat(3),
      sessionDate: fc.constantFrom(...SESSION_DATES),
      deleted: fc.boolean()
    })
    .map((fields) => ({ ...fields, id: fields.songRef.id })),
  { maxLength: 30, size: 'max' }
)

/** Applies random writes one at a time, and calls `checkLibrary(library, liveRows)` after each. */
function assertAfterEachWrite(table, checkLibrary) {
  fc.assert(
    fc.property(writesArbitrary, (rows) => {
      const library = new Library()
      const rowsById = new Map()
      for (const row of rows) {
        library.applyRows([{ table, row }])
        rowsById.set(row.id, row)
        const liveRows = Array.from(rowsById.values()).filter(({ deleted }) => !deleted)
        checkLibrary(library, liveRows.sort(compareByPosition))
      }
    })
  )
}

test('My List and its index by song follow every write', () => {
  assertAfterEachWrite('listEntries', (library, liveRows) => {
    expect(library.listEntries()).toEqual(liveRows)
    for (const songRef of SONG_REFS) {
      expect(library.findListEntry(songRef)).toBe(liveRows.find((row) => row.songRef === songRef))
    }
  })
})

test("each session's setlist follows every write", () => {
  assertAfterEachWrite('setlistItems', (library, liveRows) => {
    for (const date of SESSION_DATES) {
      expect(listSessionItems(library, date)).toEqual(
        liveRows.filter((row) => row.sessionDate === date)
      )
    }
  })
})
