export * from './score'
export * from './typed-text'
