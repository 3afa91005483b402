export * from './frequency'
export * from './note-names'
export * from './note-range'
