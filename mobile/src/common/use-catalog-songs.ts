import type { CatalogSong } from '@keyhako/core'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'

/** The songs still in the catalogue, best known first. The array is stable until they change. */
export function useCatalogSongs(): readonly CatalogSong[] {
  const { catalog, popular, songFinder } = useAppData()
  useStore(popular.state, songFinder.listCatalogSongs)
  return useStore(catalog.state, songFinder.listCatalogSongs)
}
