export function MoodListsScreen(): null {
  return null
}
