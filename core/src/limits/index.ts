export * from './ai-quota'
export * from './plan-limits'
export * from './premium-status'
export * from './store-purchase'
