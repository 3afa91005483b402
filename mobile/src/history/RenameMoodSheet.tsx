import {
  MAX_LENGTH,
  findMergeTarget,
  findTagNameProblem,
  planRenameTag,
  sanitizeText,
  type MoodTag
} from '@keyhako/core'
import { useFormik } from 'formik'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSave } from '../common/use-save'
import { useLibrary } from '../data/hooks'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'

export function RenameMoodSheet({ tag, onClose }: { tag: MoodTag; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const { saveRows } = useSave()
  const form = useFormik({
    initialValues: { name: tag.name },
    validate: validateName,
    onSubmit: renameTag
  })
  const mergeTarget = useLibrary((library) => findMergeTarget(library, tag.id, form.values.name))

  function validateName({ name }: { name: string }): { name?: string } {
    const problem = findTagNameProblem(name)
    if (problem === 'empty') return { name: t('history.moods.nameRequired') }
    if (problem === 'tooLong') return { name: t('common.tooLong', { limit: MAX_LENGTH.tagName }) }
    return {}
  }

  async function renameTag({ name }: { name: string }): Promise<void> {
    const message = mergeTarget
      ? t('history.moods.merged', { name: mergeTarget.name })
      : t('history.moods.renamed', { name: sanitizeText(name) })
    if (await saveRows((context) => planRenameTag(context, tag.id, name), message)) onClose()
  }

  return (
    <Sheet title={t('history.moods.renameTitle')} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        label={t('history.moods.name')}
        defaultValue={tag.name}
        lengthLimit={MAX_LENGTH.tagName}
        error={form.submitCount > 0 ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={form.submitForm}
      />
      {mergeTarget && (
        <Text aria-live="polite" variant="caption" color="textSecondary">
          {t('history.moods.mergeNotice', { name: mergeTarget.name })}
        </Text>
      )}
      <Button
        label={t(mergeTarget ? 'history.moods.merge' : 'common.save')}
        onPress={form.submitForm}
      />
    </Sheet>
  )
}
