import {
  MAX_KEY_SHIFT,
  ORIGINAL_KEY,
  clampKeyShift,
  formatKeyShift,
  listKeyChoices,
  type SongKey,
  type SongRef
} from '@keyhako/core'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSong, useVocalRange } from '../data/hooks'
import { describeKey, describeOctave } from '../i18n/key-text'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { ChipScroller } from '../ui/ChipScroller'
import { Section } from '../ui/Section'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { colors, radii } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'
import { useSheet } from '../ui/use-sheet'
import { KeyChoices } from './KeyChoices'
import { KeyPickerSheet } from './KeyPickerSheet'
import { useSongKeys } from './use-song-keys'

interface KeyInputProps {
  label: string
  songRef: SongRef
  /** Null is an unknown key. */
  songKey: SongKey | null
  onChange(key: SongKey): void
}

/** − and + step the key, the number opens the picker, and chips offer the song's known keys. */
export function KeyInput({ label, songRef, songKey, onChange }: KeyInputProps): ReactElement {
  const { t } = useTranslation()
  const picker = useSheet()
  const choices = listKeyChoices(useSongKeys(songRef), useVocalRange(), useSong(songRef))
  const { keyShift, octaveShift } = songKey ?? ORIGINAL_KEY
  const stepKey = (step: number): void =>
    onChange({ keyShift: clampKeyShift(keyShift + step), octaveShift })

  return (
    <Section label={label}>
      <Card style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('key.lower')}
          disabled={keyShift === -MAX_KEY_SHIFT}
          onPress={() => stepKey(-1)}
          style={styles.stepButton}
        />
        <Touchable
          aria-label={t('key.choose', {
            key: songKey ? describeKey(t, songKey) : t('key.unknown')
          })}
          aria-live="polite"
          onPress={picker.openSheet}
          style={styles.value}
        >
          <Text variant="monoDisplay" color="accent">
            {songKey ? formatKeyShift(keyShift) : '?'}
          </Text>
          {octaveShift !== 0 && (
            <Text variant="label" color="accent" style={styles.octave}>
              {describeOctave(t, octaveShift)}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon={Plus}
          label={t('key.raise')}
          disabled={keyShift === MAX_KEY_SHIFT}
          onPress={() => stepKey(1)}
          style={styles.stepButton}
        />
      </Card>
      <ChipScroller>
        <KeyChoices choices={choices} selectedKey={songKey} onSelect={onChange} />
        <Chip label={t('key.octave')} onPress={picker.openSheet} />
      </ChipScroller>
      {picker.isOpen && (
        <KeyPickerSheet
          songKey={{ keyShift, octaveShift }}
          onChange={onChange}
          onClose={picker.closeSheet}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  stepButton: {
    width: 62,
    height: 52,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.control
  },
  value: { flex: 1, alignItems: 'center' },
  octave: { textAlign: 'center' }
})
