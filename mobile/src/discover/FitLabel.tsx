import { explainKey, getSongRange, type KeyFit, type Song, type SongKey } from '@keyhako/core'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useVocalRange } from '../data/hooks'
import { describeOctave } from '../i18n/key-text'
import { Text } from '../ui/Text'
import type { ColorName } from '../ui/tokens'

interface FitLabelProps {
  song: Song | undefined
  songKey: SongKey | null
}

const FIT_COLORS: Record<KeyFit['status'], ColorName> = {
  fits: 'success',
  fitsWithFalsetto: 'star',
  outOfRange: 'danger'
}

/** Says how a song fits the singer at a key. Renders nothing unless both ranges are known. */
export function FitLabel({ song, songKey }: FitLabelProps): ReactElement | null {
  const { t } = useTranslation()
  const voice = useVocalRange()
  const songRange = song && getSongRange(song)
  if (!voice || !songRange || !songKey) return null

  const { fit, songFalsettoExcess } = explainKey(voice, songRange, songKey)
  return (
    <>
      <Text variant="caption" color={FIT_COLORS[fit.status]}>
        {describeFit(t, fit, songKey)}
      </Text>
      {fit.status !== 'outOfRange' && songFalsettoExcess > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('discover.fit.songFalsetto', { count: songFalsettoExcess })}
        </Text>
      )}
    </>
  )
}

function describeFit(
  t: TFunction,
  { status, semitonesAbove, semitonesBelow }: KeyFit,
  { octaveShift }: SongKey
): string {
  if (status === 'outOfRange') {
    return semitonesAbove > 0
      ? t('discover.fit.tooHigh', { count: semitonesAbove })
      : t('discover.fit.tooLow', { count: semitonesBelow })
  }
  if (octaveShift === 0) return t(`discover.fit.${status}`)
  return t(`discover.fit.atOctave.${status}`, { octave: describeOctave(t, octaveShift) })
}
