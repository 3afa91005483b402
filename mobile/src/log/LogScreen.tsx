import type { SongKey, SongRef } from '@keyhako/core'
import { useCallback, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TabProps } from '../app/routes'
import { AddCustomSongButton } from '../common/AddCustomSongButton'
import { CatalogBanner } from '../common/CatalogBanner'
import { KeyedSongRow } from '../common/KeyedSongRow'
import { SongSearchResults } from '../common/SongSearchResults'
import { Screen } from '../ui/Screen'
import { SearchField } from '../ui/SearchField'
import { TabHeader } from '../ui/TabHeader'
import { RecentSongs } from './RecentSongs'
import { useLogQuery } from './use-log-query'

export function LogScreen({ navigation }: TabProps<'Log'>): ReactElement {
  const { t } = useTranslation()
  const { query, setQuery, fieldKey } = useLogQuery()
  const openLogForm = useCallback(
    (songRef: SongRef, key: SongKey | null) => navigation.navigate('LogForm', { songRef, key }),
    [navigation]
  )
  const renderSearchResult = useCallback(
    (songRef: SongRef) => (
      <KeyedSongRow
        songRef={songRef}
        rowKind="browse"
        onPress={(key) => openLogForm(songRef, key)}
      />
    ),
    [openLogForm]
  )

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('log.title')} />
          <SearchField
            key={fieldKey}
            placeholder={t('common.search.placeholder')}
            onChangeQuery={setQuery}
          />
          <CatalogBanner />
        </>
      }
      footer={<AddCustomSongButton title={query} destination="log" />}
    >
      {query === '' ? (
        <RecentSongs onSelectSong={openLogForm} />
      ) : (
        <SongSearchResults query={query} renderSong={renderSearchResult} />
      )}
    </Screen>
  )
}
