import { planApplyPull, planApplyPushResponse, selectPushBatch } from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { createChanges, createContext, createRecord } from './support'

const createVersion = (time, memo, syncStatus) =>
  createRecord('performances', 1, { time, memo, syncStatus })

describe('a pull', () => {
  const pendingVersion = createVersion(10, 'phone', 'pending')
  const context = createContext(pendingVersion)

  test.each([
    ['a newer', 11],
    ['a tied', 10]
  ])('replaces a pending row with %s one', (_name, time) => {
    const serverVersion = createVersion(time, 'server')
    expect(planApplyPull(context, createChanges(serverVersion))).toEqual([serverVersion])
  })

  test('keeps a pending row that is newer than a deletion', () => {
    const tombstone = createRecord('performances', 1, { time: 9, deleted: true })
    expect(planApplyPull(context, createChanges(tombstone))).toEqual([])
  })

  test("writes nothing for the phone's own pushed row", () => {
    const record = createVersion(10, 'phone')
    expect(planApplyPull(createContext(record), createChanges(record))).toEqual([])
  })

  test('ends with the latest version, in any order and with repeats', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(20), { minLength: 1 }), (times) => {
        const records = []
        for (const time of times) {
          const changes = createChanges(createVersion(time, `memo ${time}`))
          records.push(...planApplyPull(createContext(...records), changes))
        }
        expect(records.at(-1).row.memo).toBe(`memo ${Math.max(...times)}`)
      })
    )
  })
})

describe('a push', () => {
  const pushedVersion = createVersion(10, 'pushed', 'pending')
  const emptyResponse = { newer: createChanges(), refused: [] }

  test('sends a custom song before the rows that reference it', () => {
    const song = createRecord('customSongs', 2, { syncStatus: 'pending' })
    expect(selectPushBatch(createContext(pushedVersion, song), 1)).toEqual([song])
  })

  test('marks a stored row synced', () => {
    const records = planApplyPushResponse(
      createContext(pushedVersion),
      [pushedVersion],
      emptyResponse
    )
    expect(records).toEqual([createVersion(10, 'pushed', 'synced')])
  })

  test('leaves a row pending that was edited in flight', () => {
    const context = createContext(createVersion(11, 'edited', 'pending'))
    expect(planApplyPushResponse(context, [pushedVersion], emptyResponse)).toEqual([])
  })

  test("adopts the server's row on a tie", () => {
    const serverVersion = createVersion(10, 'server')
    const response = { newer: createChanges(serverVersion), refused: [] }
    const records = planApplyPushResponse(createContext(pushedVersion), [pushedVersion], response)
    expect(records).toEqual([serverVersion])
  })

  test('marks a refused profile, whose refusal has no id', () => {
    const profile = createRecord('profile', 0, { syncStatus: 'pending' })
    const refused = [{ table: 'profile', index: 0, id: null, code: 'invalid_row', message: '' }]
    const response = { ...emptyResponse, refused }
    expect(planApplyPushResponse(createContext(profile), [profile], response)).toEqual([
      { ...profile, syncStatus: 'refused', refusalCode: 'invalid_row' }
    ])
  })
})
