export * from './list-writes'
export * from './positions'
export * from './setlist-writes'
