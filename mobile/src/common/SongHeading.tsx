import type { SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SongTile } from '../ui/SongTile'
import { Text } from '../ui/Text'
import { spacing, type TextVariant } from '../ui/tokens'
import { useIsStacked } from '../ui/use-window-fit'
import { useSongName } from './use-song-name'

const MAX_LARGE_TITLE_LENGTH = 12
const MAX_HEADING_LENGTH = 24

/** A song's tile, title and artist, at the top of a screen or sheet. A large one is never cut. */
export function SongHeading({
  songRef,
  isLarge = false
}: {
  songRef: SongRef
  isLarge?: boolean
}): ReactElement {
  const { title, artist } = useSongName(songRef)
  const titleVariant = chooseTitleVariant(title, isLarge)
  const hasTile = !useIsStacked()
  return (
    <View style={styles.row}>
      {hasTile && <SongTile title={title} size={isLarge ? 64 : 52} />}
      <View style={styles.text}>
        <Text variant={titleVariant} numberOfLines={isLarge ? undefined : 3}>
          {title}
        </Text>
        {artist !== '' && (
          <Text
            variant={titleVariant === 'strong' ? 'caption' : 'body'}
            color="textSecondary"
            numberOfLines={isLarge ? undefined : 1}
          >
            {artist}
          </Text>
        )}
      </View>
    </View>
  )
}

function chooseTitleVariant({ length }: string, isLarge: boolean): TextVariant {
  if (length > MAX_HEADING_LENGTH) return 'strong'
  return isLarge && length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading'
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
})
