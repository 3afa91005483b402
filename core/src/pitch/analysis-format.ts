/** Every input rate is converted to this one, so that all later stages have fixed sizes. */
export const ANALYSIS_RATE_HZ = 8000
const FRAMES_PER_SECOND = 50
export const FRAME_SAMPLE_COUNT = ANALYSIS_RATE_HZ / FRAMES_PER_SECOND

export function convertSecondsToFrames(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SECOND)
}

/** Returns a power ratio. For dBFS, that is the mean square of samples in [-1, 1]. */
export function convertDecibelsToPower(decibels: number): number {
  return 10 ** (decibels / 10)
}
