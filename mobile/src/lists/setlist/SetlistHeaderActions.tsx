import type { SetlistItem } from '@keyhako/core'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSave } from '../../common/use-save'
import { useAppData } from '../../data/hooks'
import { useDateFormatter } from '../../i18n/use-date-formatter'
import { Button } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import { showToast } from '../../ui/toast/toast'
import { usePickCount } from '../auto-pick/use-pick-count'
import { formatSetlistLines } from './setlist-text'

interface SetlistHeaderActionsProps {
  items: readonly SetlistItem[]
  sessionDate: string
}

export function SetlistHeaderActions({
  items,
  sessionDate
}: SetlistHeaderActionsProps): ReactElement {
  const { t } = useTranslation()
  const { autoPick, catalog, libraryStore, services } = useAppData()
  const { runWrite, showUndoToast } = useSave()
  const { formatDate } = useDateFormatter()
  const pickCount = usePickCount(sessionDate)

  async function shareSetlist(): Promise<void> {
    const { library } = libraryStore.state.getState()
    const lines = [
      t('lists.share.heading', { date: formatDate(sessionDate, 'weekdayDate') }),
      ...formatSetlistLines(t, library, catalog.state.getState().songsById, items)
    ]
    await services.files
      .shareText(lines.join('\n'))
      .catch(() => showToast({ tone: 'error', message: t('lists.share.failed') }))
  }

  async function clearSession(): Promise<void> {
    const clearedSession = await runWrite(autoPick.clearSession)
    if (!clearedSession) return
    showUndoToast(t('lists.setlist.cleared'), () => autoPick.restoreSession(clearedSession))
  }

  return (
    <>
      {(items.length > 0 || pickCount > 0) && (
        <Button variant="link" label={t('lists.setlist.clear')} onPress={clearSession} />
      )}
      {items.length > 0 && (
        <IconButton icon={Share} label={t('lists.share.action')} onPress={shareSetlist} />
      )}
    </>
  )
}
