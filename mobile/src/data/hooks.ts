import {
  findSong,
  getPlanLimits,
  type Library,
  type PlanLimits,
  type Song,
  type SongRef,
  type VocalRange
} from '@keyhako/core'
import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { Services } from '../app/services'
import type { AppData } from './app-data'

export type AppContextValue = AppData & { services: Services }

export const AppContext = createContext<AppContextValue | null>(null)

/** The stores and the services. It never causes a render: subscribe with `useStore(store.state)`. */
export function useAppData(): AppContextValue {
  const value = useContext(AppContext)
  if (value === null) throw new Error('useAppData was called outside AppContext')
  return value
}

/**
 * Subscribes to part of the singer's rows. `selectValue` must return a primitive or the result of a
 * Library getter, never a new object; derive other values from it with `useMemo`.
 */
export function useLibrary<Value>(selectValue: (library: Library) => Value): Value {
  return useStore(useAppData().libraryStore.state, (state) => selectValue(state.library))
}

export function useVocalRange(): VocalRange | null {
  return useLibrary((library) => library.getVocalRange())
}

/** Undefined while the song has not reached this phone. */
export function useSong(songRef: SongRef): Song | undefined {
  const songsById = useStore(useAppData().catalog.state, (state) => state.songsById)
  return useLibrary((library) => findSong(library, songsById, songRef))
}

export function usePlanLimits(): PlanLimits {
  return useStore(useAppData().premium.state, (state) => getPlanLimits(state.isPremium))
}
