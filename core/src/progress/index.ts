export type { MachineScores } from './monthly-scores'
export * from './progress-summary'
export * from './range-offer'
export * from './song-progress'
