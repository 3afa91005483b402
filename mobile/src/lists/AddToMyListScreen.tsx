export function AddToMyListScreen(): null {
  return null
}
