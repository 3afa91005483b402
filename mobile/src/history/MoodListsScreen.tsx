import { listMoods, type SongRef } from '@keyhako/core'
import Tags from 'lucide-react-native/icons/tags'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { ScreenProps } from '../app/routes'
import { KeyedSongRow } from '../common/KeyedSongRow'
import { LogInvitation } from '../common/LogInvitation'
import { useHistorySnapshot } from '../common/use-history-snapshot'
import { List } from '../ui/List'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { MoodCloud } from './MoodCloud'
import { MoodHeading } from './MoodHeading'

export function MoodListsScreen({ navigation }: ScreenProps<'MoodLists'>): ReactElement {
  const { t } = useTranslation()
  const snapshot = useHistorySnapshot()
  const moods = useMemo(() => listMoods(snapshot.library), [snapshot])
  const [chosenTagId, setChosenTagId] = useState(moods[0]?.tag.id)
  // The selection follows a merge. A deletion leaves none, so a double tap cannot delete two tags.
  const selectedTagId = chosenTagId && snapshot.library.resolveTag(chosenTagId)?.id
  const selectedMood = moods.find((mood) => mood.tag.id === selectedTagId)

  const renderSong = useCallback(
    ({ item: songRef }: { item: SongRef }) => (
      <KeyedSongRow
        songRef={songRef}
        rowKind="own"
        onPress={(key) => navigation.navigate('LogForm', { songRef, key })}
      />
    ),
    [navigation]
  )

  return (
    <Screen header={<StackHeader title={t('history.moods.title')} />}>
      {moods.length > 0 ? (
        <List
          data={selectedMood?.songs ?? []}
          keyExtractor={(songRef) => songRef.id}
          renderItem={renderSong}
          ListHeaderComponent={
            <>
              <MoodCloud moods={moods} selectedMood={selectedMood} onSelectTag={setChosenTagId} />
              {selectedMood && <MoodHeading tag={selectedMood.tag} />}
            </>
          }
          ListEmptyComponent={
            <Text color="textSecondary" style={styles.hint}>
              {t(selectedMood ? 'history.moods.noSongs' : 'history.moods.choose')}
            </Text>
          }
        />
      ) : (
        <ScrollContent>
          <LogInvitation
            icon={Tags}
            title={t('history.moods.emptyTitle')}
            message={t('history.moods.emptyMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.xl, textAlign: 'center' }
})
