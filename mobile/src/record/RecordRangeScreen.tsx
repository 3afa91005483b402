export function RecordRangeScreen(): null {
  return null
}
