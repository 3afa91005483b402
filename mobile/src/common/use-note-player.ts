import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import { showToast } from '../ui/toast/toast'

/** Returns a function that plays MIDI notes in sequence. */
export function useNotePlayer(): (...notes: number[]) => void {
  const { t } = useTranslation()
  const { services, diagnostics } = useAppData()
  return (...notes) => {
    services.tonePlayer.playNotes(notes).catch((error) => {
      diagnostics.logError('tones.play', error)
      showToast({ tone: 'error', message: t('common.soundFailed') })
    })
  }
}
