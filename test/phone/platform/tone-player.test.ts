import { createAudioSession } from '../../../mobile/src/platform/audio/audio-session'
import { createMicrophone } from '../../../mobile/src/platform/audio/microphone'
import { createTonePlayer } from '../../../mobile/src/platform/audio/tone-player'
import { audioState, resetAudioState } from '../support/fake-audio-api'
import { flushTasks } from '../support/flush-tasks'

const A2 = 45
const A4 = 69

const clock = { getNow: jest.fn(), startTimer: jest.fn() }
let session: ReturnType<typeof createAudioSession>
let player: ReturnType<typeof createTonePlayer>

beforeEach(() => {
  resetAudioState()
  session = createAudioSession()
  player = createTonePlayer(session, clock)
})

const getContext = () => audioState.contexts[0]

async function endSequence(index: number) {
  const [, callback] = clock.startTimer.mock.calls[index]
  callback()
  await flushTasks()
}

test('creates no AudioContext before the first note', () => {
  expect(audioState.contexts).toEqual([])
})

test('plays each note at its frequency', async () => {
  await player.playNotes([A2, A4])

  expect(getContext().oscillators.map(({ frequency }) => frequency.value)).toEqual([110, 440])
})

test('starts a note when the previous note ends', async () => {
  await player.playNotes([A2, A4])
  const [first, second] = getContext().oscillators

  expect(second.startTime).toBeCloseTo(first.stopTime)
})

test('connects a note to the destination', async () => {
  await player.playNotes([A2])

  expect(getContext().oscillators[0].getDownstreamNodes().at(-1)).toBe(getContext().destination)
})

test('starts and stops a note at zero gain', async () => {
  await player.playNotes([A2])
  const [oscillator] = getContext().oscillators
  const [, envelope] = oscillator.getDownstreamNodes()

  expect(envelope.gain.events.at(0)).toEqual({ value: 0, time: oscillator.startTime })
  expect(envelope.gain.events.at(-1)).toEqual({ value: 0, time: oscillator.stopTime })
})

test('fades the previous sequence out before the next one starts', async () => {
  await player.playNotes([A2])
  await player.playNotes([A4])
  const [previous, next] = getContext().oscillators
  const [, , output] = previous.getDownstreamNodes()

  expect(output.gain.events.map(({ value }) => value)).toEqual([1, 0])
  expect(output.gain.events[1].time).toBeLessThan(next.startTime)
})

test('uses the session category that ignores the silent switch', async () => {
  await player.playNotes([A2])

  expect(audioState).toMatchObject({ category: 'playback', isSessionActive: true })
})

test('releases the audio output after the sequence', async () => {
  await player.playNotes([A2])
  await endSequence(0)

  expect(getContext().state).toBe('suspended')
  expect(audioState.isSessionActive).toBe(false)
})

test('keeps playing when a replaced sequence ends', async () => {
  await player.playNotes([A2])
  await player.playNotes([A4])
  await endSequence(0)

  expect(getContext().state).toBe('running')
  expect(audioState.isSessionActive).toBe(true)
})

test('does not interrupt a running capture', async () => {
  await createMicrophone(session).startCapture({ onSamples() {}, onInterruption() {} })
  await player.playNotes([A2])
  await endSequence(0)

  expect(audioState.category).toBe('playAndRecord')
  expect(audioState.recorders[0].state).toBe('recording')
})
