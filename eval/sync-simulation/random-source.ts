import { v4 as createUuid } from 'uuid'
import { createSeededRandom } from '../../dev/seeded-random'

export interface RandomSource {
  getNumber(): number
  /** From 0 to `limit` - 1. */
  getInteger(limit: number): number
  /** Undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item | undefined
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key
  createId(): string
}

export function createRandomSource(seed: number): RandomSource {
  const getNumber = createSeededRandom(seed)
  const getInteger = (limit: number): number => Math.floor(getNumber() * limit)
  const pickItem: RandomSource['pickItem'] = (items) => items[getInteger(items.length)]
  return {
    getNumber,
    getInteger,
    pickItem,
    pickWeighted: (weights) =>
      pickItem(Object.entries<number>(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) })
  }
}
