import { AudioManager, type SessionOptions } from 'react-native-audio-api'
import { createSerialQueue } from '../../data/storage/serial-queue'

type AudioUsage = 'capture' | 'playback'

/** The app's one audio session, shared by the microphone and the tone player. */
export interface AudioSession {
  /** Activates the session, then calls `start`. Releases it again if either step fails. */
  acquire(usage: AudioUsage, start: () => Promise<void>): Promise<void>
  /** Calls `stop`, then deactivates the session unless another `acquire` still holds it. */
  release(usage: AudioUsage, stop: () => Promise<void>): Promise<void>
}

// A2DP is output only, so input stays on the phone's microphone and not a headset's 8 kHz one.
const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP']
}

// The playback category ignores the silent switch.
const PLAYBACK_OPTIONS: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'default',
  iosOptions: ['mixWithOthers']
}

export function createAudioSession(): AudioSession {
  const referenceCounts: Record<AudioUsage, number> = { capture: 0, playback: 0 }
  // Deactivation stops any running recorder, so it must not overlap the next start.
  const enqueueTask = createSerialQueue()

  async function changeReferenceCount(usage: AudioUsage, delta: 1 | -1): Promise<void> {
    referenceCounts[usage] += delta
    const { capture, playback } = referenceCounts
    const isActive = capture + playback > 0
    if (isActive) {
      AudioManager.setAudioSessionOptions(capture > 0 ? CAPTURE_OPTIONS : PLAYBACK_OPTIONS)
    }
    await AudioManager.setAudioSessionActivity(isActive)
  }

  return {
    acquire: (usage, start) =>
      enqueueTask(async () => {
        try {
          await changeReferenceCount(usage, 1)
          await start()
        } catch (error) {
          await changeReferenceCount(usage, -1)
          throw error
        }
      }),

    release: (usage, stop) =>
      enqueueTask(async () => {
        try {
          await stop()
        } finally {
          await changeReferenceCount(usage, -1)
        }
      })
  }
}
