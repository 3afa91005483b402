import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useDeferredValue, useRef, useState } from 'react'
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

  useFocusEffect(
    useCallback(() => {
      const countPerformances = (): number =>
        libraryStore.state.getState().library.listPerformances().length
      if (countPerformances() > countAtBlurRef.current) {
        setQuery('')
        setFieldKey((key) => key + 1)
      }
      return () => {
        countAtBlurRef.current = countPerformances()
      }
    }, [libraryStore])
  )
  return { query: useDeferredValue(typedQuery).trim(), setQuery, fieldKey }
}
