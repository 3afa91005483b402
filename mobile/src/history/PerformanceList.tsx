import { sortPerformances, type Performance } from '@keyhako/core'
import { useMemo, type ReactElement } from 'react'
import { useSessionDate } from '../common/use-session-date'
import { List } from '../ui/List'
import { DayHeading } from './DayHeading'
import { PerformanceRow } from './PerformanceRow'
import type { ResultListProps } from './result-list-props'

interface PerformanceListProps extends ResultListProps {
  performances: readonly Performance[]
  /** The row to scroll to when `scrollResetKey` changes. */
  targetRow: Performance | undefined
}

export function PerformanceList({
  performances,
  targetRow,
  order,
  filter,
  scrollResetKey,
  noMatchesState
}: PerformanceListProps): ReactElement {
  const today = useSessionDate()
  const sortedRows = useMemo(() => sortPerformances(performances, order), [performances, order])
  const rows = useMemo(
    () => (filter ? sortedRows.filter(filter) : sortedRows),
    [sortedRows, filter]
  )

  return (
    <List
      data={rows}
      scrollResetKey={scrollResetKey}
      scrollResetItem={targetRow}
      keyExtractor={(performance) => performance.id}
      renderItem={({ item, index }) => (
        <>
          {order === 'date' && (
            <DayHeading
              sungAt={item.sungAt}
              previousSungAt={rows[index - 1]?.sungAt}
              today={today}
            />
          )}
          <PerformanceRow performance={item} hasDayHeading={order === 'date'} />
        </>
      )}
      ListEmptyComponent={noMatchesState}
    />
  )
}
