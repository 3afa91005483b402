import '../../mobile/src/platform/polyfills'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createElement } from 'react'
import { AppRegistry, Platform } from 'react-native'
import { name as appName } from '../../mobile/app.json'
import { App } from '../../mobile/src/app/App'
import { createPhoneServices } from '../../mobile/src/platform/phone-services'
import { createLocalBilling } from '../local-billing'

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'
const apiBaseUrl = process.env.KEYHAKO_API_URL ?? `http://${DEVELOPMENT_HOST}:3000`

const phoneServices = createPhoneServices()
const billing = createLocalBilling(createAsyncStorage('keyhako-local-billing'), {
  getNow: phoneServices.clock.getNow,
  createId: phoneServices.createId
})
const services = { ...phoneServices, apiBaseUrl, billing }

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }))
