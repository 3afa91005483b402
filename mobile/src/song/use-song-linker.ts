import { getSongRef, planMergeCustomSong, type CatalogSong } from '@keyhako/core'
import { useTranslation } from 'react-i18next'
import { useSave } from '../common/use-save'

/** Returns the action that links a custom song to a catalogue song. It resolves to false if the write failed. */
export function useSongLinker(): (
  customSongId: string,
  catalogSong: CatalogSong
) => Promise<boolean> {
  const { t } = useTranslation()
  const { saveRows } = useSave()
  return async (customSongId, catalogSong) => {
    const message = t('song.link.linked', { title: catalogSong.title })
    return (
      (await saveRows(
        (context) => planMergeCustomSong(context, customSongId, getSongRef(catalogSong)),
        message
      )) !== null
    )
  }
}
