import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useDeferredValue, useRef, useState } from 'react'
import { useBackButton } from '../common/use-back-button'
import { useAppData } from '../data/hooks'

interface LogQuery {
  query: string
  setQuery(query: string): void
  /** The search field's React key, which changes to clear it. */
  fieldKey: number
}

/** The Log tab's query. It survives a look at a song, and is cleared once a song has been logged. */
export function useLogQuery(): LogQuery {
  const { libraryStore } = useAppData()
  const [typedQuery, setQuery] = useState('')
  const [fieldKey, setFieldKey] = useState(0)
  const countAtBlurRef = useRef(Infinity)

  const clearQuery = useCallback(() => {
    setQuery('')
    setFieldKey((key) => key + 1)
  }, [])
  useBackButton(typedQuery !== '', clearQuery)

  useFocusEffect(
    useCallback(() => {
      const countPerformances = (): number =>
        libraryStore.state.getState().library.listPerformances().length
      if (countPerformances() > countAtBlurRef.current) clearQuery()
      return () => {
        countAtBlurRef.current = countPerformances()
      }
    }, [libraryStore, clearQuery])
  )
  return { query: useDeferredValue(typedQuery).trim(), setQuery, fieldKey }
}
