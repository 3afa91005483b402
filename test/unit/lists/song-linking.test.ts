import { planMergeCustomSong, planSaveCustomSong } from '@keyhako/core'
import { expect, test } from 'vitest'
import { addSetlistItems, editSetlistItem, listTodaysItems } from '../../shared/lists'
import { findSongRef, launchPhone } from '../../shared/phone'

test("linking a custom song leaves one row in today's setlist, with the key and the tick", async () => {
  const phone = await launchPhone()
  const id = phone.services.createId()
  const song = { id, title: 'Lemmon', artist: '', originalLow: null, originalHigh: null }
  const [customRef, catalogRef] = [{ kind: 'custom', id }, findSongRef('Lemon')]
  await phone.libraryStore.saveRows((context) => planSaveCustomSong(context, song))
  await addSetlistItems(phone, [customRef, catalogRef])
  await editSetlistItem(phone, customRef, { sung: true })
  await editSetlistItem(phone, catalogRef, { plannedKey: -2 })

  await phone.libraryStore.saveRows((context) => planMergeCustomSong(context, id, catalogRef))
  expect(listTodaysItems(phone)).toMatchObject([{ sung: true, plannedKey: -2 }])
})
