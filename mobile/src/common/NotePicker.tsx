import { SINGING_RANGE, listNotes } from '@keyhako/core'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../ui/Button'
import { PickerField } from '../ui/PickerField'
import { useNoteFormatter } from './use-note-formatter'
import { useNotePlayer } from './use-note-player'

interface NotePickerProps {
  label: string
  note: number | null
  onChange(note: number | null): void
  /** Adds a "Not set" choice. */
  isOptional?: boolean
  error?: string
}

/** Picks a note from C2 to C6, and plays it. */
export function NotePicker({
  label,
  note,
  onChange,
  isOptional = false,
  error
}: NotePickerProps): ReactElement {
  const { t } = useTranslation()
  const formatNote = useNoteFormatter()
  const playNotes = useNotePlayer()
  // A range from quick setup can lie outside C2–C6, and the picker must still show it.
  const { low, high } = SINGING_RANGE
  const notes = listNotes({ low: Math.min(low, note ?? low), high: Math.max(high, note ?? high) })
  const noteOptions = notes.map((value) => ({ value, label: formatNote(value) }))

  function selectNote(selectedNote: number | null): void {
    if (selectedNote !== null) playNotes(selectedNote)
    onChange(selectedNote)
  }

  return (
    <View>
      <PickerField
        label={label}
        options={
          isOptional ? [{ value: null, label: t('strip.notSet') }, ...noteOptions] : noteOptions
        }
        value={note}
        onChange={selectNote}
        error={error}
      />
      {note !== null && (
        <Button
          variant="link"
          icon={Volume2}
          label={t('strip.hearNote', { note: formatNote(note) })}
          onPress={() => playNotes(note)}
        />
      )}
    </View>
  )
}
