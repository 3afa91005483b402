import type { SongRef } from '@keyhako/core'
import { useTranslation } from 'react-i18next'
import { useSong } from '../data/hooks'

export function useSongName(songRef: SongRef): { title: string; artist: string } {
  const { t } = useTranslation()
  return (
    useSong(songRef) ?? {
      title: t(songRef.kind === 'catalog' ? 'common.missingSong' : 'common.unnamedSong'),
      artist: ''
    }
  )
}
