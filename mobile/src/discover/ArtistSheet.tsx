import type { FitIndex } from '@keyhako/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckRow } from '../ui/CheckRow'
import { RowGroup } from '../ui/RowGroup'
import { SearchField } from '../ui/SearchField'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { getArtistSearch } from './indexes'

interface ArtistSheetProps {
  index: FitIndex
  /** Null stands for all artists. */
  selectedArtist: string | null
  onChange(artist: string | null): void
  onClose(): void
}

const MAX_ARTIST_COUNT = 20

export function ArtistSheet({
  index,
  selectedArtist,
  onChange,
  onClose
}: ArtistSheetProps): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const matches = getArtistSearch(index)(query, MAX_ARTIST_COUNT)
  const artists = query === '' ? Array.from(new Set([null, selectedArtist, ...matches])) : matches

  function selectArtist(artist: string | null): void {
    onClose()
    onChange(artist)
  }

  return (
    <Sheet title={t('discover.fits.artist')} onClose={onClose}>
      <SearchField placeholder={t('discover.fits.searchArtists')} onChangeQuery={setQuery} />
      <View style={styles.results}>
        {artists.length === 0 ? (
          <Text color="textSecondary">{t('discover.fits.noArtists')}</Text>
        ) : (
          <RowGroup>
            {artists.map((artist) => (
              <CheckRow
                key={artist ?? ''}
                role="radio"
                label={artist ?? t('discover.fits.allArtists')}
                isChecked={artist === selectedArtist}
                onPress={() => selectArtist(artist)}
              />
            ))}
          </RowGroup>
        )}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Keeps the sheet at full height, so that the field does not move as the results shrink.
  results: { minHeight: 760 }
})
