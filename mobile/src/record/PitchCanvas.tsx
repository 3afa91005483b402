import { Path, Points, RoundedRect, type SkPoint } from '@shopify/react-native-skia'
import { memo, type ReactElement } from 'react'
import type { LayoutRectangle } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { OptionalCanvas } from '../ui/OptionalCanvas'
import { addOpacity, colors } from '../ui/tokens'
import { TRAIL_POINT_COUNT, type LiveValues } from './use-note-recording'

export const RING_SIZE = 212

const RING_STROKE = { style: 'stroke', strokeWidth: 12, strokeCap: 'round' } as const
const TRAIL_INSET = 14
const VISIBLE_SEMITONES = 5
/** The trail is centred on the mean of its newest points: half a second of them. */
const CENTRE_POINT_COUNT = 25

/** Returns the two ends of each line segment, leaving gaps where the voice was silent. */
function layOutTrail(trail: (number | null)[], { y, width, height }: LayoutRectangle): SkPoint[] {
  'worklet'
  const recentNotes = trail.filter((note) => note !== null).slice(-CENTRE_POINT_COUNT)
  const centreNote = recentNotes.reduce((sum, note) => sum + note, 0) / recentNotes.length
  const pointSpacing = (width - 2 * TRAIL_INSET) / (TRAIL_POINT_COUNT - 1)

  const segmentEnds: SkPoint[] = []
  let previousPoint: SkPoint | null = null
  trail.forEach((note, index) => {
    const isVisible = note !== null && Math.abs(note - centreNote) < VISIBLE_SEMITONES / 2
    const point = isVisible
      ? {
          x: TRAIL_INSET + index * pointSpacing,
          y: y + height * (0.5 - (note - centreNote) / VISIBLE_SEMITONES)
        }
      : null
    if (previousPoint && point) segmentEnds.push(previousPoint, point)
    previousPoint = point
  })
  return segmentEnds
}

export const PitchCanvas = memo(function PitchCanvas({
  holdProgress,
  trail,
  trailBounds
}: LiveValues & { trailBounds: LayoutRectangle }): ReactElement {
  const { y, width, height } = trailBounds
  const segmentEnds = useDerivedValue(() => layOutTrail(trail.get(), { x: 0, y, width, height }))

  // Two half circles, clockwise from the top.
  const radius = (RING_SIZE - RING_STROKE.strokeWidth) / 2
  const halfCircle = `a ${radius} ${radius} 0 0 1 0`
  const ringPath = `M ${width / 2} ${RING_SIZE / 2 - radius} ${halfCircle} ${2 * radius} ${halfCircle} ${-2 * radius}`
  // One semitone: the ±50 cents within which a note counts as steady.
  const bandHeight = height / VISIBLE_SEMITONES

  return (
    <OptionalCanvas>
      <Path {...RING_STROKE} path={ringPath} color={colors.control} />
      <Path {...RING_STROKE} path={ringPath} color={colors.accent} end={holdProgress} />
      <RoundedRect
        x={TRAIL_INSET}
        y={y + (height - bandHeight) / 2}
        width={width - 2 * TRAIL_INSET}
        height={bandHeight}
        r={7}
        color={addOpacity(colors.voice, 0.12)}
      />
      <Points
        mode="lines"
        points={segmentEnds}
        style="stroke"
        strokeWidth={2.5}
        strokeCap="round"
        color={colors.voice}
      />
    </OptionalCanvas>
  )
})
