import type { SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SongTile } from '../ui/SongTile'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { useSongName } from './use-song-name'

/** A song's tile, full title and artist, at the top of a screen or sheet. */
export function SongHeading({
  songRef,
  isLarge = false
}: {
  songRef: SongRef
  isLarge?: boolean
}): ReactElement {
  const { title, artist } = useSongName(songRef)
  return (
    <View style={styles.row}>
      <SongTile title={title} size={isLarge ? 64 : 52} />
      <View style={styles.text}>
        <Text variant={isLarge && title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading'}>
          {title}
        </Text>
        {artist !== '' && <Text color="textSecondary">{artist}</Text>}
      </View>
    </View>
  )
}

const MAX_LARGE_TITLE_LENGTH = 16

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
})
