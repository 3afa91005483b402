import { Platform } from 'react-native'
import { AudioManager, AudioRecorder } from 'react-native-audio-api'
import { openSettings, PERMISSIONS, request } from 'react-native-permissions'
import type {
  Microphone,
  MicrophoneCapture,
  MicrophoneHandlers,
  MicrophonePermission,
  Unsubscribe
} from '../../app/services'
import type { AudioSession } from './audio-session'

// 20 ms buffers. The device may deliver another rate or length.
const PREFERRED_FORMAT = { sampleRate: 48_000, bufferLength: 960, channelCount: 1 }

export function createMicrophone(session: AudioSession): Microphone {
  return {
    requestPermission,
    openSettings: () => openSettings('application'),
    startCapture: (handlers) => startCapture(session, handlers)
  }
}

async function requestPermission(): Promise<MicrophonePermission> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO
  )
  return status === 'limited' ? 'granted' : status
}

async function startCapture(
  session: AudioSession,
  handlers: MicrophoneHandlers
): Promise<MicrophoneCapture> {
  const recorder = new AudioRecorder()
  const removeListeners = addRecorderListeners(recorder, handlers)
  try {
    await session.acquire('capture', () => startRecorder(recorder))
  } catch (error) {
    removeListeners()
    throw error
  }

  let stopPromise: Promise<void> | undefined
  return {
    stopCapture() {
      if (!stopPromise) {
        removeListeners()
        stopPromise = session.release('capture', () => stopRecorder(recorder))
      }
      return stopPromise
    }
  }
}

function addRecorderListeners(recorder: AudioRecorder, handlers: MicrophoneHandlers): Unsubscribe {
  const result = recorder.onAudioReady(PREFERRED_FORMAT, ({ buffer, numFrames }) => {
    handlers.onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate)
  })
  assertSuccess('onAudioReady', result)
  recorder.onError(() => handlers.onInterruption())
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') handlers.onInterruption()
  })

  return () => {
    recorder.clearOnAudioReady()
    recorder.clearOnError()
    subscription.remove()
  }
}

async function startRecorder(recorder: AudioRecorder): Promise<void> {
  assertSuccess('start', await recorder.start())
  // On Android this audio focus pauses other apps' sound, and lets it resume afterwards.
  AudioManager.observeAudioInterruptions('gainTransientExclusive')
}

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  AudioManager.observeAudioInterruptions(false)
  // After a device error the recorder is already idle, and `stop` reports that as a failure.
  if (recorder.isRecording() || recorder.isPaused()) assertSuccess('stop', await recorder.stop())
}

function assertSuccess(method: string, result: { status: string; message?: string }): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder.${method} failed: ${result.message}`)
  }
}
