import type { RangeOffer } from '@keyhako/core'
import { useSyncExternalStore } from 'react'
import { useAppData } from '../data/hooks'

/** The change of range that waits for the singer's answer, or null. */
export function useRangeOffer(): RangeOffer | null {
  const { rangeOffers } = useAppData()
  return useSyncExternalStore(rangeOffers.addListener, rangeOffers.getOffer)
}
