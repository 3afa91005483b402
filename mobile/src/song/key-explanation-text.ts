import {
  ORIGINAL_KEY,
  formatKeyShift,
  isSameKey,
  type KeyExplanation,
  type KeySuggestion,
  type SongKey
} from '@keyhako/core'
import type { TFunction } from 'i18next'
import { describeOctave } from '../i18n/key-text'

/** For example "−3 fits your top note". Only the suggested key was decided by an end of the range. */
export function createHeadline(
  t: TFunction,
  { fit, decidedBy }: KeyExplanation,
  songKey: SongKey,
  suggestion: KeySuggestion
): string {
  const key = formatKeyShift(songKey.keyShift)
  return isSameKey(songKey, suggestion) && decidedBy !== null
    ? t(`song.headline.${decidedBy}`, { key })
    : t(`song.headline.${fit.status}`, { key })
}

/** The sentences under the headline, most important first. */
export function listKeyFacts(
  t: TFunction,
  explanation: KeyExplanation,
  songKey: SongKey,
  suggestion: KeySuggestion
): string[] {
  const { fit, needsFalsetto, originalKeyFit, songFalsettoExcess } = explanation
  const octaveAlternative =
    songKey.octaveShift === 0 && isSameKey(songKey, suggestion) ? suggestion.alternative : null
  const isShifted = !isSameKey(songKey, ORIGINAL_KEY)
  const getOctaveNames = (key: SongKey): { key: string; octave: string } => ({
    key: formatKeyShift(key.keyShift),
    octave: describeOctave(t, key.octaveShift)
  })

  return [
    songKey.octaveShift !== 0 && t('song.singOctave', getOctaveNames(songKey)),
    fit.semitonesAbove > 0 && t('song.tooHigh', { count: fit.semitonesAbove }),
    fit.semitonesBelow > 0 && t('song.tooLow', { count: fit.semitonesBelow }),
    needsFalsetto && t('song.needsFalsetto'),
    describeFittingKeys(t, explanation),
    isShifted && originalKeyFit.status === 'fits' && t('song.originalFits'),
    isShifted && originalKeyFit.status === 'fitsWithFalsetto' && t('song.originalFitsWithFalsetto'),
    octaveAlternative && t('song.octaveAlternative', getOctaveNames(octaveAlternative)),
    songFalsettoExcess > 0 && t('song.songFalsetto', { count: songFalsettoExcess })
  ].filter((fact) => typeof fact === 'string')
}

function describeFittingKeys(t: TFunction, { fit, fittingKeys }: KeyExplanation): string | null {
  if (fittingKeys === null) return null
  const names = {
    lowest: formatKeyShift(fittingKeys.lowest),
    highest: formatKeyShift(fittingKeys.highest)
  }
  const isOnlyKey = fittingKeys.lowest === fittingKeys.highest
  if (fit.status === 'fits')
    return isOnlyKey ? t('song.onlyFittingKey', names) : t('song.fittingKeys', names)
  return isOnlyKey ? t('song.onlyKeyWithFalsetto', names) : t('song.fittingKeysWithFalsetto', names)
}
