import { convertNoteToHz } from '@keyhako/core'

interface ToneParam {
  value: number
  setValueAtTime(value: number, time: number): unknown
  linearRampToValueAtTime(value: number, time: number): unknown
}

interface ToneNode {
  connect(destination: object): unknown
}

interface ToneGainNode extends ToneNode {
  gain: ToneParam
}

interface ToneOscillatorNode extends ToneNode {
  type: string
  frequency: ToneParam
  start(time: number): void
  stop(time: number): void
}

/** The part of Web Audio's `AudioContext` that tones need. */
export interface ToneContext {
  readonly currentTime: number
  readonly destination: object
  createGain(): ToneGainNode
  createOscillator(): ToneOscillatorNode
  createBiquadFilter(): ToneNode & { type: string; frequency: ToneParam }
}

export interface ToneScheduler {
  /** Replaces the previous sequence. Returns the seconds from now until the last note ends. */
  scheduleNotes(notes: readonly number[]): number
}

const FADE_OUT_SECONDS = 0.03
const START_DELAY_SECONDS = 0.06
const ATTACK_SECONDS = 0.02
const RELEASE_SECONDS = 0.15
const NOTE_SECONDS = 0.8
const PEAK_GAIN = 0.6
const SUSTAIN_GAIN = 0.4
const LOWPASS_HZ = 2000

export function createToneScheduler(context: ToneContext): ToneScheduler {
  let output: ToneGainNode | undefined

  return {
    scheduleNotes(notes) {
      const now = context.currentTime
      output?.gain.setValueAtTime(1, now)
      output?.gain.linearRampToValueAtTime(0, now + FADE_OUT_SECONDS)

      output = context.createGain()
      output.connect(context.destination)
      for (const [index, note] of notes.entries()) {
        const startTime = now + START_DELAY_SECONDS + index * NOTE_SECONDS
        scheduleNote(context, note, startTime).connect(output)
      }
      return START_DELAY_SECONDS + notes.length * NOTE_SECONDS
    }
  }
}

function scheduleNote(context: ToneContext, note: number, startTime: number): ToneNode {
  const endTime = startTime + NOTE_SECONDS

  // A phone speaker reproduces little below 400 Hz, so a low note is heard through its harmonics.
  const oscillator = context.createOscillator()
  oscillator.type = 'sawtooth'
  oscillator.frequency.value = convertNoteToHz(note)

  const filter = context.createBiquadFilter()
  filter.type = 'lowpass'
  filter.frequency.value = LOWPASS_HZ

  // The envelope starts and ends at zero, because a step in the waveform is heard as a click.
  const envelope = context.createGain()
  envelope.gain.value = 0
  envelope.gain.setValueAtTime(0, startTime)
  envelope.gain.linearRampToValueAtTime(PEAK_GAIN, startTime + ATTACK_SECONDS)
  envelope.gain.linearRampToValueAtTime(SUSTAIN_GAIN, endTime - RELEASE_SECONDS)
  envelope.gain.linearRampToValueAtTime(0, endTime)

  oscillator.connect(filter)
  filter.connect(envelope)
  oscillator.start(startTime)
  oscillator.stop(endTime)
  return envelope
}
