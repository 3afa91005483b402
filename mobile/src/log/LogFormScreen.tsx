import {
  copyKey,
  isNewBestScore,
  planDeleteRow,
  planRestoreSong,
  planSavePerformance,
  type WritePlan
} from '@keyhako/core'
import { useFormik } from 'formik'
import Trash2 from 'lucide-react-native/icons/trash'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useSave } from '../common/use-save'
import { useSongName } from '../common/use-song-name'
import { useAppData, useLibrary, useSong } from '../data/hooks'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import {
  createEditValues,
  createNewValues,
  createPerformanceInput,
  validateLogForm,
  type LogFormValues
} from './log-form-values'
import { LogFormFields } from './LogFormFields'

export function LogFormScreen({ navigation, route }: ScreenProps<'LogForm'>): ReactElement {
  const { songRef, key, performanceId: editedId } = route.params
  const { t } = useTranslation()
  const { services, preferences } = useAppData()
  const { saveRows } = useSave()
  const { title } = useSongName(songRef)
  // A pull can delete a custom song while its form is open. Saving then restores it.
  const [openedSong] = useState(useSong(songRef))
  const library = useLibrary((current) => current)
  const editedPerformance = useLibrary(() =>
    editedId ? library.getRow('performances', editedId) : undefined
  )
  const [initialValues] = useState(() =>
    editedPerformance
      ? createEditValues(library, editedPerformance)
      : createNewValues(key, preferences.state.getState().lastMachine)
  )
  // The form stays on screen during the closing transition, where Save can be tapped again.
  const hasSavedRef = useRef(false)

  const form = useFormik({
    initialValues,
    validate: (values) => validateLogForm(t, values, !editedPerformance),
    onSubmit: savePerformance
  })
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty)

  // Song detail, opened from this form, returns the key chosen there through the route.
  const { setFieldValue } = form
  useEffect(() => {
    if (key) void setFieldValue('key', copyKey(key), false)
  }, [key, setFieldValue])

  async function savePerformance(values: LogFormValues): Promise<void> {
    if (hasSavedRef.current) return
    // Writing untouched values back would revert an edit that sync has pulled meanwhile.
    if (editedPerformance && !form.dirty) return closeForm()

    const input = createPerformanceInput(
      editedId ?? services.createId(),
      library.resolveSongRef(songRef),
      values,
      services.clock.getNow()
    )
    const isNewBest = !editedPerformance && isNewBestScore(library, input)
    const message = isNewBest ? t('log.form.savedNewBest', { title }) : t('log.form.saved')
    const plan: WritePlan = (context) => [
      ...planRestoreSong(context, openedSong),
      ...planSavePerformance(context, input)
    ]
    if (await saveRows(plan, message)) closeForm(editedPerformance ? undefined : input.id)
  }

  /** A new performance is shown in History. An edit returns to where it began. */
  function closeForm(savedPerformanceId?: string): void {
    hasSavedRef.current = true
    allowLeaving()
    if (savedPerformanceId)
      navigation.popTo('Home', { screen: 'History', params: { savedPerformanceId } })
    else navigation.goBack()
  }

  async function deletePerformance(id: string): Promise<void> {
    const changes = await saveRows(
      (context) => planDeleteRow(context, 'performances', id),
      t('log.form.deleted')
    )
    if (changes?.length) closeForm()
  }

  return (
    <Screen
      header={
        <StackHeader title={t(editedPerformance ? 'log.form.editTitle' : 'log.form.title')}>
          {editedPerformance && (
            <IconButton
              icon={Trash2}
              color="danger"
              label={t('log.form.delete')}
              onPress={() => deletePerformance(editedPerformance.id)}
            />
          )}
        </StackHeader>
      }
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <LogFormFields songRef={songRef} form={form} />
      {discardSheet}
    </Screen>
  )
}
