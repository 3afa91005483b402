import type { DisplayedKey, SongRef } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'

/** Returns the action of a row's key badge. Song detail opens at a planned key, or else at the suggestion. */
export function useSongOpener(songRef: SongRef, rowKey: DisplayedKey | null): () => void {
  const navigation = useNavigation()
  const key = rowKey?.source === 'planned' ? rowKey : undefined
  return () => navigation.navigate('SongDetail', { songRef, key })
}
