import type { Device, Unsubscribe } from '../../../mobile/src/app/services'

function addListener(target: EventTarget, eventName: string, listener: () => void): Unsubscribe {
  target.addEventListener(eventName, listener)
  return () => target.removeEventListener(eventName, listener)
}

export const browserDevice: Device = {
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  addForegroundListener: (listener) =>
    addListener(document, 'visibilitychange', () =>
      listener(document.visibilityState === 'visible')
    ),
  addReconnectListener: (listener) => addListener(window, 'online', () => listener())
}
