import { SEMITONES_PER_OCTAVE } from '@keyhako/core'
import { createHighPassFilter } from '../../core/src/pitch/filters'
import { createSeededRandom } from '../../dev/seeded-random'
import {
  concatenateAudio,
  measureLevelDb,
  mixAudio,
  scaleToLevel,
  synthesizeNoise,
  type NoiseOptions
} from '../../test/shared/synthesize-voice'
import type { Clip } from './clips'

const LEAD_IN_SECONDS = 0.5
const REVERB_SECONDS = 0.5
const REFLECTION_COUNT = 60

/** Changes a clip as another room or microphone would. Each clip gets its own `seed`. */
export type Condition = (clip: Clip, seed: number) => Clip

/** A singer starts after a moment of quiet. A noise is there from the first sample. */
export function addLeadIn(clip: Clip): Clip {
  if (clip.kind === 'negative') return clip
  const silence = new Float32Array(Math.round(LEAD_IN_SECONDS * clip.sampleRate))
  return {
    ...clip,
    samples: concatenateAudio(silence, clip.samples),
    voicedFrames: clip.voicedFrames.map(({ seconds, hz }) => ({
      seconds: seconds + LEAD_IN_SECONDS,
      hz
    }))
  }
}

/** Filters twice, for 24 dB an octave. */
export function applyHighPass(cutoffHz: number): Condition {
  return (clip) => {
    const samples = clip.samples.slice()
    createHighPassFilter(cutoffHz, clip.sampleRate).filterInPlace(samples)
    createHighPassFilter(cutoffHz, clip.sampleRate).filterInPlace(samples)
    return { ...clip, samples }
  }
}

export function addNoise(color: NoiseOptions['color'], signalToNoiseDb: number): Condition {
  return (clip, seed) => {
    const seconds = clip.samples.length / clip.sampleRate
    const noise = synthesizeNoise(clip.sampleRate, { seconds, color, seed })
    return mixBackground(clip, noise, signalToNoiseDb)
  }
}

/** The recording plays at the clip's sample rate, which may shift its pitch. */
export function addRecording(recordings: readonly Clip[], signalToNoiseDb: number): Condition {
  return (clip, seed) =>
    mixBackground(clip, recordings[seed % recordings.length]!.samples, signalToNoiseDb)
}

/** Adds random reflections that decay by 60 dB over `REVERB_SECONDS`. */
export function addReverb(directToReverbDb: number): Condition {
  return (clip, seed) => {
    const getRandomNumber = createSeededRandom(seed)
    const reverb = new Float32Array(clip.samples.length)
    for (let count = 0; count < REFLECTION_COUNT; count++) {
      const relativeDelay = getRandomNumber()
      const delay = Math.round(relativeDelay * REVERB_SECONDS * clip.sampleRate)
      const gain = (getRandomNumber() - 0.5) * 1000 ** -relativeDelay
      for (let index = delay; index < reverb.length; index++) {
        reverb[index]! += gain * clip.samples[index - delay]!
      }
    }
    return mixBackground(clip, reverb, directToReverbDb)
  }
}

/** Declares another sample rate, which moves the pitch, the formants and the vibrato together. */
export function transposeClip(semitones: number): Condition {
  const ratio = 2 ** (semitones / SEMITONES_PER_OCTAVE)
  return (clip) => ({
    ...clip,
    sampleRate: clip.sampleRate * ratio,
    expectedNote: clip.expectedNote === null ? null : clip.expectedNote + semitones,
    voicedFrames: clip.voicedFrames.map(({ seconds, hz }) => ({
      seconds: seconds / ratio,
      hz: hz * ratio
    }))
  })
}

function mixBackground(clip: Clip, background: Float32Array, signalToNoiseDb: number): Clip {
  const onsetIndex = clip.samples.findIndex((sample) => sample !== 0)
  const levelDb = measureLevelDb(clip.samples.subarray(onsetIndex)) - signalToNoiseDb
  return { ...clip, samples: mixAudio(clip.samples, scaleToLevel(background, levelDb)) }
}
