import { MAX_LENGTH, chooseDisplayedKey, planSaveListEntry, type ListEntry } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import { useFormik } from 'formik'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyInput } from '../../common/KeyInput'
import { useListActions } from '../../common/use-list-actions'
import { useSave } from '../../common/use-save'
import { useSongKeys } from '../../common/use-song-keys'
import { useSongName } from '../../common/use-song-name'
import { Button } from '../../ui/Button'
import { CheckRow } from '../../ui/CheckRow'
import { Columns } from '../../ui/Columns'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import {
  createEntryEdit,
  createEntryValues,
  validateEntryForm,
  type EntryFormValues
} from './entry-form-values'

interface EntrySheetProps {
  /** The entry as it was when the sheet opened. */
  entry: ListEntry
  onDelete(entryId: string): void
  onClose(): void
}

export function EntrySheet({ entry, onDelete, onClose }: EntrySheetProps): ReactElement {
  const { songRef } = entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { title } = useSongName(songRef)
  const displayedKey = chooseDisplayedKey('own', useSongKeys(songRef))
  const { saveRows } = useSave()
  const { addToSetlist } = useListActions()
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false)
  const form = useFormik({
    initialValues: createEntryValues(entry),
    validate: (values) => validateEntryForm(t, values),
    onSubmit: saveEntry
  })
  const key = form.values.key ?? displayedKey

  async function saveEntry(values: EntryFormValues): Promise<boolean> {
    const changes = await saveRows(
      (context) => planSaveListEntry(context, entry, createEntryEdit(values)),
      t('lists.entries.saved')
    )
    return changes !== null
  }

  /** Every button saves the edits first. If that fails, the sheet stays open with its text. */
  async function saveAndClose(runNextAction?: () => void): Promise<void> {
    if (form.dirty && !(await form.submitForm())) return
    onClose()
    runNextAction?.()
  }

  // The question replaces the form in the same Sheet, so that Discard dismisses one modal, not two.
  if (isAskingToDiscard) {
    const keepEditing = (): void => setIsAskingToDiscard(false)
    return (
      <Sheet title={t('common.discard.title')} onClose={keepEditing}>
        <Text color="textSecondary">{t('common.discard.message')}</Text>
        <Button variant="danger" label={t('common.discard.confirm')} onPress={onClose} />
        <Button variant="secondary" label={t('common.discard.cancel')} onPress={keepEditing} />
      </Sheet>
    )
  }

  return (
    <Sheet
      title={title}
      onClose={form.dirty ? () => setIsAskingToDiscard(true) : onClose}
      footer={
        <Columns>
          <Button
            variant="danger"
            label={t('common.delete')}
            onPress={() => saveAndClose(() => onDelete(entry.id))}
          />
          <Button label={t('common.save')} onPress={saveAndClose} />
        </Columns>
      }
    >
      <KeyInput
        label={t('lists.entries.plannedKey')}
        songRef={songRef}
        songKey={key}
        onChange={(key) => form.setFieldValue('key', key)}
      />
      <TextField
        multiline
        label={t('lists.entries.note')}
        placeholder={t('lists.entries.notePlaceholder')}
        defaultValue={form.values.note}
        lengthLimit={MAX_LENGTH.note}
        error={form.errors.note}
        onChangeText={form.handleChange('note')}
      />
      <RowGroup>
        <CheckRow
          label={t('lists.entries.practice')}
          isChecked={form.values.practice}
          onPress={() => form.setFieldValue('practice', !form.values.practice)}
        />
      </RowGroup>
      <Columns>
        <Button
          variant="secondary"
          label={t('lists.entries.addToSetlist')}
          onPress={() => saveAndClose(() => addToSetlist([{ songRef }]))}
        />
        <Button
          variant="secondary"
          label={t('lists.logSong')}
          onPress={() => saveAndClose(() => navigation.navigate('LogForm', { songRef, key }))}
        />
      </Columns>
    </Sheet>
  )
}
