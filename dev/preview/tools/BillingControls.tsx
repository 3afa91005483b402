import type { BrowserServices } from '../services/browser-services'

export const BillingControls: (props: { services: BrowserServices }) => null = () => null
