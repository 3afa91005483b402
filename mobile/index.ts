import './src/platform/polyfills'
import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { name as appName } from './app.json'
import { App } from './src/app/App'
import { NativeBilling } from './src/platform/billing/NativeBilling'
import { createStoreBilling } from './src/platform/billing/store-billing'
import { createPhoneServices } from './src/platform/phone-services'

const apiBaseUrl = process.env.KEYHAKO_API_URL
if (!apiBaseUrl) throw new Error('KEYHAKO_API_URL was not set when this bundle was built')

const phoneServices = createPhoneServices()
const billing = createStoreBilling(NativeBilling, phoneServices)
const services = { ...phoneServices, apiBaseUrl, billing }

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }))
