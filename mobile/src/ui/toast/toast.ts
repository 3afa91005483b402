import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { create } from 'zustand'

export interface ToastContent {
  message: string
  tone?: 'success' | 'info' | 'error'
  action?: { label: string; onPress(): void }
}

interface ToastState {
  /** The app's host, then one for each open sheet. */
  hostIds: string[]
  visibleToast: { content: ToastContent; hostId: string | undefined } | null
}

const DURATION_MS = 3500
const ACTION_DURATION_MS = 7000

const useToastState = create<ToastState>(() => ({ hostIds: [], visibleToast: null }))

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message)
  useToastState.setState(({ hostIds }) => ({ visibleToast: { content, hostId: hostIds.at(-1) } }))
}

/** Returns the function that removes the host. */
export function addToastHost(hostId: string): () => void {
  useToastState.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }))
  return () =>
    useToastState.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }))
}

/** A toast appears in the topmost host, and moves to the app's host if its sheet closes. */
export function useToastContent(hostId: string): ToastContent | null {
  return useToastState(({ hostIds, visibleToast }) => {
    const ownerId = hostIds.find((id) => id === visibleToast?.hostId) ?? hostIds[0]
    return visibleToast && ownerId === hostId ? visibleToast.content : null
  })
}

export function presentToast(content: ToastContent): void {
  Toast.show({
    props: content,
    visibilityTime: content.action || content.tone === 'error' ? ACTION_DURATION_MS : DURATION_MS,
    onHide() {
      if (useToastState.getState().visibleToast?.content !== content) return
      useToastState.setState({ visibleToast: null })
    }
  })
}

/** The heights, on the focused screen, that a toast must stay above. */
interface ToastOffsets {
  /** The tab bar or the home indicator, both of which the keyboard covers. */
  barHeight: number
  footerHeight: number
}

export const useToastOffsets = create<ToastOffsets>(() => ({ barHeight: 0, footerHeight: 0 }))

export function setToastOffsets(offsets: ToastOffsets): void {
  useToastOffsets.setState(offsets)
}
