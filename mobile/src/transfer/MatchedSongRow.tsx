import type { ResolvedSong } from '@keyhako/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../ui/Card'
import { SongTile } from '../ui/SongTile'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

export const MatchedSongRow = memo(function MatchedSongRow({
  song
}: {
  song: ResolvedSong
}): ReactElement {
  const { t } = useTranslation()
  return (
    <Card accessible style={styles.card}>
      <SongTile title={song.title} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {song.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {song.artist !== '' && `${song.artist} · `}
          <Text variant="caption" color={song.draft ? 'accent' : 'success'}>
            {t(`transfer.songs.${song.draft ? 'newCustom' : song.songRef.kind}`)}
          </Text>
        </Text>
      </View>
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, gap: 1 }
})
