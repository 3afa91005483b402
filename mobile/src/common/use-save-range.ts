import { planSaveRange, type RangeSource, type VocalRange } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAppData, useVocalRange } from '../data/hooks'
import { showToast } from '../ui/toast/toast'
import { useSave } from './use-save'

/** Returns the action that ends a range setup screen: it saves the range and leaves the screen. */
export function useSaveRange(
  allowLeaving?: () => void
): (range: VocalRange, source: RangeSource) => Promise<void> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { preferences } = useAppData()
  const { saveRows, runWrite } = useSave()
  const canUndo = useVocalRange() !== null

  return async (range, source) => {
    const message = t('range.saved')
    if (!(await saveRows(() => planSaveRange(range, source), canUndo ? message : undefined))) return
    if (!canUndo) showToast({ message })

    allowLeaving?.()
    // Completing the onboarding replaces the whole stack with the tabs.
    if (!preferences.state.getState().hasCompletedOnboarding) {
      await runWrite(() => preferences.updateValue({ hasCompletedOnboarding: true }))
    } else if (navigation.isFocused()) {
      navigation.goBack()
    }
  }
}
