import { getRecordKey, ROW_PAGE_PREFIX } from '../../mobile/src/data/storage/record-storage'

/** Overwrites both stored copies of a performance: its own value, and the page that holds it. */
export function damageStoredPerformance(phone, id, damagedText) {
  const { values } = phone.services.storage
  values.set(getRecordKey('performances', id), damagedText)
  for (const [key, text] of values) {
    if (key.startsWith(ROW_PAGE_PREFIX) && text.includes(id)) values.set(key, damagedText)
  }
}
