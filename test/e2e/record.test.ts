import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import {
  concatenateAudio,
  encodeWav,
  synthesizeNoise,
  synthesizeVoice
} from '../shared/synthesize-voice'
import { expectText, findButton, openTab, tapButton } from './support/actions'
import { setUpApp } from './support/app'

const SAMPLE_RATE = 48_000
const audioDirectory = mkdtempSync(join(tmpdir(), 'keyhako-voice-'))
const audioPath = join(audioDirectory, 'voice.wav')
afterAll(() => rmSync(audioDirectory, { recursive: true }))

const app = setUpApp({
  chromiumArguments: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${audioPath}`
  ]
})

/** Chromium loops the file: each of `notes` after a pause. The page keeps its audio tracks in `tracks`. */
async function openRecordScreen(notes) {
  const pause = synthesizeNoise(SAMPLE_RATE, { seconds: 1 })
  const clips = notes.flatMap((note) => [
    synthesizeVoice(SAMPLE_RATE, { note, seconds: 3.5, vibratoCents: 30 }),
    pause
  ])
  writeFileSync(audioPath, encodeWav(SAMPLE_RATE, concatenateAudio(pause, ...clips)))

  const page = await app.openFreshApp({ permissions: ['microphone'] })
  await page.evaluate(() => {
    const { mediaDevices } = navigator
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices)
    globalThis.tracks = []
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints)
      globalThis.tracks.push(...stream.getTracks())
      return stream
    }
  })
  await tapButton(page, 'Record')
  return page
}

const countLiveTracks = (page) =>
  page.evaluate(() => globalThis.tracks.filter((track) => track.readyState === 'live').length)

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(globalThis.document, 'visibilityState', { value, configurable: true })
    globalThis.document.dispatchEvent(new Event('visibilitychange'))
  }, visibilityState)
}

test('a sung low and high note become the saved range', async () => {
  const page = await openRecordScreen([45, 66])
  await expectText(page, 'Your lowest note is A2')
  await expectText(page, 'A2 – F#4')
  await expect.poll(() => countLiveTracks(page)).toBe(0)

  await tapButton(page, 'Save range')

  await openTab(page, 'Profile')
  await expectText(page, 'A2 – F#4')
})

test('notes under 5 semitones apart cannot be saved, and a step can be retried', async () => {
  const page = await openRecordScreen([55])
  await expectText(page, 'at least 5 semitones apart')
  expect(await findButton(page, 'Save range').isDisabled()).toBe(true)

  await tapButton(page, 'Retry: Highest note')

  await expectText(page, 'Sing your highest comfortable note')
})

test('silence gets a message with a hint', async () => {
  const page = await openRecordScreen([])
  await expectText(page, "Couldn't hear a steady note. Sing a little louder")
})

test('the microphone is off in the background, and on again after it', async () => {
  const page = await openRecordScreen([])
  await expectText(page, 'Sing now')
  await setVisibility(page, 'hidden')
  await expect.poll(() => countLiveTracks(page)).toBe(0)
  await setVisibility(page, 'visible')
  await expect.poll(() => countLiveTracks(page)).toBe(1)
})

test('listening resumes after an interruption', async () => {
  const page = await openRecordScreen([])
  await expectText(page, 'Sing now')
  await page.evaluate(() => globalThis.tracks.at(-1).dispatchEvent(new Event('ended')))
  await expect.poll(() => countLiveTracks(page)).toBe(0)
  await tapButton(page, 'Carry on')
  await expect.poll(() => countLiveTracks(page)).toBe(1)
})
