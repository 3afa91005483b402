import type { HistoryOrder, PerformanceFilter } from '@keyhako/core'
import type { ReactElement } from 'react'

/** What the lists of both segments take. */
export interface ResultListProps {
  order: HistoryOrder
  filter: PerformanceFilter | null
  scrollResetKey: string
  /** Shown when `filter` accepts nothing. */
  noMatchesState: ReactElement
}
