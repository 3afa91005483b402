import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'

export interface SheetState {
  isOpen: boolean
  openSheet(): void
  closeSheet(): void
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false)
  const openSheet = useCallback(() => {
    Keyboard.dismiss()
    setIsOpen(true)
  }, [])
  const closeSheet = useCallback(() => setIsOpen(false), [])
  return { isOpen, openSheet, closeSheet }
}
