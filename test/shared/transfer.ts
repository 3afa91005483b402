import {
  collectExportData,
  planAddListEntry,
  planAddSetlistItems,
  planEditListEntry,
  planSaveCustomSong
} from '@keyhako/core'
import { createExportFile } from '../../mobile/src/data/transfer/export-file'
import { planImport } from '../../mobile/src/data/transfer/plan-import'
import { openImportFile, readImport } from '../../mobile/src/data/transfer/read-import'
import { createSlicer } from '../../mobile/src/data/transfer/slicer'
import { findSongRef, launchPhone, savePerformance, saveRange } from './phone'
import { readStarterCatalog } from './starter-catalog'

const STARTER_SONGS_BY_ID = new Map(readStarterCatalog().map((song) => [song.id, song]))

export function deliverCatalog(phone) {
  phone.catalog.state.setState({ songsById: STARTER_SONGS_BY_ID })
}

export async function launchPhoneWithCatalog(serviceOverrides = {}) {
  const phone = await launchPhone(serviceOverrides)
  deliverCatalog(phone)
  return phone
}

/** `content` is text or bytes. */
export function openFile(phone, content) {
  const bytes = Buffer.from(content)
  const file = { name: 'file', sizeInBytes: bytes.length, readBytes: async () => bytes }
  return openImportFile(file, createSlicer(phone.services.clock))
}

/** Does what the screen does up to Confirm. */
export async function previewFile(
  phone,
  content,
  { timeZone = 'Asia/Tokyo', ...choiceOverrides } = {}
) {
  const slicer = createSlicer(phone.services.clock)
  const { source } = await openFile(phone, content)
  const contents = await readImport(source, {}, timeZone, slicer)
  const choices = {
    undatedSungAt: '2026-01-01T03:00:00.000Z',
    shouldReplaceRange: false,
    ...choiceOverrides
  }
  const request = { contents, choices }
  return { request, problems: contents.problems, ...(await planImport(phone, request, slicer)) }
}

export async function importFile(phone, content, options = {}) {
  const preview = await previewFile(phone, content, options)
  await phone.imports.saveImport(preview.request)
  return preview
}

export function getLastImport(phone) {
  return phone.imports.state.getState().lastImport
}

export async function exportText(phone, format) {
  return (await createExportFile(phone, format)).text
}

/** The phone's live data, with songs and tags by name. */
export function readData(phone) {
  return collectExportData(phone.getLibrary(), phone.catalog.state.getState().songsById)
}

export function editRow(phone, table, row, changes) {
  return phone.libraryStore.saveRows(() => [{ table, row: { ...row, ...changes } }])
}

/** Saves a range and a few rows in every table. */
export async function saveSampleData(phone) {
  const { saveRows } = phone.libraryStore
  const lemon = findSongRef('Lemon')
  const anthem = { kind: 'custom', id: phone.services.createId() }
  await saveRange(phone, { low: 45, high: 68, falsettoHigh: 72 })
  await saveRows((context) =>
    planSaveCustomSong(context, {
      id: anthem.id,
      title: '校歌',
      artist: '',
      originalLow: 57,
      originalHigh: 74
    })
  )
  await savePerformance(phone, {
    songRef: lemon,
    sungAt: '2026-03-14T15:30:12.345Z',
    keyShift: -2,
    score: 88.125,
    rating: 5,
    machine: 'DAM',
    tagNames: ['しっとり', 'slow, sad'],
    memo: 'サビが高い\n"breathe", first'
  })
  await savePerformance(phone, {
    songRef: findSongRef('とくべチュ、して'),
    sungAt: '2026-03-14T15:00:00.000Z',
    keyShift: 4,
    octaveShift: -1,
    score: 0
  })
  await savePerformance(phone, {
    songRef: anthem,
    sungAt: '2025-12-31T03:00:00.000Z',
    keyShift: null,
    rating: null
  })
  await saveRows((context) => planAddListEntry(context, anthem, null))
  await saveRows((context) => planAddListEntry(context, lemon, { keyShift: -3, octaveShift: 0 }))
  const entryId = phone.getLibrary().findListEntry(lemon).id
  await saveRows((context) =>
    planEditListEntry(context, entryId, { note: 'Bridge', practice: true })
  )
  await saveRows((context) =>
    planAddSetlistItems(context, [{ songRef: lemon }, { songRef: anthem }])
  )
}
