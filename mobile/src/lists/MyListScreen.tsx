import { listSessionItems } from '@keyhako/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { useSessionDate } from '../common/use-session-date'
import { useLibrary } from '../data/hooks'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { Segments } from '../ui/Segments'
import { TabHeader } from '../ui/TabHeader'
import { AutoPickButton } from './auto-pick/AutoPickButton'
import { EntryFooter } from './entries/EntryFooter'
import { EntryList } from './entries/EntryList'
import { SelectionFooter } from './entries/SelectionFooter'
import { useEntrySelection } from './entries/use-entry-selection'
import { Setlist } from './setlist/Setlist'
import { SetlistHeaderActions } from './setlist/SetlistHeaderActions'

type Segment = 'entries' | 'setlist'

export function MyListScreen(): ReactElement {
  const { t } = useTranslation()
  const [segment, setSegment] = useState<Segment>('entries')
  const selection = useEntrySelection()
  const sessionDate = useSessionDate()
  const entries = useLibrary((library) => library.listEntries())
  const items = useLibrary(useShallow((library) => listSessionItems(library, sessionDate)))

  function openSegment(nextSegment: Segment): void {
    selection.endSelection()
    setSegment(nextSegment)
  }

  function startChoosingSongs(): void {
    selection.selectEntries([])
    setSegment('entries')
  }

  const renderHeader = (actions: ReactElement | false): ReactElement => (
    <>
      <TabHeader title={t('common.tabs.MyList')}>{actions}</TabHeader>
      <Segments
        options={[
          { value: 'entries', label: t('lists.segments.entries', { total: entries.length }) },
          { value: 'setlist', label: t('lists.segments.setlist', { total: items.length }) }
        ]}
        value={segment}
        onChange={openSegment}
      />
    </>
  )

  if (segment === 'setlist') {
    return (
      <Screen
        header={renderHeader(<SetlistHeaderActions items={items} sessionDate={sessionDate} />)}
        footer={<AutoPickButton sessionDate={sessionDate} />}
      >
        <Setlist items={items} sessionDate={sessionDate} onChooseSongs={startChoosingSongs} />
      </Screen>
    )
  }
  return (
    <Screen
      header={renderHeader(
        selection.selectedIds !== null && (
          <Button variant="link" label={t('common.cancel')} onPress={selection.endSelection} />
        )
      )}
      footer={
        selection.selectedIds ? (
          <SelectionFooter
            entries={entries}
            selection={selection}
            onAdded={() => openSegment('setlist')}
          />
        ) : (
          entries.length > 0 && <EntryFooter onStartSelection={startChoosingSongs} />
        )
      }
    >
      <EntryList entries={entries} sessionDate={sessionDate} selection={selection} />
    </Screen>
  )
}
