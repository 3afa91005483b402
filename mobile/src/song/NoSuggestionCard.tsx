import { getSongRange, isCatalogSong, type Song, type SongKey } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RangeSetupSheet } from '../common/RangeSetupSheet'
import { RangeStrip } from '../common/RangeStrip'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { useSheet } from '../ui/use-sheet'
import { KeyHeadline } from './KeyHeadline'

/** Shown when the song's range or the singer's is unknown. */
export function NoSuggestionCard({
  song,
  lastKey
}: {
  song: Song
  lastKey: SongKey | null
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const setupSheet = useSheet()
  const songRange = getSongRange(song)

  return (
    <Card>
      {lastKey && <KeyHeadline songKey={lastKey} headline={t('song.lastKey')} />}
      <Text color="textSecondary">{t(songRange ? 'song.noVocalRange' : 'song.noSongRange')}</Text>
      {songRange && (
        <>
          <RangeStrip
            highlightedRange={null}
            bands={[{ label: t('strip.original'), range: songRange, color: 'neutral' }]}
          />
          <Button
            variant="secondary"
            label={t('range.setup.title')}
            onPress={setupSheet.openSheet}
          />
        </>
      )}
      {!songRange && !isCatalogSong(song) && (
        <Button
          variant="secondary"
          label={t('song.addSongRange')}
          onPress={() => navigation.navigate('EditCustomSong', { songId: song.id })}
        />
      )}
      {setupSheet.isOpen && <RangeSetupSheet onClose={setupSheet.closeSheet} />}
    </Card>
  )
}
