import { randomUUID } from 'node:crypto'
import { pullResponseSchema, pushResponseSchema } from '@keyhako/core'
import { expect } from 'vitest'

export const EARLIER = '2026-12-01T10:00:00.000Z'
export const LATER = '2026-12-02T10:00:00.000Z'

const songRef = { kind: 'catalog', id: 'synthetic-song' }
const createRow = (fields) => ({ id: randomUUID(), updatedAt: EARLIER, deleted: false, ...fields })
const plannedSong = { songRef, plannedKey: -2, plannedOctave: 0, position: 2 ** 40 }

export function createPerformance(fields = {}) {
  return createRow({
    songRef,
    keyShift: -2,
    octaveShift: 0,
    score: 88.052,
    rating: 4,
    memo: 'サビで息継ぎ 🎤',
    machine: 'DAM',
    tagIds: [randomUUID()],
    sungAt: EARLIER,
    ...fields
  })
}

export function createPerformances(rowCount, fields = {}) {
  return Array.from({ length: rowCount }, () => createPerformance(fields))
}

export function createProfile(fields = {}) {
  return {
    rangeLow: 48,
    rangeHigh: 67,
    falsettoHigh: 72,
    rangeSource: 'manual',
    updatedAt: EARLIER,
    ...fields
  }
}

/** One row for each table, with `fields` applied to all of them. */
export function createRowOfEachTable(fields = {}) {
  const createdAt = EARLIER
  return {
    performances: [createPerformance(fields)],
    customSongs: [
      createRow({
        title: 'Title',
        artist: 'Artist',
        originalLow: 50,
        originalHigh: 70,
        mergedInto: null,
        createdAt,
        ...fields
      })
    ],
    moodTags: [createRow({ name: 'closer', mergedInto: null, createdAt, ...fields })],
    listEntries: [
      createRow({ ...plannedSong, note: 'Note', practice: true, createdAt, ...fields })
    ],
    setlistItems: [
      createRow({
        ...plannedSong,
        listEntryId: null,
        sessionDate: '2026-12-01',
        sung: false,
        ...fields
      })
    ]
  }
}

/** Calls /sync over HTTP, and checks every successful reply against the contract. */
export function createSyncClient(serverUrl, { headers }) {
  const requestPull = (query) => fetch(`${serverUrl}/sync?${query}`, { headers })
  const requestPush = (body) =>
    fetch(`${serverUrl}/sync`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body
    })

  return {
    requestPull,
    requestPush,
    pullPage: async (since = '') =>
      readReply(await requestPull(new URLSearchParams({ since })), pullResponseSchema),
    pushChanges: async (changes) =>
      readReply(await requestPush(JSON.stringify({ changes })), pushResponseSchema)
  }
}

async function readReply(response, schema) {
  const body = await response.json()
  expect(response.status, body.message).toBe(200)
  schema.parse(body)
  return body
}
