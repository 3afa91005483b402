import '@shopify/react-native-skia/jestSetup'
import 'react-native-gesture-handler/jestSetup'
import { render } from '@testing-library/react-native'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import './emulate-hermes'

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

/** The name that MainActivity.kt and SceneDelegate.swift start. */
const MODULE_NAME = 'Keyhako'

export const requestedUrls: string[] = []

/** Fails every request, as a phone with no signal does. */
class OfflineXmlHttpRequest {
  onerror?: (event: object) => void
  open = (_method: string, url: string) => requestedUrls.push(url)
  send = () => setImmediate(() => this.onerror?.({}))
  setRequestHeader() {}
  abort() {}
}

Object.assign(globalThis, { XMLHttpRequest: OfflineXmlHttpRequest })

const componentProviders = new Map()
jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provider) => {
  componentProviders.set(name, provider)
  return name
})

/** Renders the component that the most recently loaded entry point registered. */
export function renderRegisteredApp() {
  requestedUrls.length = 0
  render(createElement(componentProviders.get(MODULE_NAME)()))
}
