import { getSongRange, type CustomSong } from '@keyhako/core'
import Link from 'lucide-react-native/icons/link'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../ui/Banner'
import { useCatalogMatch } from './use-catalog-match'
import { useSongLinker } from './use-song-linker'

/** Offers to link a custom song once the catalogue has it, unless that would lose its range. */
export function LinkOffer({ customSong }: { customSong: CustomSong }): ReactElement | null {
  const { t } = useTranslation()
  const linkSong = useSongLinker()
  const catalogSong = useCatalogMatch(customSong)
  if (!catalogSong || (getSongRange(customSong) && !getSongRange(catalogSong))) return null
  return (
    <Banner
      icon={Link}
      message={t('song.custom.inCatalog', { title: catalogSong.title, artist: catalogSong.artist })}
      action={{ label: t('song.link.action'), onPress: () => linkSong(customSong.id, catalogSong) }}
    />
  )
}
