export * from './explain-key'
export * from './key-fit'
export * from './song-key'
export * from './suggest-key'
