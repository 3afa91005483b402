import { ANALYSIS_RATE_HZ, convertDecibelsToPower } from './analysis-format'
import { createDifferenceFunction, getSignalPower } from './difference-function'
import { createHighPassFilter, createLowPassFilter } from './filters'
import { createNoiseFloor } from './noise-floor'
import { estimatePitch } from './pitch-estimator'
import { createToneGate } from './tone-gate'

/** Just below C2. It removes DC offset and handling rumble. */
const HIGH_PASS_HZ = 55

/** It favors the low harmonics, which vibrato and breath noise disturb least. */
const LOW_PASS_HZ = 900

const MIN_VOICE_TO_ROOM_RATIO = convertDecibelsToPower(6)
const MIN_AUDIBLE_POWER = convertDecibelsToPower(-80)

/** Unpitched sound below this level is the background of a quiet room. */
const MIN_NOISE_POWER = convertDecibelsToPower(-50)

/** Up to this limit a sound has a pitch, even if it is too rough for a sung note. */
const MAX_PITCH_APERIODICITY = 0.5

export type Sound =
  /** A `quietTone` is not above the room's level: a hum, a distant voice or an early start. */
  { type: 'voice' | 'quietTone'; hz: number } | { type: 'noise' | 'silence'; hz: number | null }

export interface VoiceDetector {
  /** Overwrites `frame` with its filtered samples. */
  analyzeFrame(frame: Float64Array): Sound
  isCalibrated(): boolean
}

export function createVoiceDetector(): VoiceDetector {
  const highPass = createHighPassFilter(HIGH_PASS_HZ, ANALYSIS_RATE_HZ)
  const lowPass = createLowPassFilter(LOW_PASS_HZ, ANALYSIS_RATE_HZ)
  const differenceFunction = createDifferenceFunction()
  const noiseFloor = createNoiseFloor()
  const toneGate = createToneGate()

  return {
    analyzeFrame(frame) {
      highPass.filterInPlace(frame)
      lowPass.filterInPlace(frame)
      const differences = differenceFunction.addFrame(frame)
      const power = getSignalPower(differences)
      noiseFloor.addFrame(differences, power)
      if (power < MIN_AUDIBLE_POWER) return { type: 'silence', hz: null }

      const roomPower = noiseFloor.getPower()
      const isAboveRoom = power >= roomPower * MIN_VOICE_TO_ROOM_RATIO
      const pitch = isAboveRoom
        ? estimatePitch(noiseFloor.subtractRoom(differences), roomPower / power)
        : estimatePitch(differences, 0)
      const isTone = toneGate.addFrame(pitch?.aperiodicity ?? 1)
      if (pitch && isTone) return { type: isAboveRoom ? 'voice' : 'quietTone', hz: pitch.hz }
      return {
        type: power < MIN_NOISE_POWER ? 'silence' : 'noise',
        hz: pitch && pitch.aperiodicity <= MAX_PITCH_APERIODICITY ? pitch.hz : null
      }
    },
    isCalibrated: noiseFloor.isCalibrated
  }
}
