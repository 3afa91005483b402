import { KEY_SHIFTS, formatKeyShift, type SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { describeOctave } from '../i18n/key-text'
import { Button } from '../ui/Button'
import { PickerField } from '../ui/PickerField'
import { Sheet } from '../ui/Sheet'

interface KeyPickerSheetProps {
  songKey: SongKey
  onChange(key: SongKey): void
  onClose(): void
}

const KEY_OPTIONS = KEY_SHIFTS.map((value) => ({ value, label: formatKeyShift(value) }))
const COMMON_OCTAVE_SHIFTS = [-2, -1, 0, 1, 2]

export function KeyPickerSheet({ songKey, onChange, onClose }: KeyPickerSheetProps): ReactElement {
  const { t } = useTranslation()
  const octaveShifts = new Set([...COMMON_OCTAVE_SHIFTS, songKey.octaveShift])
  const octaveOptions = Array.from(octaveShifts, (value) => ({
    value,
    label: describeOctave(t, value)
  }))

  function confirmKey(): void {
    // An unknown key opens as ±0, and Done is how the singer says that it was ±0.
    onChange(songKey)
    onClose()
  }

  return (
    <Sheet title={t('key.pickerTitle')} onClose={onClose}>
      <PickerField
        label={t('key.label')}
        options={KEY_OPTIONS}
        value={songKey.keyShift}
        onChange={(keyShift) => onChange({ ...songKey, keyShift })}
      />
      <PickerField
        label={t('key.octave')}
        options={octaveOptions}
        value={songKey.octaveShift}
        onChange={(octaveShift) => onChange({ ...songKey, octaveShift })}
      />
      <Button label={t('common.done')} onPress={confirmKey} />
    </Sheet>
  )
}
