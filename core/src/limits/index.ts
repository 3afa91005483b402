export * from './plan-limits'
