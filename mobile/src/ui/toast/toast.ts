import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { create } from 'zustand'

export interface ToastContent {
  message: string
  tone?: 'success' | 'info' | 'error'
  action?: { label: string; onPress(): void }
}

const DURATION_MS = 3500
const ACTION_DURATION_MS = 7000

let visibleContent: ToastContent | null = null

export function showToast(content: ToastContent): void {
  visibleContent = content
  AccessibilityInfo.announceForAccessibility(content.message)
  presentToast()
}

/** Shows the current toast, if any, in the topmost host. */
export function presentToast(): void {
  const content = visibleContent
  if (!content) return
  Toast.show({
    props: content,
    visibilityTime: content.action || content.tone === 'error' ? ACTION_DURATION_MS : DURATION_MS,
    onHide: () => {
      if (visibleContent === content) visibleContent = null
    }
  })
}

/** The height of the focused screen's footer and tab bar, which a toast must not cover. */
export const useToastOffset = create<number>(() => 0)

export function setToastOffset(offset: number): void {
  useToastOffset.setState(offset)
}
