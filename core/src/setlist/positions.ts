/** The distance between neighbours, which leaves room to move a row between them. */
export const POSITION_GAP = 2 ** 20

/** `rows` is in order of position. */
export function getNextPosition(rows: readonly { position: number }[]): number {
  return (rows.at(-1)?.position ?? 0) + POSITION_GAP
}
