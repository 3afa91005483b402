import { expect, test } from 'vitest'
import { createI18n } from '../../../mobile/src/i18n/i18n'
import { formatSetlistLines } from '../../../mobile/src/lists/setlist/setlist-text'
import {
  addSetlistItems,
  createSongRefs,
  editSetlistItem,
  listTodaysItems
} from '../../shared/lists'
import { launchPhone, savePerformance } from '../../shared/phone'

const [songRef] = createSongRefs('a')

async function formatLine({ language = 'en', title = 'Song', artist = 'Artist', prepare }) {
  const phone = await launchPhone()
  await addSetlistItems(phone, [songRef])
  await prepare?.(phone)
  const songsById = new Map([
    [songRef.id, { title, artist, originalLow: null, originalHigh: null }]
  ])
  return formatSetlistLines(
    createI18n(language).t,
    phone.getLibrary(),
    songsById,
    listTodaysItems(phone)
  )[0]
}

const planKey = (phone) => editSetlistItem(phone, songRef, { plannedKey: 4, plannedOctave: -1 })

test('a line has the planned key with its octave', async () => {
  expect(await formatLine({ prepare: planKey })).toBe('1. Song / Artist (key +4, an octave lower)')
})

test('a row with no planned key has the last key used', async () => {
  const prepare = (phone) => savePerformance(phone, { songRef, keyShift: -3 })
  expect(await formatLine({ language: 'ja', prepare })).toBe('1. Song / Artist（キー −3）')
})

test('an unknown key and an empty artist are left out', async () => {
  expect(await formatLine({ artist: '' })).toBe('1. Song')
})

test('a title that looks like a template stays text', async () => {
  const title = '{{key}} {{artist}} $t(common.save) $& <b>'
  expect(await formatLine({ title, prepare: planKey })).toBe(
    `1. ${title} / Artist (key +4, an octave lower)`
  )
})
