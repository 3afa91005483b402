export type { ListenerFailure } from './failure-timer'
export * from './note-listener'
export type { ListenerPhase, OutOfRangeNote } from './note-tracker'
