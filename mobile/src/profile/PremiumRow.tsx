export function PremiumRow(): null {
  return null
}
