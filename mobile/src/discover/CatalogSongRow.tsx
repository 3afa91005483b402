import { ORIGINAL_KEY, chooseDisplayedKey, type SongRef } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListCheck from 'lucide-react-native/icons/list-check'
import ListPlus from 'lucide-react-native/icons/list-plus'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useListActions } from '../common/use-list-actions'
import { useSongKeys } from '../common/use-song-keys'
import { useSongName } from '../common/use-song-name'
import { useLibrary, useSong } from '../data/hooks'
import { IconButton } from '../ui/IconButton'
import { KeyButton } from '../ui/KeyButton'
import { SongRow } from '../ui/SongRow'
import { spacing } from '../ui/tokens'
import { FitLabel } from './FitLabel'
import { RankNumber } from './RankNumber'

interface CatalogSongRowProps {
  songId: string
  /** Shown in place of the song's tile. */
  rank?: number
  /** Shows the original key instead of the suggested one. */
  isInOriginalKey?: boolean
}

/** A row of Popular 30 or Fits you: the song, its key, how it fits, and a button to list it. */
export const CatalogSongRow = memo(function CatalogSongRow({
  songId,
  rank,
  isInOriginalKey
}: CatalogSongRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { addToMyList } = useListActions()
  const songRef: SongRef = { kind: 'catalog', id: songId }
  const song = useSong(songRef)
  const { title, artist } = useSongName(songRef)
  const keys = useSongKeys(songRef)
  const isListed = useLibrary((library) => library.findListEntry(songRef) !== undefined)
  const songKey = isInOriginalKey ? ORIGINAL_KEY : chooseDisplayedKey('browse', keys)
  const openSong = (): void =>
    navigation.navigate('SongDetail', { songRef, key: isInOriginalKey ? ORIGINAL_KEY : undefined })

  return (
    <SongRow
      title={title}
      subtitle={artist}
      artwork={rank === undefined ? undefined : <RankNumber rank={rank} />}
      details={<FitLabel song={song} songKey={songKey} />}
      onPress={openSong}
      trailing={
        <>
          <KeyButton songKey={songKey} songTitle={title} onPress={openSong} />
          <IconButton
            icon={isListed ? ListCheck : ListPlus}
            color={isListed ? 'success' : 'textSecondary'}
            label={t(isListed ? 'discover.inMyListLabel' : 'discover.addToMyListLabel', { title })}
            onPress={() => void addToMyList(songRef, songKey)}
            style={styles.listButton}
          />
        </>
      }
    />
  )
})

const styles = StyleSheet.create({
  listButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm }
})
