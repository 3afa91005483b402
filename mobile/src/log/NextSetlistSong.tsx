import { getPlannedKey, listSessionItems, type SongKey, type SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyedSongRow } from '../common/KeyedSongRow'
import { useSessionDate } from '../common/use-session-date'
import { useLibrary } from '../data/hooks'
import { Section } from '../ui/Section'

interface NextSetlistSongProps {
  onSelectSong(songRef: SongRef, key: SongKey | null): void
}

export function NextSetlistSong({ onSelectSong }: NextSetlistSongProps): ReactElement | null {
  const { t } = useTranslation()
  const sessionDate = useSessionDate()
  const nextItem = useLibrary((library) =>
    listSessionItems(library, sessionDate).find((item) => !item.sung)
  )
  if (!nextItem) return null
  return (
    <Section label={t('log.nextInSetlist')}>
      <KeyedSongRow
        songRef={nextItem.songRef}
        rowKind="own"
        plannedKey={getPlannedKey(nextItem)}
        onPress={(key) => onSelectSong(nextItem.songRef, key)}
      />
    </Section>
  )
}
