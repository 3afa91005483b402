import {
  getSessionDate,
  listSessionItems,
  planAddListEntry,
  planAddSetlistItems,
  planEditListEntry,
  planEditSetlistItem
} from '@keyhako/core'

export async function addListEntries(phone, songRefs, key = null) {
  for (const songRef of songRefs) {
    await phone.libraryStore.saveRows((context) => planAddListEntry(context, songRef, key))
  }
}

export function editListEntry(phone, songRef, edit) {
  const { id } = phone.getLibrary().findListEntry(songRef)
  return phone.libraryStore.saveRows((context) => planEditListEntry(context, id, edit))
}

export function addSetlistItems(phone, songRefs) {
  const additions = songRefs.map((songRef) => ({ songRef }))
  return phone.libraryStore.saveRows((context) => planAddSetlistItems(context, additions))
}

export function listTodaysItems(phone) {
  return listSessionItems(phone.getLibrary(), getSessionDate(phone.services.clock.getNow()))
}

export function editSetlistItem(phone, songRef, edit) {
  const { id } = listTodaysItems(phone).find((item) => item.songRef.id === songRef.id)
  return phone.libraryStore.saveRows((context) => planEditSetlistItem(context, id, edit))
}

/** References to synthetic catalogue songs, one for each character of `songIds`. */
export function createSongRefs(songIds) {
  return Array.from(songIds, (id) => ({ kind: 'catalog', id }))
}

/** The inverse of `createSongRefs`, for rows. */
export function joinSongIds(rows) {
  return rows.map((row) => row.songRef.id).join('')
}
