import { getPerformanceKey, planDeleteRow, type Performance } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PerformanceSummary } from '../common/PerformanceSummary'
import { useListActions } from '../common/use-list-actions'
import { useSave } from '../common/use-save'
import { useSongName } from '../common/use-song-name'
import { useLibrary } from '../data/hooks'
import { KeyButton } from '../ui/KeyButton'
import { SongRow } from '../ui/SongRow'
import { SwipeRow } from '../ui/SwipeRow'

export const PerformanceRow = memo(function PerformanceRow({
  performance,
  hasDayHeading
}: {
  performance: Performance
  hasDayHeading: boolean
}): ReactElement {
  const { id, songRef } = performance
  const { t } = useTranslation()
  const navigation = useNavigation()
  const library = useLibrary((current) => current)
  const { title, artist } = useSongName(songRef)
  const { addToMyList } = useListActions()
  const { saveRows } = useSave()

  function addSongToMyList(): void {
    void addToMyList(songRef, library.findSongHistory(songRef)?.lastKey ?? null)
  }

  function editPerformance(): void {
    navigation.navigate('LogForm', { songRef, performanceId: id })
  }

  function deletePerformance(): void {
    void saveRows((context) => planDeleteRow(context, 'performances', id), t('log.form.deleted'))
  }

  return (
    <SwipeRow
      itemId={id}
      actions={[
        {
          label: t('history.addToMyList'),
          icon: ListPlus,
          color: 'success',
          onPress: addSongToMyList
        },
        { label: t('common.edit'), icon: Pencil, color: 'star', onPress: editPerformance },
        { label: t('common.delete'), icon: Trash, color: 'danger', onPress: deletePerformance }
      ]}
    >
      <SongRow
        title={title}
        subtitle={artist}
        details={<PerformanceSummary performance={performance} isDateHidden={hasDayHeading} />}
        onPress={editPerformance}
        trailing={
          <KeyButton
            songKey={getPerformanceKey(performance)}
            songTitle={title}
            onPress={() => navigation.navigate('SongDetail', { songRef })}
          />
        }
      />
    </SwipeRow>
  )
})
