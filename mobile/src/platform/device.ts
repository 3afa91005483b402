import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { getLocales } from 'react-native-localize'
import type { Device, Unsubscribe } from '../app/services'

export function createDevice(): Device {
  // By default NetInfo polls a Google host. The app contacts no host but its own API.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // Hermes on iOS rejects some zone names, such as Asia/Kolkata, unless it resolved them itself.
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    addForegroundListener,
    addReconnectListener
  }
}

function addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background'
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports 'inactive' under a permission prompt or a purchase sheet, with the app visible.
    const isForeground = state !== 'background'
    if (isForeground === wasForeground) return
    wasForeground = isForeground
    listener(isForeground)
  })
  return () => subscription.remove()
}

function addReconnectListener(listener: () => void): Unsubscribe {
  let wasOffline = false
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return
    const hasReconnected = wasOffline && isConnected
    wasOffline = !isConnected
    if (hasReconnected) listener()
  })
}
