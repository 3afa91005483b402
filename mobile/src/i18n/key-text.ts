import { formatKeyShift, type SongKey } from '@keyhako/core'
import type { TFunction } from 'i18next'

/** For example "−3" or "+4, an octave lower". */
export function describeKey(t: TFunction, { keyShift, octaveShift }: SongKey): string {
  const key = formatKeyShift(keyShift)
  return octaveShift === 0
    ? key
    : t('key.withOctave', { key, octave: describeOctave(t, octaveShift) })
}

/** For example "−3" or "+4 oct ↓". */
export function describeKeyBriefly(t: TFunction, { keyShift, octaveShift }: SongKey): string {
  const key = formatKeyShift(keyShift)
  return octaveShift === 0 ? key : `${key} ${describeOctaveBriefly(t, octaveShift)}`
}

export function describeOctave(t: TFunction, octaveShift: number): string {
  if (octaveShift === 0) return t('key.sameOctave')
  const octaves = Math.abs(octaveShift)
  if (octaves === 1) return t(octaveShift < 0 ? 'key.octaveLower' : 'key.octaveHigher')
  return t(octaveShift < 0 ? 'key.octavesLower' : 'key.octavesHigher', { octaves })
}

/** `octaveShift` is not 0. */
export function describeOctaveBriefly(t: TFunction, octaveShift: number): string {
  const octaveCount = Math.abs(octaveShift)
  const direction = t(octaveShift < 0 ? 'key.octaveDown' : 'key.octaveUp')
  return octaveCount === 1 ? direction : `${octaveCount}${direction}`
}
