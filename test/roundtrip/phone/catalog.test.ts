import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'
import { readStarterCatalog } from '../../shared/starter-catalog'

const STARTER_SONG_COUNT = readStarterCatalog().length

let api
beforeAll(async () => {
  api = await startTemporaryServer()
})
afterAll(() => api.stopServer())

async function launchWithCatalog() {
  const phone = await launchPhone({ apiBaseUrl: api.url })
  await phone.catalog.refreshCatalog()
  return phone
}

const countSongs = (phone) => phone.catalog.state.getState().songsById.size
const runSql = (statement, id) => api.services.database.$client.query(statement, [id])

test('the downloaded catalogue is searchable after an offline relaunch', async () => {
  const { services } = await launchWithCatalog()
  const offlinePhone = await launchPhone({ ...services, apiBaseUrl: '' })
  expect(offlinePhone.songFinder.searchSongs('ちぇりー', 1)[0].title).toBe('チェリー')
})

test("an operator's edit rewrites one page of the cache", async () => {
  const phone = await launchWithCatalog()
  const valuesBefore = new Map(phone.services.storage.values)
  await runSql("update catalog_songs set genre = 'ballad' where id = $1", findSongRef('Imagine').id)

  await phone.catalog.refreshCatalog()

  const changedPages = [...phone.services.storage.values].filter(
    ([key, text]) => key.startsWith('catalog/pages/') && valuesBefore.get(key) !== text
  )
  expect(changedPages).toHaveLength(1)
})

test('a damaged page is downloaded again', async () => {
  const { services } = await launchWithCatalog()
  services.storage.values.set('catalog/pages/1', '[{"id":')
  await (await launchPhone(services)).catalog.refreshCatalog()
  expect(countSongs(await launchPhone(services))).toBe(STARTER_SONG_COUNT)
})

test("among equal matches the singer's own song comes first", async () => {
  const phone = await launchWithCatalog()
  const lastMatch = phone.songFinder.searchSongs('スピッツ', 5).at(-1)
  await savePerformance(phone, { songRef: { kind: 'catalog', id: lastMatch.id } })
  expect(phone.songFinder.searchSongs('スピッツ', 5)[0]).toBe(lastMatch)
})
