import { EMPTY_FIT_FILTER } from '@keyhako/core'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import { Screen } from '../ui/Screen'
import { Segments } from '../ui/Segments'
import { TabHeader } from '../ui/TabHeader'
import { AiPicks } from './AiPicks'
import { FitsYou } from './FitsYou'
import { useIndexPreparation } from './indexes'
import { PopularList } from './PopularList'

const SEGMENTS = ['popular', 'fits', 'ai'] as const
type Segment = (typeof SEGMENTS)[number]

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation()
  const { catalog, popular } = useAppData()
  const [segment, setSegment] = useState<Segment>('popular')
  const [fitFilter, setFitFilter] = useState(EMPTY_FIT_FILTER)

  // A new ranking can name songs that this phone has not downloaded.
  const refreshLists = useCallback(() => {
    void popular.refreshPopular()
    void catalog.refreshCatalog()
  }, [catalog, popular])
  useFocusEffect(refreshLists)
  useIndexPreparation()

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Discover')} />
          <Segments<Segment>
            options={SEGMENTS.map((value) => ({ value, label: t(`discover.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
    >
      {segment === 'popular' && <PopularList onRetry={refreshLists} />}
      {segment === 'fits' && <FitsYou filter={fitFilter} onChangeFilter={setFitFilter} />}
      {segment === 'ai' && <AiPicks />}
    </Screen>
  )
}
