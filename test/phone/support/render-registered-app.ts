import '@shopify/flash-list/jestSetup'
import '@shopify/react-native-skia/jestSetup'
import 'react-native-gesture-handler/jestSetup'
import { render } from '@testing-library/react-native'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import './emulate-hermes'
import './fake-api'

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// React records a stack for each element in development, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10

/** The name that MainActivity.kt and SceneDelegate.swift start. */
const MODULE_NAME = 'Keyhako'

const providersByEntryPath = new Map()

/** `entryPath` is relative to the repository. */
export function loadEntryPoint(entryPath: string) {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provider) => {
    if (name === MODULE_NAME) providersByEntryPath.set(entryPath, provider)
    return name
  })
  require(`../../../${entryPath}`)
}

export function renderRegisteredApp(entryPath = 'mobile/index.ts') {
  loadEntryPoint(entryPath)
  // The app's timers and stores also render between a test's steps, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  render(createElement(providersByEntryPath.get(entryPath)()))
}
