import { MAX_KEY_SHIFT, type ListEntry, type Performance } from '../contract'
import { SEMITONES_PER_OCTAVE } from '../notes'

/** The machine's key setting, and the octaves that the singer moves by voice. */
export interface SongKey {
  keyShift: number
  octaveShift: number
}

export const ORIGINAL_KEY: SongKey = { keyShift: 0, octaveShift: 0 }

/** Every key that a machine offers, lowest first. */
export const KEY_SHIFTS: readonly number[] = Array.from(
  { length: 2 * MAX_KEY_SHIFT + 1 },
  (_, index) => index - MAX_KEY_SHIFT
)

export function countSemitones({ keyShift, octaveShift }: SongKey): number {
  return keyShift + octaveShift * SEMITONES_PER_OCTAVE
}

export function isSameKey(first: SongKey | null, second: SongKey | null): boolean {
  return first?.keyShift === second?.keyShift && first?.octaveShift === second?.octaveShift
}

/** Drops the extra fields of a suggested or displayed key. */
export function copyKey({ keyShift, octaveShift }: SongKey): SongKey {
  return { keyShift, octaveShift }
}

export function clampKeyShift(keyShift: number): number {
  return Math.max(-MAX_KEY_SHIFT, Math.min(MAX_KEY_SHIFT, keyShift))
}

/** Formats a key as "+2", "±0" or "−3", with a true minus sign. */
export function formatKeyShift(keyShift: number): string {
  if (keyShift === 0) return '±0'
  return keyShift > 0 ? `+${keyShift}` : `−${-keyShift}`
}

export function getPerformanceKey({ keyShift, octaveShift }: Performance): SongKey | null {
  return keyShift === null ? null : { keyShift, octaveShift }
}

type PlannedKeyFields = Pick<ListEntry, 'plannedKey' | 'plannedOctave'>

export function getPlannedKey({ plannedKey, plannedOctave }: PlannedKeyFields): SongKey | null {
  return plannedKey === null ? null : { keyShift: plannedKey, octaveShift: plannedOctave ?? 0 }
}

export function createPlannedKeyFields(key: SongKey | null): PlannedKeyFields {
  return { plannedKey: key?.keyShift ?? null, plannedOctave: key?.octaveShift ?? null }
}
