export * from './probe-songs'
export * from './range-from-songs'
export * from './validate-range'
