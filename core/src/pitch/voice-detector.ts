import { ANALYSIS_RATE_HZ, convertDecibelsToPower } from './analysis-format'
import { createDifferenceFunction, getSignalPower } from './difference-function'
import { createHighPassFilter, createLowPassFilter } from './filters'
import { createNoiseFloor } from './noise-floor'
import { estimatePitch, type PitchEstimate } from './pitch-estimator'

/** Just below C2. It removes DC offset and handling rumble. */
const HIGH_PASS_HZ = 55

/** It favors the low harmonics, which vibrato and breath noise disturb least. */
const LOW_PASS_HZ = 900

const MIN_VOICE_TO_ROOM_RATIO = convertDecibelsToPower(6)
const MIN_AUDIBLE_POWER = convertDecibelsToPower(-80)

/** Unpitched sound below this level is the background of a quiet room. */
const MIN_NOISE_POWER = convertDecibelsToPower(-50)

/** Between the two limits a sound has a pitch but is too rough for a sung note, as a motor is. */
const MAX_TONE_APERIODICITY = 0.3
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

  return {
    analyzeFrame(frame) {
      highPass.filterInPlace(frame)
      lowPass.filterInPlace(frame)
      const differences = differenceFunction.addFrame(frame)
      const power = getSignalPower(differences)
      noiseFloor.addFrame(differences, power)
      if (power < MIN_AUDIBLE_POWER) return { type: 'silence', hz: null }

      const roomPower = noiseFloor.getPower()
      if (power < roomPower * MIN_VOICE_TO_ROOM_RATIO) {
        return classifySound(estimatePitch(differences, 0), power, 'quietTone')
      }
      const pitch = estimatePitch(noiseFloor.subtractRoom(differences), roomPower / power)
      return classifySound(pitch, power, 'voice')
    },
    isCalibrated: noiseFloor.isCalibrated
  }
}

function classifySound(
  pitch: PitchEstimate | null,
  power: number,
  toneType: 'voice' | 'quietTone'
): Sound {
  if (pitch && pitch.aperiodicity <= MAX_TONE_APERIODICITY) return { type: toneType, hz: pitch.hz }
  return {
    type: power < MIN_NOISE_POWER ? 'silence' : 'noise',
    hz: pitch && pitch.aperiodicity <= MAX_PITCH_APERIODICITY ? pitch.hz : null
  }
}
