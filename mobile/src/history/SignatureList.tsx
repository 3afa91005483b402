import { listSignatureSongs, type SongHistory } from '@keyhako/core'
import Star from 'lucide-react-native/icons/star'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import type { ResultListProps } from './result-list-props'
import { SignatureRow } from './SignatureRow'

interface SignatureListProps extends ResultListProps {
  histories: readonly SongHistory[]
}

export function SignatureList({
  histories,
  order,
  filter,
  scrollResetKey,
  noMatchesState
}: SignatureListProps): ReactElement {
  const { t } = useTranslation()
  const songs = useMemo(() => listSignatureSongs(histories, order), [histories, order])
  const rows = useMemo(
    () => (filter ? songs.filter((song) => song.performances.some(filter)) : songs),
    [songs, filter]
  )

  return (
    <List
      data={rows}
      scrollResetKey={scrollResetKey}
      keyExtractor={(history) => history.songRef.id}
      renderItem={({ item }) => <SignatureRow history={item} />}
      ListEmptyComponent={
        songs.length > 0 ? (
          noMatchesState
        ) : (
          <EmptyState
            icon={Star}
            title={t('history.signature.emptyTitle')}
            message={t('history.signature.emptyMessage')}
          />
        )
      }
    />
  )
}
