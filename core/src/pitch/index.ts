export type { ListenerFailure } from './failure-detector'
export * from './note-listener'
