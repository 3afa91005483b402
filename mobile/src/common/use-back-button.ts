import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useAppData } from '../data/hooks'

/**
 * While the focused screen is in a mode, such as selection or search, Android's back button ends
 * that mode. `endMode` should be stable between renders.
 */
export function useBackButton(isModeActive: boolean, endMode: () => void): void {
  const { overrideBackButton } = useAppData().services
  useFocusEffect(
    useCallback(
      () => (isModeActive ? overrideBackButton(endMode) : undefined),
      [overrideBackButton, isModeActive, endMode]
    )
  )
}
