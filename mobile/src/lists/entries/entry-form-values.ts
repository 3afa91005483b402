import {
  MAX_LENGTH,
  countCodePoints,
  createPlannedKeyFields,
  getPlannedKey,
  sanitizeOptionalText,
  sanitizeText,
  type ListEntry,
  type ListEntryEdit,
  type SongKey
} from '@keyhako/core'
import type { FormikErrors } from 'formik'
import type { TFunction } from 'i18next'

export interface EntryFormValues {
  key: SongKey | null
  note: string
  practice: boolean
}

export function createEntryValues(entry: ListEntry): EntryFormValues {
  return { key: getPlannedKey(entry), note: entry.note ?? '', practice: entry.practice }
}

export function validateEntryForm(
  t: TFunction,
  { note }: EntryFormValues
): FormikErrors<EntryFormValues> {
  const isTooLong = countCodePoints(sanitizeText(note)) > MAX_LENGTH.note
  return isTooLong ? { note: t('common.tooLong', { limit: MAX_LENGTH.note }) } : {}
}

export function createEntryEdit({ key, note, practice }: EntryFormValues): ListEntryEdit {
  return { ...createPlannedKeyFields(key), note: sanitizeOptionalText(note), practice }
}
