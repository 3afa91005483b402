export function MyListScreen(): null {
  return null
}
