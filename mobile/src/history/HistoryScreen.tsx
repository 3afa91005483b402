import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Search from 'lucide-react-native/icons/search'
import Tags from 'lucide-react-native/icons/tags'
import X from 'lucide-react-native/icons/x'
import { useDeferredValue, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TabProps } from '../app/routes'
import { LogInvitation } from '../common/LogInvitation'
import { useHistorySnapshot } from '../common/use-history-snapshot'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { TabHeader } from '../ui/TabHeader'
import { HistoryControls } from './HistoryControls'
import { HistoryResults } from './HistoryResults'
import { ProgressButton } from './ProgressButton'
import { useHistoryView } from './use-history-view'

export function HistoryScreen({ navigation, route }: TabProps<'History'>): ReactElement {
  const { t } = useTranslation()
  const snapshot = useHistorySnapshot()
  const [view, changeView] = useHistoryView(route.params?.savedPerformanceId)
  // The controls answer a tap or a keystroke at once, and the list follows.
  const listView = useDeferredValue(view)
  const hasHistory = snapshot.performances.length > 0
  const isSearching = view.query !== null
  // An open search field stays mounted, so that it keeps its text through Delete and Undo.
  const hasControls = hasHistory || isSearching

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.History')}>
            {hasControls && (
              <IconButton
                icon={isSearching ? X : Search}
                label={t(isSearching ? 'history.closeSearch' : 'history.search')}
                onPress={() => changeView({ query: isSearching ? null : '' })}
              />
            )}
            <ProgressButton onPress={() => navigation.navigate('Progress')} />
            <IconButton
              icon={Tags}
              label={t('history.moods.title')}
              onPress={() => navigation.navigate('MoodLists')}
            />
          </TabHeader>
          {hasControls && (
            <HistoryControls view={view} tags={snapshot.tags} onChange={changeView} />
          )}
        </>
      }
    >
      {hasHistory ? (
        <HistoryResults snapshot={snapshot} view={listView} onChangeView={changeView} />
      ) : (
        <ScrollContent>
          <LogInvitation icon={MicVocal} title={t('history.empty.title')} />
        </ScrollContent>
      )}
    </Screen>
  )
}
