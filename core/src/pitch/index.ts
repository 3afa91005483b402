export * from './note-listener'
