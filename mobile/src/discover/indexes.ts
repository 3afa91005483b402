import { createArtistSearch, createFitIndex } from '@keyhako/core'
import { useFocusEffect } from '@react-navigation/native'
import memoizeOne from 'memoize-one'
import { useCallback } from 'react'
import { useAppData } from '../data/hooks'

/** Long enough for the tab's first rows to render. */
const PREPARATION_DELAY_MS = 300

export const getFitIndex = memoizeOne(createFitIndex)
export const getArtistSearch = memoizeOne(createArtistSearch)

/** Builds the indexes of Fits you, one at a time, after the screen gains focus, so that no tap has to. */
export function useIndexPreparation(): void {
  const { songFinder, services } = useAppData()
  const { clock } = services
  useFocusEffect(
    useCallback(() => {
      let cancelTimer = clock.startTimer(PREPARATION_DELAY_MS, () => {
        const index = getFitIndex(songFinder.listCatalogSongs())
        cancelTimer = clock.startTimer(PREPARATION_DELAY_MS, () => getArtistSearch(index))
      })
      return () => cancelTimer()
    }, [clock, songFinder])
  )
}
