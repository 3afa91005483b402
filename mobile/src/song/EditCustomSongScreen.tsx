import {
  findCustomSongByName,
  planDeleteCustomSong,
  planSaveCustomSong,
  type WritePlan
} from '@keyhako/core'
import { useFormik, type FormikErrors } from 'formik'
import Trash2 from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useSave } from '../common/use-save'
import { useLibrary } from '../data/hooks'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import { showToast } from '../ui/toast/toast'
import {
  BLANK_CUSTOM_SONG,
  sanitizeCustomSong,
  validateCustomSong,
  type CustomSongValues
} from './custom-song-values'
import { CustomSongFields } from './CustomSongFields'

export function EditCustomSongScreen({
  navigation,
  route
}: ScreenProps<'EditCustomSong'>): ReactElement {
  const { songId } = route.params
  const { t } = useTranslation()
  const library = useLibrary((current) => current)
  const isBeingLogged = navigation.getState().routes.some(({ name }) => name === 'LogForm')
  const { saveRows } = useSave()
  // A song whose stored value was damaged has no row, and is named again here.
  const [initialValues] = useState(() =>
    sanitizeCustomSong(library.getRow('customSongs', songId) ?? BLANK_CUSTOM_SONG)
  )

  const form = useFormik({ initialValues, validate: validateSong, onSubmit: saveSong })
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty)

  function validateSong(values: CustomSongValues): FormikErrors<CustomSongValues> {
    const sameNameSong = findCustomSongByName(library, values)
    const errors = validateCustomSong(t, values)
    return sameNameSong && sameNameSong.id !== songId
      ? { ...errors, title: t('song.custom.duplicate') }
      : errors
  }

  async function saveSong(values: CustomSongValues): Promise<void> {
    const input = { ...sanitizeCustomSong(values), id: songId }
    const plan: WritePlan = (context) => planSaveCustomSong(context, input)
    if (!(await saveRows(plan, t('song.custom.saved')))) return
    allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
  }

  async function deleteSong(): Promise<void> {
    const plan: WritePlan = (context) =>
      isBeingLogged ? [] : planDeleteCustomSong(context, songId)
    const changes = await saveRows(plan, t('song.custom.deleted'))
    if (changes === null || !navigation.isFocused()) return
    if (changes.length === 0) return showToast({ tone: 'info', message: t('song.custom.inUse') })
    allowLeaving()
    navigation.popTo('Home')
  }

  return (
    <Screen
      header={
        <StackHeader title={t('song.custom.editTitle')}>
          <IconButton
            icon={Trash2}
            color="danger"
            label={t('song.custom.delete')}
            onPress={deleteSong}
          />
        </StackHeader>
      }
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <CustomSongFields form={form} />
      {discardSheet}
    </Screen>
  )
}
