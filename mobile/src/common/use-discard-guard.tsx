import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { ConfirmSheet } from '../ui/ConfirmSheet'

interface DiscardGuard {
  /** Render this in the screen. */
  discardSheet: ReactElement | null
  /** Call after saving and before navigating. */
  allowLeaving(): void
}

/** Asks before any kind of back navigation drops unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLeavingAllowedRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    // A keyboard that is already open would cover the sheet.
    Keyboard.dismiss()
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
    />
  )

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true
  }
  return { discardSheet, allowLeaving }
}
