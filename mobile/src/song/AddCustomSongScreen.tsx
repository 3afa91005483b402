import {
  chooseDisplayedKey,
  findCustomSongByName,
  getSongRef,
  planSaveCustomSong,
  suggestKeyForSong,
  type Song
} from '@keyhako/core'
import { useFormik } from 'formik'
import Library from 'lucide-react-native/icons/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useListActions } from '../common/use-list-actions'
import { useSave } from '../common/use-save'
import { useAppData, useLibrary } from '../data/hooks'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import { sanitizeCustomSong, validateCustomSong, type CustomSongValues } from './custom-song-values'
import { CustomSongFields } from './CustomSongFields'
import { useCatalogMatch } from './use-catalog-match'

export function AddCustomSongScreen({
  navigation,
  route
}: ScreenProps<'AddCustomSong'>): ReactElement {
  const { title, destination } = route.params
  const { t } = useTranslation()
  const { services } = useAppData()
  const library = useLibrary((current) => current)
  const { saveRows } = useSave()
  const { addToMyList } = useListActions()

  const form = useFormik<CustomSongValues>({
    initialValues: { title, artist: '', originalLow: null, originalHigh: null },
    validate: (values) => validateCustomSong(t, values),
    onSubmit: saveSong
  })
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty)
  const catalogSong = useCatalogMatch(form.values)

  async function saveSong(values: CustomSongValues): Promise<void> {
    const input = sanitizeCustomSong(values)
    const existingSong = findCustomSongByName(library, input)
    // Typing a song again reuses it, and changes it only to add a range.
    if (!existingSong || input.originalLow !== null) {
      const id = existingSong?.id ?? services.createId()
      if (!(await saveRows((context) => planSaveCustomSong(context, { ...input, id })))) return
    }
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
