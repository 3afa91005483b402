import { chooseDisplayedKey, type RowKind, type SongKey, type SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { KeyButton } from '../ui/KeyButton'
import { SongRow, type SongRowProps } from '../ui/SongRow'
import { useSongKeys } from './use-song-keys'
import { useSongName } from './use-song-name'
import { useSongOpener } from './use-song-opener'

interface KeyedSongRowProps extends Omit<SongRowProps, 'title' | 'subtitle' | 'onPress'> {
  songRef: SongRef
  rowKind: RowKind
  /** A setlist row's own key, which comes before the key planned in My List. */
  plannedKey?: SongKey | null
  /** Receives the key that the row shows. */
  onPress(key: SongKey | null): void
}

/** A song's row with the key that its kind of list shows. The badge opens the song's details. */
export function KeyedSongRow({
  songRef,
  rowKind,
  plannedKey,
  onPress,
  trailing,
  ...rowProps
}: KeyedSongRowProps): ReactElement {
  const { title, artist } = useSongName(songRef)
  const keys = useSongKeys(songRef)
  const key = chooseDisplayedKey(rowKind, { ...keys, planned: plannedKey ?? keys.planned })
  const openSong = useSongOpener(songRef, key)
  return (
    <SongRow
      {...rowProps}
      title={title}
      subtitle={artist}
      onPress={() => onPress(key)}
      trailing={
        <>
          <KeyButton songKey={key} songTitle={title} onPress={openSong} />
          {trailing}
        </>
      }
    />
  )
}
