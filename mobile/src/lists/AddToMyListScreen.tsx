import type { SongRef } from '@keyhako/core'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { AddCustomSongButton } from '../common/AddCustomSongButton'
import { CatalogBanner } from '../common/CatalogBanner'
import { SongSearchResults } from '../common/SongSearchResults'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { SearchField } from '../ui/SearchField'
import { StackHeader } from '../ui/StackHeader'
import { AddableSongRow } from './add/AddableSongRow'
import { SungSongs } from './add/SungSongs'

/** Stays open after a song is added, so that several can be added in a row. */
export function AddToMyListScreen({ navigation }: ScreenProps<'AddToMyList'>): ReactElement {
  const { t } = useTranslation()
  const [typedQuery, setQuery] = useState('')
  const query = useDeferredValue(typedQuery).trim()

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('lists.add.title')}>
            <Button variant="link" label={t('common.done')} onPress={navigation.goBack} />
          </StackHeader>
          <SearchField
            autoFocus
            placeholder={t('common.search.placeholder')}
            onChangeQuery={setQuery}
          />
          <CatalogBanner />
        </>
      }
      footer={<AddCustomSongButton title={query} destination="myList" />}
    >
      {query === '' ? (
        <SungSongs />
      ) : (
        <SongSearchResults query={query} renderSong={renderSearchResult} />
      )}
    </Screen>
  )
}

function renderSearchResult(songRef: SongRef): ReactElement {
  return <AddableSongRow songRef={songRef} rowKind="browse" />
}
