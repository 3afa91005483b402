import type { HistoryOrder } from '@keyhako/core'
import { useCallback, useState } from 'react'
import { useBackButton } from '../common/use-back-button'

export interface HistoryView {
  segment: 'all' | 'signature'
  order: HistoryOrder
  tagId: string | null
  /** Null while the search field is closed. */
  query: string | null
  /** The performance to scroll to. Any change of the view clears it. */
  targetId?: string
}

export type ChangeView = (change: Partial<HistoryView>) => void

const DEFAULT_VIEW: HistoryView = { segment: 'all', order: 'date', tagId: null, query: null }

/** A new `savedPerformanceId` restores the default view, in which no filter can hide that row. */
export function useHistoryView(savedPerformanceId: string | undefined): [HistoryView, ChangeView] {
  const [view, setView] = useState(DEFAULT_VIEW)
  const [shownPerformanceId, setShownPerformanceId] = useState(savedPerformanceId)
  if (savedPerformanceId !== undefined && savedPerformanceId !== shownPerformanceId) {
    setShownPerformanceId(savedPerformanceId)
    setView({ ...DEFAULT_VIEW, targetId: savedPerformanceId })
  }
  const changeView = useCallback<ChangeView>(
    (change) => setView((current) => ({ ...current, ...change, targetId: undefined })),
    []
  )
  const closeSearch = useCallback(() => changeView({ query: null }), [changeView])
  useBackButton(view.query !== null, closeSearch)
  return [view, changeView]
}
