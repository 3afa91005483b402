import { join } from 'node:path'
import { runWithoutJit } from '../support/jitless'
import { measureAccuracy, type Accuracy } from './accuracy'
import { readClips, type Clip } from './clips'
import {
  addLeadIn,
  addNoise,
  addRecording,
  addReverb,
  applyHighPass,
  transposeClip,
  type Condition
} from './conditions'

// Usage: npm run eval -- pitch [voices directory]. docs/PITCH.md describes the directory.

const MAX_FALSE_POSITIVE_COUNT = 1

interface Scenario {
  name: string
  condition: Condition
  /** A scenario without a goal is reported for information. */
  goal?: { maxMissedCount: number; maxFrameErrorRatio: number }
}

function listScenarios(noises: readonly Clip[]): Scenario[] {
  return [
    {
      name: 'As recorded',
      condition: (clip) => clip,
      goal: { maxMissedCount: 1, maxFrameErrorRatio: 0.5 }
    },
    {
      name: '150 Hz high-pass',
      condition: applyHighPass(150),
      goal: { maxMissedCount: 1, maxFrameErrorRatio: 1 }
    },
    {
      name: 'Pink noise at 10 dB',
      condition: addNoise('pink', 10),
      goal: { maxMissedCount: 2, maxFrameErrorRatio: 0.5 }
    },
    { name: '300 Hz high-pass', condition: applyHighPass(300) },
    { name: 'White noise at 5 dB', condition: addNoise('white', 5) },
    { name: 'Brown noise at 5 dB', condition: addNoise('brown', 5) },
    { name: 'Recorded noises at 10 dB', condition: addRecording(noises, 10) },
    { name: 'Reverb at 3 dB', condition: addReverb(3) },
    { name: '2 semitones lower', condition: transposeClip(-2) },
    { name: '3 semitones higher', condition: transposeClip(3) }
  ]
}

function isGoalMet(accuracy: Accuracy, goal: NonNullable<Scenario['goal']>): boolean {
  return (
    accuracy.wrongClips.length === 0 &&
    accuracy.missedClips.length <= goal.maxMissedCount &&
    accuracy.falsePositiveClips.length <= MAX_FALSE_POSITIVE_COUNT &&
    accuracy.frameErrorPercent <= accuracy.pitchyFrameErrorPercent * goal.maxFrameErrorRatio
  )
}

function reportAccuracy(directory: string): void {
  const clips = readClips(directory).map(addLeadIn)
  const noises = clips.filter((clip) => clip.kind === 'negative')
  const heldNoteCount = clips.filter((clip) => clip.expectedNote !== null).length
  const results = listScenarios(noises).map((scenario) => ({
    ...scenario,
    accuracy: measureAccuracy(clips.map(scenario.condition))
  }))

  console.table(
    results.map(({ name, accuracy }) => ({
      condition: name,
      'correct notes': `${accuracy.correctCount}/${heldNoteCount}`,
      'wrong notes': accuracy.wrongClips.length,
      'false positives': `${accuracy.falsePositiveClips.length}/${clips.length - heldNoteCount}`,
      'frame errors %': Number(accuracy.frameErrorPercent.toFixed(2)),
      'pitchy %': Number(accuracy.pitchyFrameErrorPercent.toFixed(2))
    }))
  )
  for (const { name, goal, accuracy } of results) {
    for (const clipName of accuracy.wrongClips) console.log(`${name}: wrong note in ${clipName}`)
    for (const clipName of accuracy.missedClips) console.log(`${name}: missed ${clipName}`)
    for (const clipName of accuracy.falsePositiveClips) console.log(`${name}: accepted ${clipName}`)
    if (!goal) continue
    const isMet = isGoalMet(accuracy, goal)
    console.log(`${name}: goal ${isMet ? 'met' : 'MISSED'}`)
    if (!isMet) process.exitCode = 1
  }
}

const [voicesDirectory] = process.argv.slice(2)
if (voicesDirectory) reportAccuracy(voicesDirectory)
else
  console.log('Skipped accuracy, which needs recordings: npm run eval -- pitch <voices directory>')

console.log()
runWithoutJit(join(import.meta.dirname, 'speed.ts'))
