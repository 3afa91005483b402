export function OutboxNotice(): null {
  return null
}
