import type { Page } from 'playwright-core'

/** Holds a MIDI note until the next call. Null is silence. */
type HoldNote = (note: number | null) => Promise<void>

/** A4, an oscillator's default frequency. */
const OSCILLATOR_NOTE = 69

/** Replaces the page's microphone with an oscillator that has a singer's vibrato. */
export async function connectOscillator(page: Page): Promise<HoldNote> {
  const nodes = await page.evaluateHandle(() => {
    const context = new AudioContext()
    const voice = new OscillatorNode(context, { type: 'sawtooth' })
    const vibrato = new OscillatorNode(context, { frequency: 5 })
    const volume = new GainNode(context, { gain: 0 })
    vibrato.connect(new GainNode(context, { gain: 30 })).connect(voice.detune)
    voice.connect(volume)
    voice.start()
    vibrato.start()
    navigator.mediaDevices.getUserMedia = async () => {
      const destination = context.createMediaStreamDestination()
      volume.connect(destination)
      return destination.stream
    }
    return { voice, volume }
  })

  return (note) =>
    nodes.evaluate(
      ({ voice, volume }, cents) => {
        volume.gain.value = cents === null ? 0 : 0.3
        voice.detune.value = cents ?? 0
      },
      note === null ? null : (note - OSCILLATOR_NOTE) * 100
    )
}
