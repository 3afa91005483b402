import type { FitFilter, FitIndex } from '@keyhako/core'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../ui/Chip'
import { ChipScroller } from '../ui/ChipScroller'
import { OptionSheet } from '../ui/OptionSheet'
import { useSheet } from '../ui/use-sheet'
import { ArtistSheet } from './ArtistSheet'
import { FilterChip } from './FilterChip'

interface FitFilterChipsProps {
  index: FitIndex
  filter: FitFilter
  onChange(filter: FitFilter): void
}

const TRANSLATED_GENRES = ['japanese', 'western', 'k-pop'] as const

export function FitFilterChips({ index, filter, onChange }: FitFilterChipsProps): ReactElement {
  const { t } = useTranslation()
  const genreSheet = useSheet()
  const artistSheet = useSheet()

  /** A genre that the operator has added is shown as they wrote it. */
  function formatGenre(genre: string): string {
    const translatedGenre = TRANSLATED_GENRES.find((name) => name === genre)
    return translatedGenre ? t(`discover.genres.${translatedGenre}`) : genre
  }

  return (
    <>
      <ChipScroller>
        <Chip
          label={t('discover.fits.originalKeyOnly')}
          icon={filter.isOriginalKeyOnly ? Check : undefined}
          isSelected={filter.isOriginalKeyOnly}
          onPress={() => onChange({ ...filter, isOriginalKeyOnly: !filter.isOriginalKeyOnly })}
        />
        <FilterChip
          name={t('discover.fits.genre')}
          value={filter.genre && formatGenre(filter.genre)}
          onPress={genreSheet.openSheet}
        />
        <FilterChip
          name={t('discover.fits.artist')}
          value={filter.artist}
          onPress={artistSheet.openSheet}
        />
      </ChipScroller>
      {genreSheet.isOpen && (
        <OptionSheet
          title={t('discover.fits.genre')}
          options={[
            { value: null, label: t('discover.fits.allGenres') },
            ...index.genres.map((genre) => ({ value: genre, label: formatGenre(genre) }))
          ]}
          value={filter.genre}
          onChange={(genre) => onChange({ ...filter, genre })}
          onClose={genreSheet.closeSheet}
        />
      )}
      {artistSheet.isOpen && (
        <ArtistSheet
          index={index}
          selectedArtist={filter.artist}
          onChange={(artist) => onChange({ ...filter, artist })}
          onClose={artistSheet.closeSheet}
        />
      )}
    </>
  )
}
