import { MAX_LENGTH, countCodePoints, sanitizeText, type CustomSongInput } from '@keyhako/core'
import type { FormikErrors } from 'formik'
import type { TFunction } from 'i18next'

export type CustomSongValues = Omit<CustomSongInput, 'id'>

export const BLANK_CUSTOM_SONG: CustomSongValues = {
  title: '',
  artist: '',
  originalLow: null,
  originalHigh: null
}

export function sanitizeCustomSong(values: CustomSongValues): CustomSongValues {
  const { title, artist, originalLow, originalHigh } = values
  return { title: sanitizeText(title), artist: sanitizeText(artist), originalLow, originalHigh }
}

export function validateCustomSong(
  t: TFunction,
  values: CustomSongValues
): FormikErrors<CustomSongValues> {
  const { title, artist, originalLow, originalHigh } = sanitizeCustomSong(values)
  const errors: FormikErrors<CustomSongValues> = {}
  if (title === '') errors.title = t('song.custom.titleRequired')
  if (countCodePoints(title) > MAX_LENGTH.title)
    errors.title = t('common.tooLong', { limit: MAX_LENGTH.title })
  if (countCodePoints(artist) > MAX_LENGTH.artist)
    errors.artist = t('common.tooLong', { limit: MAX_LENGTH.artist })

  if (originalLow === null || originalHigh === null) {
    if (originalLow !== originalHigh) errors.originalHigh = t('song.custom.rangeIncomplete')
  } else if (originalLow >= originalHigh) {
    errors.originalHigh = t('song.custom.rangeReversed')
  }
  return errors
}
