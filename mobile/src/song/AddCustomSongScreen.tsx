import {
  chooseDisplayedKey,
  findCustomSongByName,
  getSongRef,
  hasRangeConflict,
  planAddCustomSong,
  suggestKeyForSong,
  type Song
} from '@keyhako/core'
import { useFormik, type FormikErrors } from 'formik'
import Library from 'lucide-react-native/icons/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useListActions } from '../common/use-list-actions'
import { useSave } from '../common/use-save'
import { useLibrary } from '../data/hooks'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import {
  BLANK_CUSTOM_SONG,
  sanitizeCustomSong,
  validateCustomSong,
  type CustomSongValues
} from './custom-song-values'
import { CustomSongFields } from './CustomSongFields'
import { useCatalogMatch } from './use-catalog-match'

export function AddCustomSongScreen({
  navigation,
  route
}: ScreenProps<'AddCustomSong'>): ReactElement {
  const { title, destination } = route.params
  const { t } = useTranslation()
  const library = useLibrary((current) => current)
  const { saveRows } = useSave()
  const { addToMyList } = useListActions()

  const form = useFormik<CustomSongValues>({
    initialValues: { ...BLANK_CUSTOM_SONG, title },
    validate: validateSong,
    onSubmit: saveSong
  })
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty)
  const catalogSong = useCatalogMatch(form.values)

  function validateSong(values: CustomSongValues): FormikErrors<CustomSongValues> {
    const errors = validateCustomSong(t, values)
    return hasRangeConflict(library, values)
      ? { ...errors, title: t('song.custom.duplicate') }
      : errors
  }

  async function saveSong(values: CustomSongValues): Promise<void> {
    const input = sanitizeCustomSong(values)
    if (!(await saveRows((context) => planAddCustomSong(context, input)))) return
    await continueWithSong(findCustomSongByName(library, input)!)
  }

  async function continueWithSong(song: Song): Promise<void> {
    if (!navigation.isFocused()) return
    const songRef = getSongRef(song)
    const key = chooseDisplayedKey('browse', {
      planned: null,
      last: library.findSongHistory(songRef)?.lastKey ?? null,
      suggested: suggestKeyForSong(library.getVocalRange(), song)
    })
    if (destination === 'myList' && !(await addToMyList(songRef, key))) return

    allowLeaving()
    if (destination === 'myList') navigation.popTo('Home', { screen: 'MyList' })
    else navigation.replace('LogForm', { songRef, key })
  }

  return (
    <Screen
      header={<StackHeader title={t('common.search.addCustomSong')} />}
      footer={<Button label={t('song.custom.add')} onPress={form.submitForm} />}
    >
      <CustomSongFields form={form}>
        {catalogSong && (
          <Banner
            icon={Library}
            message={t('song.custom.inCatalog', {
              title: catalogSong.title,
              artist: catalogSong.artist
            })}
            action={{
              label: t('song.custom.useCatalogSong'),
              onPress: () => continueWithSong(catalogSong)
            }}
          />
        )}
      </CustomSongFields>
      {discardSheet}
    </Screen>
  )
}
