import type { SongHistory } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyedSongRow } from '../common/KeyedSongRow'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Section } from '../ui/Section'

export function StaleSignatureSongs({ songs }: { songs: readonly SongHistory[] }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { clock } = useAppData().services
  const { formatTimeSince } = useDateFormatter()
  return (
    <Section label={t('progress.staleSongs')}>
      {songs.map(({ songRef, latestPerformance }) => (
        <KeyedSongRow
          key={songRef.id}
          songRef={songRef}
          rowKind="own"
          annotation={formatTimeSince(latestPerformance.sungAt, clock.getNow())}
          onPress={(key) => navigation.navigate('LogForm', { songRef, key })}
        />
      ))}
    </Section>
  )
}
