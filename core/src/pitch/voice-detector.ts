import { ANALYSIS_RATE_HZ, convertDecibelsToPower } from './analysis-format'
import { createBiquadFilter } from './biquad-filter'
import { createDifferenceFunction, getSignalPower } from './difference-function'
import { createNoiseFloor } from './noise-floor'
import { estimatePitchHz } from './period-estimator'

/** The band holds a voice's strongest harmonics, and excludes DC offset, rumble and hiss. */
const HIGH_PASS_HZ = 80
const LOW_PASS_HZ = 1200

const MIN_VOICE_TO_ROOM_RATIO = convertDecibelsToPower(6)
const MIN_AUDIBLE_POWER = convertDecibelsToPower(-80)

/** Unpitched sound below this level is the background of a quiet room. */
const MIN_NOISE_POWER = convertDecibelsToPower(-50)

/** A `quietTone` has a pitch but is not above the room's level: a hum, or a distant voice. */
export type SoundType = 'voice' | 'quietTone' | 'noise' | 'silence'

export type Sound =
  { type: 'voice' | 'quietTone'; hz: number } | { type: 'noise' | 'silence'; hz: null }

export interface VoiceDetector {
  /** Overwrites `frame` with its filtered samples. */
  analyzeFrame(frame: Float64Array): Sound
  isCalibrated(): boolean
}

export function createVoiceDetector(): VoiceDetector {
  const highPass = createBiquadFilter('highPass', HIGH_PASS_HZ, ANALYSIS_RATE_HZ)
  const lowPass = createBiquadFilter('lowPass', LOW_PASS_HZ, ANALYSIS_RATE_HZ)
  const differenceFunction = createDifferenceFunction()
  const noiseFloor = createNoiseFloor()

  return {
    analyzeFrame(frame) {
      highPass.filterInPlace(frame)
      lowPass.filterInPlace(frame)
      const differences = differenceFunction.addFrame(frame)
      const power = getSignalPower(differences)
      noiseFloor.addFrame(power)

      const hz = power < MIN_AUDIBLE_POWER ? null : estimatePitchHz(differences)
      if (hz === null) return { type: power < MIN_NOISE_POWER ? 'silence' : 'noise', hz }
      const isAboveRoom = power >= noiseFloor.getPower() * MIN_VOICE_TO_ROOM_RATIO
      return { type: isAboveRoom ? 'voice' : 'quietTone', hz }
    },
    isCalibrated: noiseFloor.isCalibrated
  }
}
