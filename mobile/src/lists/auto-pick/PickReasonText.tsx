import { getPickReason, type SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData, useLibrary } from '../../data/hooks'
import { useDateFormatter } from '../../i18n/use-date-formatter'
import { Text } from '../../ui/Text'

export function PickReasonText({ songRef }: { songRef: SongRef }): ReactElement {
  const { t } = useTranslation()
  const { clock } = useAppData().services
  const { formatTimeSince } = useDateFormatter()
  const reason = useLibrary((library) => getPickReason(library, songRef))
  const history = useLibrary((library) => library.findSongHistory(songRef))

  const text = history
    ? t(`lists.pick.reason.${reason}`, {
        rating: history.bestPerformance.rating ?? 0,
        timeSince: formatTimeSince(history.latestPerformance.sungAt, clock.getNow())
      })
    : t(`lists.pick.reason.${reason === 'practice' ? 'practiceUnsung' : 'listedUnsung'}`)
  return <Text color="textSecondary">{text}</Text>
}
