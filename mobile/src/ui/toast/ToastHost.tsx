import { useEffect, useId, type ReactElement } from 'react'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { addToastHost, presentToast, useToastContent } from './toast'
import { ToastCard } from './ToastCard'
import { ToastInsets } from './ToastInsets'

const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible, hide }) => isVisible && <ToastCard content={props} onHide={hide} />
}

/** The app has a host at the bottom. A sheet covers it, so each sheet has its own at the top. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement | null {
  const hostId = useId()
  useEffect(() => addToastHost(hostId), [hostId])
  const content = useToastContent(hostId)
  useEffect(() => {
    if (content) presentToast(content)
  }, [content])

  // Toast.show targets whichever <Toast> rendered last, so only one is mounted at a time.
  if (!content) return null
  return (
    <ToastInsets position={position}>
      <Toast
        config={TOAST_CONFIG}
        type="card"
        position={position}
        topOffset={0}
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </ToastInsets>
  )
}
