import {
  concatenateAudio,
  mixAudio,
  synthesizeNoise,
  synthesizeVoice
} from '../../test/shared/synthesize-voice'
import { getMedian } from '../support/measure'
import { runListener, runPitchy } from './detectors'

const SAMPLE_RATE = 48_000
const ROUND_COUNT = 5
const MIN_SPEED_RATIO = 8

// No note lasts two seconds, because the listener does less work after it has accepted one.
const NOTES_BY_INPUT = { 'Low voice': [40, 45], 'Middle voice': [57, 64], 'High voice': [79, 84] }

function synthesizeInput(notes: readonly number[]): Float32Array {
  const voices = notes.map((note) =>
    synthesizeVoice(SAMPLE_RATE, { note, seconds: 1.8, vibratoCents: 50 })
  )
  const room = synthesizeNoise(SAMPLE_RATE, { seconds: 0.5, levelDb: -40 })
  return concatenateAudio(room, mixAudio(concatenateAudio(...voices), room))
}

function measureCpuMs(task: () => unknown): number {
  const startUsage = process.cpuUsage()
  task()
  const { user, system } = process.cpuUsage(startUsage)
  return (user + system) / 1000
}

const rows = Object.entries(NOTES_BY_INPUT).map(([input, notes]) => {
  const audio = { sampleRate: SAMPLE_RATE, samples: synthesizeInput(notes) }
  const seconds = audio.samples.length / SAMPLE_RATE
  const rounds = Array.from({ length: ROUND_COUNT }, () => ({
    listenerMs: measureCpuMs(() => runListener(audio)) / seconds,
    pitchyMs: measureCpuMs(() => runPitchy(audio)) / seconds
  }))
  const listenerMs = getMedian(rounds.map((round) => round.listenerMs))
  const pitchyMs = getMedian(rounds.map((round) => round.pitchyMs))
  return {
    input,
    'listener ms': Math.round(listenerMs),
    'pitchy ms': Math.round(pitchyMs),
    ratio: Number((pitchyMs / listenerMs).toFixed(1))
  }
})

console.log('CPU time for one second of 48 kHz audio, without a JIT')
console.table(rows)
const isGoalMet = rows.every(({ ratio }) => ratio >= MIN_SPEED_RATIO)
console.log(`Goal of ${MIN_SPEED_RATIO} times pitchy's speed: ${isGoalMet ? 'met' : 'MISSED'}`)
if (!isGoalMet) process.exitCode = 1
