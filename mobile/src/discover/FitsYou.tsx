import { EMPTY_FIT_FILTER, type FitFilter } from '@keyhako/core'
import Piano from 'lucide-react-native/icons/piano'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/shallow'
import { CatalogBanner } from '../common/CatalogBanner'
import { RangeSetupButtons } from '../common/RangeSetupButtons'
import { useVocalRange } from '../data/hooks'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { ScrollContent } from '../ui/ScrollContent'
import { CatalogSongRow } from './CatalogSongRow'
import { FitFilterChips } from './FitFilterChips'
import { ListCaption } from './ListCaption'
import { ListControls } from './ListControls'
import { useFittingSongs } from './use-fitting-songs'

interface FitsYouProps {
  filter: FitFilter
  onChangeFilter(filter: FitFilter): void
}

export function FitsYou({ filter, onChangeFilter }: FitsYouProps): ReactElement {
  const { t } = useTranslation()
  const voice = useVocalRange()
  const { index, songs, loadNextPage } = useFittingSongs(filter)

  if (!voice) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Piano}
          title={t('discover.fits.noRangeTitle')}
          message={t('discover.fits.noRangeMessage')}
        >
          <RangeSetupButtons />
        </EmptyState>
      </ScrollContent>
    )
  }
  if (index.songs.length === 0) {
    return (
      <ListControls>
        <CatalogBanner />
      </ListControls>
    )
  }

  const emptyState = shallow(filter, EMPTY_FIT_FILTER) ? (
    <EmptyState
      icon={Piano}
      title={t('discover.fits.emptyTitle')}
      message={t('discover.fits.emptyMessage')}
    >
      <RangeSetupButtons />
    </EmptyState>
  ) : (
    <EmptyState icon={SearchX} title={t('discover.fits.noMatchesTitle')}>
      <Button
        variant="secondary"
        label={t('discover.fits.clearFilters')}
        onPress={() => onChangeFilter(EMPTY_FIT_FILTER)}
      />
    </EmptyState>
  )

  return (
    <>
      <ListControls>
        <FitFilterChips index={index} filter={filter} onChange={onChangeFilter} />
      </ListControls>
      <List
        data={songs}
        scrollResetKey={JSON.stringify(filter)}
        keyExtractor={(song) => song.id}
        renderItem={({ item }) => (
          <CatalogSongRow songId={item.id} isInOriginalKey={filter.isOriginalKeyOnly} />
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          songs.length > 0 ? <ListCaption>{t('discover.fits.description')}</ListCaption> : null
        }
        ListEmptyComponent={emptyState}
      />
    </>
  )
}
