export interface ChartPoint {
  x: number
  y: number
}

/** Each divides 100, so the axis of a score ends at 100 at the most. */
const TICK_STEPS = [1, 2, 5, 10, 20, 25]
const MAX_INTERVAL_COUNT = 4

/** Two to five evenly spaced whole numbers that enclose `scores`, the highest first. */
export function chooseScoreTicks(scores: readonly number[]): number[] {
  const minScore = Math.min(...scores)
  const maxScore = Math.max(...scores)
  const axes = TICK_STEPS.map((step) => {
    const topIndex = Math.max(1, Math.ceil(maxScore / step))
    const intervalCount = Math.max(1, topIndex - Math.floor(minScore / step))
    return { step, topIndex, intervalCount }
  })
  const { step, topIndex, intervalCount } = axes.find(
    (axis) => axis.intervalCount <= MAX_INTERVAL_COUNT
  )!
  return Array.from({ length: intervalCount + 1 }, (_, index) => (topIndex - index) * step)
}

interface PlotArea {
  width: number
  height: number
  /** The margin that keeps a dot at the border whole. */
  inset: number
}

/** Converts data to positions in the area. `points` has two or more, in rising order of `x`. */
export function plotPoints(
  points: readonly ChartPoint[],
  ticks: readonly number[],
  { width, height, inset }: PlotArea
): ChartPoint[] {
  const scaleValue = (value: number, start: number, end: number, length: number): number =>
    inset + ((value - start) / (end - start)) * (length - 2 * inset)
  return points.map(({ x, y }) => ({
    x: scaleValue(x, points[0]!.x, points.at(-1)!.x, width),
    y: scaleValue(y, ticks[0]!, ticks.at(-1)!, height)
  }))
}
