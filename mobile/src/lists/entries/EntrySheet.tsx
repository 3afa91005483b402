import { MAX_LENGTH, planSaveListEntry, type ListEntry } from '@keyhako/core'
import { useFormik } from 'formik'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyInput } from '../../common/KeyInput'
import { useListActions } from '../../common/use-list-actions'
import { useSave } from '../../common/use-save'
import { useSongName } from '../../common/use-song-name'
import { Button } from '../../ui/Button'
import { CheckRow } from '../../ui/CheckRow'
import { Columns } from '../../ui/Columns'
import { ConfirmSheet } from '../../ui/ConfirmSheet'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'
import { TextField } from '../../ui/TextField'
import { useSheet } from '../../ui/use-sheet'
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
  const { title } = useSongName(songRef)
  const { saveRows } = useSave()
  const { addToSetlist } = useListActions()
  const discardSheet = useSheet()
  const form = useFormik({
    initialValues: createEntryValues(entry),
    validate: (values) => validateEntryForm(t, values),
    onSubmit: saveEntry
  })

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

  return (
    <Sheet title={title} onClose={form.dirty ? discardSheet.openSheet : onClose}>
      <KeyInput
        label={t('lists.entries.plannedKey')}
        songRef={songRef}
        songKey={form.values.key}
        onChange={(key) => form.setFieldValue('key', key)}
      />
      <TextField
        multiline
        label={t('lists.entries.note')}
        placeholder={t('lists.entries.notePlaceholder')}
        defaultValue={form.initialValues.note}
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
          variant="danger"
          label={t('common.delete')}
          onPress={() => saveAndClose(() => onDelete(entry.id))}
        />
        <Button
          variant="secondary"
          label={t('lists.pick.addToSetlist')}
          onPress={() => saveAndClose(() => addToSetlist([{ songRef }]))}
        />
      </Columns>
      <Button label={t('common.save')} onPress={saveAndClose} />
      {discardSheet.isOpen && (
        <ConfirmSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onClose={discardSheet.closeSheet}
        />
      )}
    </Sheet>
  )
}
