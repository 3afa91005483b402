import { declineRangeOffer, findRangeOffer, type RangeOffer } from '@keyhako/core'
import memoizeOne from 'memoize-one'
import { z } from 'zod'
import type { Unsubscribe } from '../../app/services'
import type { BaseStores } from '../base-stores'

/** The change of range that the singer's ratings call for. Nothing here changes the range. */
export interface RangeOfferStore {
  /** Returns the same object until its inputs change. */
  getOffer(): RangeOffer | null
  addListener(listener: () => void): Unsubscribe
  /** Holds the offer back, after a restart too, until another song supports it. */
  declineOffer(offer: RangeOffer): Promise<void>
}

export async function openRangeOfferStore({
  personalValues,
  libraryStore,
  catalog
}: BaseStores): Promise<RangeOfferStore> {
  const declined = await personalValues.openValue(
    'declined-range-offers',
    z.object({ keys: z.array(z.string()) }),
    { keys: [] }
  )

  // The library is mutated in place, so the extra arguments tell the cache when it has changed.
  const findCachedOffer =
    memoizeOne<
      (...inputs: [...Parameters<typeof findRangeOffer>, ...unknown[]]) => RangeOffer | null
    >(findRangeOffer)

  return {
    getOffer() {
      const { library } = libraryStore.state.getState()
      return findCachedOffer(
        library,
        catalog.state.getState().songsById,
        declined.state.getState().keys,
        library.getVocalRange(),
        library.listPerformances(),
        library.listCustomSongs()
      )
    },
    addListener(listener) {
      const removeFunctions = [libraryStore, catalog, declined].map(({ state }) =>
        state.subscribe(listener)
      )
      return () => removeFunctions.forEach((removeListener) => removeListener())
    },
    declineOffer: (offer) =>
      declined.updateValue(({ keys }) => ({ keys: declineRangeOffer(keys, offer) }))
  }
}
