import Search from 'lucide-react-native/icons/search'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useLibrary } from '../../data/hooks'
import { EmptyState } from '../../ui/EmptyState'
import { List } from '../../ui/List'
import { SectionLabel } from '../../ui/SectionLabel'
import { spacing } from '../../ui/tokens'
import { AddableSongRow } from './AddableSongRow'

/** What Add to My List offers before a search: the songs of the singer's history. */
export const SungSongs = memo(function SungSongs(): ReactElement {
  const { t } = useTranslation()
  const histories = useLibrary((library) => library.listSongHistories())
  return (
    <List
      data={histories}
      keyExtractor={(history) => history.songRef.id}
      renderItem={({ item }) => <AddableSongRow songRef={item.songRef} rowKind="own" />}
      ListHeaderComponent={
        histories.length > 0 ? <SectionLabel>{t('lists.add.sungBefore')}</SectionLabel> : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={t('lists.add.emptyTitle')}
          message={t('lists.add.emptyMessage')}
        />
      }
    />
  )
})

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm }
})
