import { BackHandler } from 'react-native'
import type { Unsubscribe } from '../app/services'

export function overrideBackButton(handler: () => void): Unsubscribe {
  // The newest listener runs first, and its `true` keeps the press from React Navigation.
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler()
    return true
  })
  return () => subscription.remove()
}
