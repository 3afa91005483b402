export * from './table/header'
export * from './table/read-table'
export * from './table/table'
