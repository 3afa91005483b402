import {
  convertHzToNote,
  createNoteListener,
  type ListenerReading,
  type NoteListener
} from '@keyhako/core'
import { useLayoutEffect, useRef, useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { shallow } from 'zustand/shallow'
import type { MicrophoneHandlers } from '../app/services'
import type { RecordStep } from './record-steps'
import { useMicrophone, type MicrophoneControl } from './use-microphone'

export const TRAIL_POINT_COUNT = 120

/** A frame further than this from the smoothed note is a stray, and is not drawn. */
const MAX_TRAIL_DEVIATION_SEMITONES = 3

/** The part of a reading that is shown as text. It changes far less often than audio arrives. */
export interface LiveStatus {
  phase: ListenerReading['phase']
  note: number | null
  failure: ListenerReading['failure']
  outOfRangeSide: 'below' | 'above' | null
}

/** Updated for every audio frame, without a React render. */
export interface LiveValues {
  holdProgress: SharedValue<number>
  /** Recent fractional MIDI notes, oldest first. Null is silence. */
  trail: SharedValue<(number | null)[]>
}

interface NoteRecording {
  status: LiveStatus
  values: LiveValues
  microphone: MicrophoneControl
}

const INITIAL_STATUS: LiveStatus = {
  phase: 'calibrating',
  note: null,
  failure: null,
  outOfRangeSide: null
}

/** Listens for one steady note in each step. While `step` is null the microphone is off. */
export function useNoteRecording(
  step: RecordStep | null,
  onAccept: (step: RecordStep, note: number) => void
): NoteRecording {
  const [status, setStatus] = useState(INITIAL_STATUS)
  const holdProgress = useSharedValue(0)
  const trail = useSharedValue<(number | null)[]>([])

  // One capture spans consecutive steps, so its handler reads the latest arguments.
  const argumentsRef = useRef({ step, onAccept })
  useLayoutEffect(() => {
    argumentsRef.current = { step, onAccept }
  })

  function createSampleHandler(): MicrophoneHandlers['onSamples'] {
    let attempt: { step: RecordStep; sampleRate: number; listener: NoteListener } | undefined
    let previousReading: ListenerReading | undefined
    let trailPoints: (number | null)[] = []

    return (samples, sampleRate) => {
      const { step: currentStep, onAccept: acceptNote } = argumentsRef.current
      if (currentStep === null) return
      if (attempt?.step !== currentStep || attempt.sampleRate !== sampleRate) {
        attempt = { step: currentStep, sampleRate, listener: createNoteListener(sampleRate) }
      }

      const reading = attempt.listener.push(samples)
      if (reading === previousReading) return
      const { accepted } = reading
      trailPoints =
        accepted === null
          ? [...trailPoints.slice(1 - TRAIL_POINT_COUNT), getTrailPoint(reading)]
          : []
      trail.set(trailPoints)
      holdProgress.set(accepted === null ? reading.holdProgress : 0)
      if (!previousReading || !shallow(getStatus(previousReading), getStatus(reading)))
        setStatus(getStatus(reading))
      if (accepted !== null && previousReading?.accepted == null) acceptNote(currentStep, accepted)
      previousReading = reading
    }
  }

  const microphone = useMicrophone(step !== null, createSampleHandler)
  return { status, values: { holdProgress, trail }, microphone }
}

function getStatus({
  phase,
  smoothedNote,
  failure,
  outOfRange,
  accepted
}: ListenerReading): LiveStatus {
  if (accepted !== null) return INITIAL_STATUS
  const note = smoothedNote === null ? null : Math.round(smoothedNote)
  return { phase, note, failure, outOfRangeSide: outOfRange?.side ?? null }
}

/** The unsmoothed pitch, so that vibrato shows, but only while a voice is heard. */
function getTrailPoint({ hz, smoothedNote }: ListenerReading): number | null {
  if (hz === null || smoothedNote === null) return null
  const note = convertHzToNote(hz)
  return Math.abs(note - smoothedNote) <= MAX_TRAIL_DEVIATION_SEMITONES ? note : null
}
